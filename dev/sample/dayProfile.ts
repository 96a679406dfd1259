import type { EpochDay } from "@/utils/calendar"

import { createRandom, drawNoise } from "./random"

/** What all metrics of one generated day have in common. Hours are in UTC. */
export interface DayProfile {
  day: EpochDay
  isWatchWorn: boolean
  /** Drifts from -1 to 1 over the seasons and the years. */
  trend: number
  restingRate: number
  workout: { startHour: number; endHour: number; hasChestStrap: boolean } | null
}

/**
 * The watch is off for 45 days in every 900, so that long ranges have whole months without data.
 */
const GAP_CYCLE_DAYS = 900
const GAP_DAYS = 45

export function createDayProfile(day: EpochDay): DayProfile {
  const random = createRandom(day, 0)
  const trend = 0.6 * Math.sin(day / 58.1) + 0.4 * Math.sin(day / 410)
  const startHour = (random() < 0.4 ? 7 : 17) + random()
  const workout = {
    startHour,
    endHour: startHour + 0.5 + 0.7 * random(),
    hasChestStrap: random() < 0.2,
  }
  return {
    day,
    isWatchWorn: random() > 0.03 && day % GAP_CYCLE_DAYS >= GAP_DAYS,
    trend,
    restingRate: 59 - 3 * trend + drawNoise(random, 4),
    workout: [0, 2, 3, 5].includes(day % 7) ? workout : null,
  }
}
