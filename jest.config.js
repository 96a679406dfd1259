const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/app/$1",
}

/** @type {import("jest").Config} */
module.exports = {
  globalSetup: "<rootDir>/test/support/globalSetup.ts",
  testTimeout: 300_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      // Global lookups are slow inside Jest's sandbox, and row loops make millions of them.
      sandboxInjectedGlobals: ["Math", "JSON", "Number"],
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      moduleNameMapper,
    },
    {
      displayName: "react-native",
      preset: "jest-expo",
      transformIgnorePatterns: [
        "node_modules/(?!@?react-native|@?expo|@react-navigation|phosphor)",
      ],
      resolver: "react-native-worklets/jest/resolver.js",
      testMatch: ["<rootDir>/test/**/*.test.tsx"],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro takes this component's source. Its compiled form has no worklets.
        "^react-native-gesture-handler/(ReanimatedSwipeable)$":
          "react-native-gesture-handler/src/components/$1",
      },
    },
  ],
}
