import { ECG_CLASSIFICATIONS, ECG_LABELS, type EcgClassification } from "@/constants/ecgLabels"
import type { MetricDef } from "@/constants/metrics"
import type { Sample } from "@/services/health/sample"
import { type EpochDay, formatIsoDate, getMonthStart, getWeekStart } from "@/utils/calendar"
import { groupBy } from "@/utils/collections"
import type { YieldIfDue } from "@/utils/scheduling"
import { getLocalDay, type TimeZone } from "@/utils/timeZone"

import { computeFigures } from "./figures"
import { createSeriesCollector } from "./seriesCollector"
import {
  type Figures,
  type MetricStats,
  type StatsPeriod,
  type StatsRow,
  VALUE_SERIES,
} from "./statsRow"

export interface StatsAccumulator {
  /** Samples must ascend by start, within a call and across calls. */
  addSamples(samples: readonly Sample[]): void
  computeStats(): Promise<MetricStats>
}

const NO_FIGURES = { mean: null, median: null, min: null, max: null, stdDev: null }

/** The groups are sorted because a clock change can go back across midnight. */
function groupByPeriod<T extends { day: EpochDay }>(
  items: readonly T[],
  getPeriodStart: (day: EpochDay) => EpochDay,
): [startDay: EpochDay, group: T[]][] {
  return [...groupBy(items, ({ day }) => getPeriodStart(day))].sort(
    (left, right) => left[0] - right[0],
  )
}

/** `firstDay` is the start of the "all" period. */
export function createStatsAccumulator(
  metric: MetricDef,
  firstDay: EpochDay,
  timeZone: TimeZone,
  yieldIfDue: YieldIfDue,
): StatsAccumulator {
  const collectors = VALUE_SERIES[metric.kind].map(({ name, field }) => ({
    series: name,
    collector: createSeriesCollector(field, timeZone),
  }))
  const recordings: { day: EpochDay; classification: EcgClassification }[] = []

  async function computeRows(
    period: StatsPeriod,
    getPeriodStart: (day: EpochDay) => EpochDay,
  ): Promise<StatsRow[]> {
    const rows: StatsRow[] = []

    function addRow(series: string, startDay: EpochDay, figures: Figures): void {
      const periodStart = formatIsoDate(startDay)
      rows.push({ metricKey: metric.key, series, period, periodStart, ...figures })
    }

    for (const { series, collector } of collectors) {
      const groups = groupByPeriod(collector.getChunks(), getPeriodStart)
      for (const [startDay, group] of groups) {
        await yieldIfDue()
        const chunks = group.map(({ chunk }) => chunk)
        addRow(series, startDay, await computeFigures(chunks, metric.decimals, yieldIfDue))
      }
    }

    const byClassification = groupBy(recordings, ({ classification }) => classification)
    for (const classification of ECG_CLASSIFICATIONS) {
      const classified = byClassification.get(classification) ?? []
      for (const [startDay, group] of groupByPeriod(classified, getPeriodStart)) {
        await yieldIfDue()
        addRow(ECG_LABELS[classification], startDay, { count: group.length, ...NO_FIGURES })
      }
    }
    return rows
  }

  return {
    addSamples(samples) {
      for (const { collector } of collectors) collector.addSamples(samples)
      if (metric.kind !== "ecg") return
      for (const { start, ecg } of samples) {
        if (!ecg) continue
        recordings.push({ day: getLocalDay(start, timeZone), classification: ecg.classification })
      }
    },

    computeStats: async () => ({
      all: await computeRows("all", () => firstDay),
      week: await computeRows("week", getWeekStart),
      month: await computeRows("month", getMonthStart),
      day: await computeRows("day", (day) => day),
    }),
  }
}
