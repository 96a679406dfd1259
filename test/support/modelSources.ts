import { getMetric, METRIC_KEYS } from "@/constants/metrics"
import { DIASTOLIC_IDENTIFIER, SYSTOLIC_IDENTIFIER } from "@/services/health/healthKitValues"
import type { HealthSource } from "@/services/health/healthSource"
import type { Sample } from "@/services/health/sample"
import { createHealthConnectSource } from "@/services/healthconnect/healthConnectSource"
import { createHealthKitSource } from "@/services/healthkit/healthKitSource"
import { groupBy, splitIntoChunks } from "@/utils/collections"

import { HealthConnectModel } from "./healthConnectModel"
import { HealthKitModel } from "./healthKitModel"

// The real adapters over the library models. The loaders take heart rates and complete pressure
// pairs.

const skipYield = async (): Promise<void> => {}

export async function connectHealthKit(model: HealthKitModel): Promise<HealthSource> {
  const source = createHealthKitSource(model.library, model.seriesModule, skipYield)
  await source.requestRead(METRIC_KEYS)
  return source
}

export async function connectHealthConnect(model: HealthConnectModel): Promise<HealthSource> {
  const source = createHealthConnectSource(model.library, model.historyDependencies, skipYield)
  await source.requestRead(METRIC_KEYS)
  return source
}

/** Distributes heart rates over single readings and two sets of series that overlap in time. */
function groupIntoSeries(samples: readonly Sample[], seriesLength: number): Sample[][] {
  const heartRates = samples
    .filter(({ metricKey }) => metricKey === "heartRate")
    .sort((left, right) => left.start - right.start)
  const partitions = groupBy(heartRates, (sample) => heartRates.indexOf(sample) % 3)
  return [...partitions].flatMap(([index, partition]) =>
    splitIntoChunks(partition, index === 0 ? 1 : seriesLength),
  )
}

export function loadHealthKit(
  samples: readonly Sample[],
  seriesLength: number,
): Promise<HealthSource> {
  const model = new HealthKitModel()
  groupIntoSeries(samples, seriesLength).forEach((series, index) => {
    const fractionMs = (index % 4) / 4
    const readings = series.map(({ start, value }) => ({
      start: start + fractionMs,
      end: start + fractionMs,
      value: Number(value),
    }))
    model.addQuantity(getMetric("heartRate").healthKitId, readings)
  })
  for (const { start, end, systolic, diastolic } of samples) {
    if (systolic === null || diastolic === null) continue
    model.addCorrelation([
      model.addQuantity(SYSTOLIC_IDENTIFIER, [{ start, end, value: systolic }]),
      model.addQuantity(DIASTOLIC_IDENTIFIER, [{ start, end, value: diastolic }]),
    ])
  }
  return connectHealthKit(model)
}

export function loadHealthConnect(
  samples: readonly Sample[],
  seriesLength: number,
): Promise<HealthSource> {
  const model = new HealthConnectModel()
  for (const series of groupIntoSeries(samples, seriesLength)) {
    const readings = series.map(({ start, value }) => ({
      time: new Date(start).toISOString(),
      beatsPerMinute: Number(value),
    }))
    model.addRecord("HeartRate", {
      startTime: readings[0].time,
      endTime: readings[readings.length - 1].time,
      samples: readings,
    })
  }
  for (const { start, systolic, diastolic } of samples) {
    if (systolic === null || diastolic === null) continue
    model.addRecord("BloodPressure", {
      time: new Date(start).toISOString(),
      systolic: { inMillimetersOfMercury: systolic },
      diastolic: { inMillimetersOfMercury: diastolic },
      bodyPosition: 0,
      measurementLocation: 0,
    })
  }
  return connectHealthConnect(model)
}
