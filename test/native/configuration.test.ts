import { execFileSync } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { createTestDirectory } from "../support/testDirectory"

const BUNDLE_TIMEOUT_MS = 900_000

function runNpm(args: string[], env = {}): string {
  return execFileSync("npm", args, {
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: 1e8,
    env: { ...process.env, NODE_ENV: "production", APP_VARIANT: "", ...env },
  })
}

function introspectConfig(env = {}) {
  const config = JSON.parse(
    runNpm(["run", "-s", "expo", "--", "config", "--type", "introspect", "--json"], env),
  )
  const { ios, android } = config._internal.modResults
  const { manifest } = android.manifest
  const listPermissions = (isRemoved: boolean) =>
    manifest["uses-permission"]
      .filter((entry) => (entry.$["tools:node"] === "remove") === isRemoved)
      .map((entry) => entry.$["android:name"].replace("android.permission.", ""))
      .sort()
  return {
    config,
    ios,
    manifest,
    keptPermissions: listPermissions(false),
    removedPermissions: listPermissions(true),
  }
}

describe("the default configuration", () => {
  const { config, ios, manifest, keptPermissions, removedPermissions } = introspectConfig()

  test("is entitled to HealthKit and to nothing else", () => {
    expect(ios.entitlements).toEqual({ "com.apple.developer.healthkit": true })
  })

  test("says why health data is read, and that none is written", () => {
    expect(ios.infoPlist).toMatchObject({
      NSHealthShareUsageDescription: expect.stringContaining("reads your heart data"),
      NSHealthUpdateUsageDescription: expect.stringContaining("never writes"),
    })
  })

  test.each(["UIBackgroundModes", "UIFileSharingEnabled", "NSLocalNetworkUsageDescription"])(
    "has no %s in Info.plist",
    (key) => {
      expect(ios.infoPlist).not.toHaveProperty(key)
    },
  )

  test("declares no tracking and no collected data", () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    })
  })

  test("asks Android only for haptics and health reads", () => {
    const types = [
      "BLOOD_PRESSURE",
      "HEALTH_DATA_HISTORY",
      "HEART_RATE",
      "HEART_RATE_VARIABILITY",
      "OXYGEN_SATURATION",
      "RESPIRATORY_RATE",
      "RESTING_HEART_RATE",
      "SKIN_TEMPERATURE",
      "VO2_MAX",
    ]
    expect(keptPermissions).toEqual(["VIBRATE", ...types.map((type) => `health.READ_${type}`)])
  })

  test("removes the network, storage and overlay permissions that libraries add", () => {
    expect(removedPermissions).toEqual([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ])
  })

  test("turns Android backup off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false")
  })

  test.each([
    "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
    "android.intent.action.VIEW_PERMISSION_USAGE",
  ])("handles %s", (action) => {
    expect(JSON.stringify(manifest.application)).toContain(action)
  })
})

test("a development build opts in to the network", () => {
  expect(introspectConfig({ APP_VARIANT: "development" }).keptPermissions).toContain("INTERNET")
})

test.each(["apple", "android"])("autolinking finds the local module for %s", (platform) => {
  const { modules } = JSON.parse(
    runNpm([
      "exec",
      "--no",
      "--",
      "expo-modules-autolinking",
      "resolve",
      "--platform",
      platform,
      "--json",
    ]),
  )
  expect(
    JSON.stringify(modules.find(({ packageName }) => packageName === "heartsheet-native")),
  ).toContain("HeartsheetNativeModule")
})

test.each(["ios", "android"])(
  "the %s bundle builds, and holds nothing from dev, test, bench or scripts",
  (platform) => {
    const outputDirectory = createTestDirectory()
    // Hermes has no compiler for Linux on Arm.
    const bytecodeArgs =
      process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : []
    runNpm([
      "run",
      "-s",
      "expo",
      "--",
      "export",
      "--platform",
      platform,
      "--source-maps",
      "--output-dir",
      outputDirectory,
      ...bytecodeArgs,
    ])

    const mapPath = readdirSync(outputDirectory, { recursive: true }).find((path) =>
      path.endsWith(".map"),
    )
    const ownSources = JSON.parse(
      readFileSync(join(outputDirectory, mapPath), "utf8"),
    ).sources.filter((path) => !path.includes("node_modules"))
    expect(ownSources).toContainEqual(expect.stringMatching(/app\/App\.tsx$/))
    expect(
      ownSources.filter((path) =>
        /^\/?(dev|test|bench|scripts)\//.test(path.replace(process.cwd(), "")),
      ),
    ).toEqual([])
  },
  BUNDLE_TIMEOUT_MS,
)
