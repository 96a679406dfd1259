const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/app/$1",
}

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      moduleNameMapper,
    },
    {
      displayName: "react-native",
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver.js",
      testMatch: ["<rootDir>/test/**/*.test.tsx"],
      moduleNameMapper,
    },
  ],
}
