import { spawn } from "node:child_process"

import { startPrintServer } from "./node/printServer"

// Starts the print server and Metro. Arguments are passed on to `expo start`.

const port = Number(process.env.PORT ?? 8081)

startPrintServer(port).on("listening", () => {
  const args = [
    "start",
    __dirname,
    "--web",
    "--localhost",
    "--port",
    String(port),
    ...process.argv.slice(2),
  ]
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    env: {
      ...process.env,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  })
  console.log(`Heartsheet: http://localhost:${port}`)
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0))
  for (const signalName of ["SIGINT", "SIGTERM"] as const)
    process.on(signalName, () => expo.kill(signalName))
})
