import { FORMAT_LABELS } from "@/constants/labels"
import { getMetric } from "@/constants/metrics"
import type { MetricCounts, SampleCounter } from "@/services/health/sampleCounter"
import { raceWithAbort } from "@/utils/cancellation"
import { createTimestampFormatter } from "@/utils/timestamps"

import { estimateRequiredFreeBytes } from "./estimates"
import { type ExportFile, type ExportJob, getOutputSelection, type ReportOptions } from "./job"
import { bindWriterToStep, runStep, StepError } from "./jobStep"
import { type PlannedOutput, planOutputs } from "./outputPlan"
import { buildFileName, getOutputDirectory, getTemporaryDirectory } from "./paths"
import type { JobPorts, PrintRequest } from "./ports"
import { readMetric } from "./readMetric"
import { countScopeSamples, createScopeSize, type ScopeSize } from "./scopeSize"
import { assertFreeSpace } from "./storageSpace"
import type { MetricResult, Writer, WriterContext } from "./writer"

export interface JobProgress {
  state: "queued" | "reading" | "writing"
  /** What the job is doing, in the user's words. */
  step: string
  /** From 0 to 1. */
  progress: number
  sampleCount: number
}

export interface JobContext extends JobPorts, Pick<WriterContext, "timeZone" | "signal"> {
  job: ExportJob
  reportOptions: ReportOptions
  counter: SampleCounter
  reportProgress(change: Partial<JobProgress>): void
  setPreview(firstPage: PrintRequest): void
}

interface Output extends PlannedOutput {
  fileName: string
  path: string
  step: string
}

/** The part of the progress bar that reading takes. Finishing the files takes the rest. */
const READING_FRACTION = 0.9

const EMPTY_SCOPE_MESSAGE = "No samples were found for these dates and metrics."
const LIMITED_HISTORY_MESSAGE =
  "Access to older health data is turned off, so part of this range can't be read."

function runReportedStep<T>(
  context: JobContext,
  step: string,
  action: () => Promise<T>,
): Promise<T> {
  context.reportProgress({ step })
  return runStep(step, action)
}

function listOutputs(job: ExportJob): Output[] {
  return planOutputs(getOutputSelection(job)).map((output) => {
    const fileName = buildFileName(job, output.name, output.format)
    const path = `${getOutputDirectory(job.id)}/${fileName}`
    return { ...output, fileName, path, step: `Writing ${FORMAT_LABELS[output.format]}` }
  })
}

async function measureScope({ job, health, counter, signal }: JobContext): Promise<ScopeSize> {
  const historyLimit = await raceWithAbort(health.getHistoryLimit(), signal)
  if (historyLimit !== null && job.range.start < historyLimit) {
    throw new Error(LIMITED_HISTORY_MESSAGE)
  }
  const counts: MetricCounts = {}
  for (const key of job.metricKeys) counts[key] = await counter.countSamples(key, job.range, signal)
  return createScopeSize(counts, job.range)
}

async function openWriters(outputs: readonly Output[], context: JobContext): Promise<Writer[]> {
  const temporaryDirectory = getTemporaryDirectory(context.job.id)
  await context.fileSystem.createDirectory(getOutputDirectory(context.job.id))
  await context.fileSystem.createDirectory(temporaryDirectory)

  const writers: Writer[] = []
  for (const { definition, path, step } of outputs) {
    const precedingFiles = outputs.slice(0, writers.length)
    const writer = await runStep(step, () =>
      definition.createWriter({ ...context, outputPath: path, temporaryDirectory, precedingFiles }),
    )
    writers.push(bindWriterToStep(writer, step))
  }
  return writers
}

async function readMetrics(
  writers: readonly Writer[],
  expectedCount: number,
  context: JobContext,
): Promise<MetricResult[]> {
  let sampleCount = 0
  function onPage(pageLength: number): void {
    sampleCount += pageLength
    const progress = (READING_FRACTION * sampleCount) / Math.max(expectedCount, sampleCount, 1)
    context.reportProgress({ sampleCount, progress })
  }

  context.reportProgress({ state: "reading" })
  const results: MetricResult[] = []
  for (const key of context.job.metricKeys) {
    const step = `Reading ${getMetric(key).displayName}`
    const readContext = { ...context, writers, onPage }
    results.push(await runReportedStep(context, step, () => readMetric(key, readContext)))
  }
  if (sampleCount === 0) throw new StepError("Reading health data", EMPTY_SCOPE_MESSAGE)
  return results
}

async function describeFile(output: Output, context: JobContext): Promise<ExportFile> {
  const { environment, fileSystem, timeZone, job } = context
  const { fileName, format, path } = output
  const sizeBytes = await fileSystem.getFileSize(path)
  if (sizeBytes === null) throw new Error(`The output file ${fileName} does not exist`)
  const createdAt = createTimestampFormatter(timeZone)(environment.getCurrentTime())
  return { id: environment.createId(), jobId: job.id, fileName, format, path, sizeBytes, createdAt }
}

/** Counts, checks the free space, reads the store once and finishes every file. */
export async function produceFiles(
  context: JobContext,
): Promise<{ files: ExportFile[]; results: MetricResult[] }> {
  const { job, fileSystem } = context
  const scope = await runReportedStep(context, "Counting samples", () => measureScope(context))
  await runReportedStep(context, "Checking storage", () =>
    assertFreeSpace(fileSystem, estimateRequiredFreeBytes(getOutputSelection(job), scope)),
  )

  const outputs = listOutputs(job)
  const writers = await runStep("Creating files", () => openWriters(outputs, context))
  const results = await readMetrics(writers, countScopeSamples(scope), context)

  const files: ExportFile[] = []
  for (const [index, output] of outputs.entries()) {
    const progress = READING_FRACTION + ((1 - READING_FRACTION) * index) / outputs.length
    context.reportProgress({ state: "writing", step: output.step, progress })
    await context.yieldIfDue()
    await writers[index].finish(results)
    files.push(await runStep(output.step, () => describeFile(output, context)))
  }
  return { files, results }
}
