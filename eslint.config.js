const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")
const prettierConfig = require("eslint-config-prettier/flat")

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"]
const NETWORK_METHODS = [
  "sendBeacon",
  "downloadFileAsync",
  "createDownloadTask",
  "createUploadTask",
]
const NETWORK_MESSAGE = "The app never uses the network."

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "bench/.build", "test-results"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          "alphabetize": { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
          "groups": ["builtin", "external", "internal", "parent", "sibling"],
          "pathGroups": [{ pattern: "@/**", group: "internal" }],
          "pathGroupsExcludedImportTypes": ["builtin"],
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["app/**", "modules/**", "index.ts"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      "no-restricted-imports": [
        "error",
        { name: "expo/fetch", message: NETWORK_MESSAGE },
        {
          name: "react-native",
          importNames: ["Text", "Button", "Alert", "SafeAreaView"],
          message: "Use the component from @/components.",
        },
      ],
    },
  },
])
