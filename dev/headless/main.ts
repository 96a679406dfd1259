import { mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs"
import { join } from "node:path"

import { createJob, type ExportJob } from "@/services/export/job"
import { runJob } from "@/services/export/runJob"
import { getErrorMessage } from "@/utils/errors"
import { resolveRange } from "@/utils/ranges"

import { createDevEnvironment } from "../environment"
import { createNodePorts } from "../node/nodePorts"

import { parseExportArguments } from "./arguments"
import { openSource } from "./openSource"

async function runExport(args: string[]): Promise<ExportJob> {
  const { source, rangeSelection, outputDirectory, metricKeys, region, output } =
    parseExportArguments(args)
  const environment = createDevEnvironment(region)
  const range = resolveRange(
    rangeSelection,
    environment.getCurrentTime(),
    environment.getTimeZone(),
  )
  const queuedJob = createJob({ output, rangePreset: "custom", range, metricKeys }, environment)
  const health = await openSource(source, range)

  const controller = new AbortController()
  for (const signalName of ["SIGINT", "SIGTERM"]) process.on(signalName, () => controller.abort())

  // The job runs inside the output directory, so that moving its files never crosses a file system.
  mkdirSync(outputDirectory, { recursive: true })
  const documentDirectory = mkdtempSync(join(outputDirectory, ".heartsheet-"))
  try {
    const ports = createNodePorts(documentDirectory, health, environment)
    const { job, files } = await runJob(queuedJob, ports, { signal: controller.signal })
    if (job.state === "cancelled") throw new Error("The export was cancelled")
    if (job.state === "failed") throw new Error(`${job.failedStep}: ${job.errorMessage}`)
    for (const { path, fileName } of files) {
      renameSync(join(documentDirectory, path), join(outputDirectory, fileName))
    }
    return job
  } finally {
    rmSync(documentDirectory, { recursive: true })
  }
}

runExport(process.argv.slice(2)).then(
  (job) => console.log(JSON.stringify(job)),
  (error: unknown) => {
    console.error(getErrorMessage(error))
    process.exitCode = 1
  },
)
