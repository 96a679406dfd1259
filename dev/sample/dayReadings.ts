import { ECG_CLASSIFICATIONS, type EcgClassification } from "@/constants/ecgLabels"
import type { MetricKey } from "@/constants/metrics"
import type { Provenance } from "@/services/health/provenance"
import type { Sample } from "@/services/health/sample"
import { roundToDecimals } from "@/utils/numbers"

import type { DayProfile } from "./dayProfile"
import { drawNoise, type Random } from "./random"
import {
  CHEST_STRAP,
  CUFF,
  MANUAL_ENTRY,
  WATCH_ACTIVE,
  WATCH_ESTIMATE,
  WATCH_SEDENTARY,
} from "./sources"

export interface Reading {
  hour: number
  value: number | null
  provenance?: Provenance
  durationSeconds?: number
  details?: Partial<Pick<Sample, "systolic" | "diastolic" | "ecg">>
}

/** Returns a day's readings in ascending order. */
type ReadingGenerator = (profile: DayProfile, random: Random) => Reading[]

function listEvenHours(
  firstHour: number,
  stepHours: number,
  count: number,
  random: Random,
): number[] {
  return Array.from({ length: count }, (_, index) => firstHour + (index + random() / 2) * stepHours)
}

const generateHeartRates: ReadingGenerator = ({ restingRate, workout }, random) => {
  const readings: Reading[] = []
  for (let hour = random() / 20; hour < 24;) {
    if (workout && hour >= workout.startHour && hour < workout.endHour) {
      const warmUp = Math.min(1, (hour - workout.startHour) * 8)
      const value = Math.round(95 + warmUp * (52 + 12 * Math.sin(hour * 40)) + drawNoise(random, 4))
      readings.push({ hour, value, provenance: WATCH_ACTIVE })
      if (workout.hasChestStrap) readings.push({ hour, value: value + 1, provenance: CHEST_STRAP })
      hour += 5 / 3600
    } else {
      const activity = Math.max(0, Math.sin(((hour - 6) / 17) * Math.PI))
      const value = Math.round(
        restingRate - 3 + 22 * activity + drawNoise(random, 5 + 14 * activity),
      )
      readings.push({ hour, value, provenance: WATCH_SEDENTARY })
      hour += (3 + 3 * random()) / 60
    }
  }
  return readings
}

const generateEcgs: ReadingGenerator = ({ day, restingRate }, random) => {
  if (day % 7 !== 4) return []
  const week = Math.floor(day / 7)
  const otherClassification = ECG_CLASSIFICATIONS[Math.floor(week / 3) % ECG_CLASSIFICATIONS.length]
  const classification: EcgClassification = week % 3 === 0 ? otherClassification : "sinusRhythm"
  const rates: Partial<Record<EcgClassification, number>> = {
    atrialFibrillation: 104,
    inconclusiveHighHeartRate: 158,
    inconclusiveLowHeartRate: 44,
  }
  const rate = Math.round((rates[classification] ?? restingRate + 10) + drawNoise(random, 5))
  return [
    {
      hour: 8 + 12 * random(),
      value: classification === "inconclusivePoorReading" ? null : rate,
      durationSeconds: 30,
      details: { ecg: { classification, hasSymptoms: random() < 0.25 } },
    },
  ]
}

const generatePressures: ReadingGenerator = ({ trend }, random) =>
  [7, 20]
    .filter(() => random() < 0.8)
    .map((hour) => ({
      hour: hour + random(),
      value: null,
      provenance: random() < 0.1 ? MANUAL_ENTRY : CUFF,
      details: {
        systolic: Math.round(124 - 4 * trend + drawNoise(random, 13)),
        diastolic: Math.round(79 - 2 * trend + drawNoise(random, 9)),
      },
    }))

const GENERATORS: Record<MetricKey, ReadingGenerator> = {
  heartRate: generateHeartRates,
  restingHeartRate: ({ restingRate }) => [{ hour: 6, value: Math.round(restingRate) }],
  walkingHeartRate: ({ restingRate }, random) => [
    { hour: 19, value: Math.round(2 * (restingRate + 39 + drawNoise(random, 9))) / 2 },
  ],
  heartRateRecovery: ({ workout, trend }, random) =>
    workout
      ? [
          {
            hour: workout.endHour,
            value: roundToDecimals(27 + 3 * trend + drawNoise(random, 8), 4),
          },
        ]
      : [],
  heartRateVariability: ({ trend }, random) =>
    listEvenHours(1, 3.8, 6, random).map((hour) => ({
      hour,
      value: roundToDecimals(46 + 7 * trend + drawNoise(random, 24), 4),
      durationSeconds: 60,
    })),
  vo2Max: ({ workout, trend }, random) => {
    const value = roundToDecimals(43 + 2.2 * trend + drawNoise(random, 0.5), 2)
    return workout ? [{ hour: workout.endHour, value, provenance: WATCH_ESTIMATE }] : []
  },
  ecg: generateEcgs,
  bloodOxygen: (_, random) =>
    listEvenHours(0, 1.9, 12, random).map((hour) => ({
      hour,
      value: Math.round(97 + drawNoise(random, 3)),
    })),
  bloodPressure: generatePressures,
  respiratoryRate: ({ trend }, random) =>
    listEvenHours(0, 0.25, 24, random).map((hour) => ({
      hour,
      value: Math.round(2 * (14.5 - 0.4 * trend + drawNoise(random, 3))) / 2,
    })),
  wristTemperature: ({ trend }, random) => [
    {
      hour: 0.1,
      value: roundToDecimals(35.6 + 0.1 * trend + drawNoise(random, 0.4), 4),
      durationSeconds: 21_600,
    },
  ],
}

export function generateReadings(
  metricKey: MetricKey,
  profile: DayProfile,
  random: Random,
): Reading[] {
  const needsWatch = metricKey !== "bloodPressure"
  return needsWatch && !profile.isWatchWorn ? [] : GENERATORS[metricKey](profile, random)
}
