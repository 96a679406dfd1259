import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { join } from "node:path"

import { METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import {
  createJob,
  DATA_FORMATS,
  type DataFormat,
  type ExportJob,
  type OutputSelection,
  type ReportOptions,
} from "@/services/export/job"
import type { JobPorts } from "@/services/export/ports"
import { type JobOutcome, runJob } from "@/services/export/runJob"
import { writeFile } from "@/services/export/writeFile"
import type { HealthSource } from "@/services/health/healthSource"
import { createIntlTimeZone } from "@/utils/intlTimeZone"
import { resolveRange } from "@/utils/ranges"

import { createNodePorts } from "../../dev/node/nodePorts"
import { createGeneratedSource } from "../../dev/sample/generatedSource"

import { createTestDirectory } from "./testDirectory"

export interface JobSetup {
  health: HealthSource
  output: OutputSelection
  dates?: [startDate: string, endDate: string]
  metricKeys?: readonly MetricKey[]
  timeZoneName?: string
  region?: string
  reportOptions?: ReportOptions
  /** Without this, a report's file holds the HTML that would be printed. */
  printsPdf?: boolean
}

export interface TestExport extends JobOutcome {
  ports: JobPorts
  /** Reads the output whose file name matches. */
  readOutput(pattern?: RegExp): Buffer
}

export const TEST_NOW = Date.parse("2026-01-15T12:00:00Z")

export function selectFormats(...formats: DataFormat[]): OutputSelection {
  return { kind: "data", formats, includeStats: true }
}

export const ALL_FORMATS = selectFormats(...DATA_FORMATS)

export function createRealisticSource(): HealthSource {
  return createGeneratedSource({ start: Date.UTC(2000, 0), end: TEST_NOW }, async () => {})
}

export function createTestPorts(
  setup: Omit<JobSetup, "output">,
  directory: string = createTestDirectory(),
): JobPorts {
  const timeZone = createIntlTimeZone(setup.timeZoneName ?? "America/New_York")
  const ports = createNodePorts(directory, setup.health, {
    appVersion: "1.2.3",
    getCurrentTime: () => TEST_NOW,
    getTimeZone: () => timeZone,
    getRegion: () => setup.region ?? null,
    createId: randomUUID,
  })
  if (setup.printsPdf) return ports
  return {
    ...ports,
    printer: { printToPdf: ({ html }, path) => writeFile(ports.fileSystem, path, html) },
  }
}

export function createTestJob(setup: JobSetup, { environment }: JobPorts): ExportJob {
  const [startDate, endDate] = setup.dates ?? ["2025-01-01", "2025-12-31"]
  const range = resolveRange(
    { preset: "custom", startDate, endDate },
    TEST_NOW,
    environment.getTimeZone(),
  )
  return createJob(
    {
      output: setup.output,
      rangePreset: "custom",
      range,
      metricKeys: setup.metricKeys ?? METRIC_KEYS,
    },
    environment,
  )
}

export async function runTestExport(setup: JobSetup): Promise<TestExport> {
  const directory = createTestDirectory()
  const ports = createTestPorts(setup, directory)
  const options = { signal: new AbortController().signal, reportOptions: setup.reportOptions }
  const outcome = await runJob(createTestJob(setup, ports), ports, options)

  function readOutput(pattern = /./): Buffer {
    const file = outcome.files.find(({ fileName }) => pattern.test(fileName))
    if (!file)
      throw new Error(
        `No output matches ${pattern}. The job's errorMessage is ${outcome.job.errorMessage}`,
      )
    return readFileSync(join(directory, file.path))
  }
  return { ...outcome, ports, readOutput }
}
