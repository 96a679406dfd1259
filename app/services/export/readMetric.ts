import { getMetric, type MetricKey } from "@/constants/metrics"
import { catchRefusal } from "@/services/health/healthError"
import type { HealthSource } from "@/services/health/healthSource"
import { createPageReader } from "@/services/health/paging"
import type { Sample } from "@/services/health/sample"
import { createStatsAccumulator } from "@/services/stats/statsAccumulator"
import { parseIsoDate } from "@/utils/calendar"
import { raceWithAbort } from "@/utils/cancellation"
import { splitIntoChunks } from "@/utils/collections"

import type { MetricResult, MetricStatus, Writer, WriterContext } from "./writer"

const SLICE_SIZE = 1000

export interface ReadContext extends Pick<
  WriterContext,
  "job" | "timeZone" | "signal" | "yieldIfDue"
> {
  health: HealthSource
  writers: readonly Writer[]
  /** Called after each page, with the number of samples in it. */
  onPage(sampleCount: number): void
}

async function attachEcgTrace(sample: Sample, context: ReadContext): Promise<Sample> {
  const { health, writers, signal } = context
  if (!sample.ecg || !writers.some((writer) => writer.needsEcgTraces)) return sample
  const trace = await raceWithAbort(health.readEcgTrace(sample), signal)
  return { ...sample, ecg: { ...sample.ecg, trace } }
}

/** Reads one metric page by page, and feeds each page to the statistics and to every writer. */
export async function readMetric(
  metricKey: MetricKey,
  context: ReadContext,
): Promise<MetricResult> {
  const { job, health, writers, timeZone, signal, yieldIfDue } = context
  const storeMetric = health.describeMetric(metricKey)
  const metric = storeMetric ?? getMetric(metricKey)
  const firstDay = parseIsoDate(job.rangeStart)
  const accumulator = createStatsAccumulator(metric, firstDay, timeZone, yieldIfDue)
  const needsStats = writers.some((writer) => !writer.ignoresStats)
  let sampleCount = 0

  async function writePage(page: readonly Sample[]): Promise<void> {
    // ECGs go one at a time, so that only one trace is in memory.
    const isEcg = metric.kind === "ecg"
    for (const slice of splitIntoChunks(page, isEcg ? 1 : SLICE_SIZE)) {
      const samples = isEcg ? [await attachEcgTrace(slice[0], context)] : slice
      if (needsStats) accumulator.addSamples(samples)
      for (const writer of writers) {
        await yieldIfDue()
        await writer.writeSamples?.(samples, metric)
      }
    }
    sampleCount += page.length
    context.onPage(page.length)
  }

  async function readPages(): Promise<MetricStatus> {
    const readNextPage = createPageReader(health, metricKey, job.range)
    // Only the first page may be refused. A later refusal fails the job, since the file would be
    // short.
    let page = await raceWithAbort(catchRefusal(readNextPage(), null), signal)
    if (!page) return "refused"
    while (page) {
      await writePage(page)
      await yieldIfDue()
      page = await raceWithAbort(readNextPage(), signal)
    }
    return "read"
  }

  for (const writer of writers) await writer.beginMetric?.(metric)
  const status = storeMetric ? await readPages() : "unsupported"
  const result = { metric, status, sampleCount, stats: await accumulator.computeStats() }
  for (const writer of writers) {
    await yieldIfDue()
    await writer.endMetric?.(result)
  }
  return result
}
