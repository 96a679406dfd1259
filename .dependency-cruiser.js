const PURE = "^app/(services/(health|stats|export|reports)|utils)/"
const NATIVE = "^(app/services/(healthkit|healthconnect|device)|modules)/"

function createRule(name, from, to) {
  return { name, severity: "error", from, to }
}

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    createRule(
      "pure-imports-no-platform",
      { path: PURE },
      { path: "node_modules/(@types/)?(@?react|@?expo|@kingstinct|zustand)" },
    ),
    createRule(
      "pure-imports-only-pure",
      { path: PURE },
      { path: "^app/", pathNot: [PURE, "^app/constants/"] },
    ),
    createRule("app-imports-no-node-module", { path: "^app/" }, { dependencyTypes: ["core"] }),
    createRule(
      "native-only-from-entry",
      { path: "^(app|dev)/", pathNot: NATIVE },
      { path: NATIVE },
    ),
    createRule(
      "healthkit-library-in-one-directory",
      { path: "^(app/|index)", pathNot: "^app/services/healthkit/" },
      { path: "node_modules/@kingstinct/" },
    ),
    createRule(
      "health-connect-library-in-one-directory",
      { path: "^(app/|index)", pathNot: "^app/services/healthconnect/" },
      { path: "node_modules/react-native-health-connect/" },
    ),
    createRule(
      "components-import-no-store-or-screen",
      { path: "^app/components/" },
      { path: "^app/(stores|screens)/" },
    ),
    createRule(
      "stores-import-no-view",
      { path: "^app/stores/" },
      { path: "^app/(components|screens|navigators)/" },
    ),
    createRule(
      "release-imports-no-tooling",
      { path: "^(app/|modules/|index)" },
      { path: "^(dev|test|bench|scripts)/" },
    ),
    createRule("no-cycles", {}, { circular: true }),
    createRule(
      "no-orphans",
      { path: "^index\\.ts$" },
      { path: "^app/", pathNot: "\\.d\\.ts$", reachable: false },
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(bench/\\.build|dev/(dist|\\.expo))/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
}
