import type { MetricKey } from "@/constants/metrics"
import type { TimeRange } from "@/utils/ranges"

import { catchRefusal } from "./healthError"
import { type Cursor, type HealthSource, PAGE_SIZE } from "./healthSource"
import type { Sample } from "./sample"

/** Resolves to the next page's samples, or to null after the last page. */
export type PageReader = () => Promise<readonly Sample[] | null>

export function createPageReader(
  source: Pick<HealthSource, "readPage">,
  metricKey: MetricKey,
  range: TimeRange,
  pageSize: number = PAGE_SIZE,
): PageReader {
  let cursor: Cursor | null = null
  let isFinished = false

  return async () => {
    if (isFinished) return null
    const page = await source.readPage(metricKey, range.start, range.end, cursor, pageSize)
    const position = cursor?.position ?? range.start
    if (page.nextCursor && page.nextCursor.position <= position) {
      throw new Error(`The ${metricKey} cursor did not advance past position ${position}`)
    }
    cursor = page.nextCursor
    isFinished = cursor === null
    return page.samples
  }
}

export async function forEachPage(
  readNextPage: PageReader,
  onPage: (page: readonly Sample[]) => unknown,
): Promise<void> {
  for (let page = await readNextPage(); page; page = await readNextPage()) await onPage(page)
}

/** Reads a whole range into memory. For sparse metrics only, such as the list of ECGs. */
export async function readAllSamples(
  source: HealthSource,
  metricKey: MetricKey,
  range: TimeRange,
  pageSize: number = PAGE_SIZE,
): Promise<Sample[]> {
  const readNextPage = createPageReader(source, metricKey, range, pageSize)
  const pages: (readonly Sample[])[] = []
  await forEachPage(readNextPage, (page) => pages.push(page))
  return pages.flat()
}

/** Probes with one-row pages. Resolves to null if the metric is empty, refused or unsupported. */
export async function findFirstSample(
  source: HealthSource,
  metricKey: MetricKey,
  range: TimeRange,
): Promise<Sample | null> {
  if (!source.describeMetric(metricKey)) return null
  const readNextPage = createPageReader(source, metricKey, range, 1)
  let page = await catchRefusal(readNextPage(), null)
  while (page?.length === 0) page = await readNextPage()
  return page ? page[0] : null
}

/**
 * Returns the earliest start of any sample of `metricKeys` in `range`, or null if there is none.
 */
export async function findEarliestStart(
  source: HealthSource,
  metricKeys: readonly MetricKey[],
  range: TimeRange,
): Promise<number | null> {
  const starts: number[] = []
  for (const metricKey of metricKeys) {
    const sample = await findFirstSample(source, metricKey, range)
    if (sample) starts.push(sample.start)
  }
  return starts.length > 0 ? Math.min(...starts) : null
}
