import type { MetricDef } from "@/constants/metrics"
import type { HealthSource } from "@/services/health/healthSource"
import { createPageReader, forEachPage } from "@/services/health/paging"
import { groupBy } from "@/utils/collections"
import { sumValues } from "@/utils/numbers"
import { getRangeDays, type TimeRange } from "@/utils/ranges"
import type { TimeZone } from "@/utils/timeZone"

import { createSeriesCollector } from "./seriesCollector"
import { VALUE_SERIES } from "./statsRow"

/**
 * Reads the mean of a metric's first series for each day of `range`, or null for a day without
 * data.
 */
export async function readDailyMeans(
  source: HealthSource,
  metric: MetricDef,
  range: TimeRange,
  timeZone: TimeZone,
): Promise<(number | null)[]> {
  const collector = createSeriesCollector(VALUE_SERIES[metric.kind][0].field, timeZone)
  await forEachPage(createPageReader(source, metric.key, range), collector.addSamples)

  const chunksByDay = groupBy(collector.getChunks(), ({ day }) => day)
  const { firstDay, lastDay } = getRangeDays(range, timeZone)
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => {
    const chunks = chunksByDay.get(firstDay + index)?.map(({ chunk }) => chunk)
    if (!chunks) return null
    return sumValues(chunks.map(({ sum }) => sum)) / sumValues(chunks.map(({ count }) => count))
  })
}
