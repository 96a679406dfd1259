import { DAY_MS, type EpochDay, HOUR_MS, MINUTE_MS } from "./calendar"

/**
 * Returns the UTC offset in minutes, positive east of Greenwich, at an epoch-millisecond instant.
 */
export type OffsetLookup = (instant: number) => number

/** A half-open interval with one UTC offset. */
interface OffsetInterval {
  start: number
  end: number
  offsetMinutes: number
}

/** An interval that lies within one local day and has one UTC offset. */
export interface DaySegment extends OffsetInterval {
  day: EpochDay
  /** The instant that is 00:00 on `day` at this segment's offset. */
  midnight: number
}

export interface TimeZone {
  /** The IANA name, such as "Europe/Dublin". */
  name: string
  getDaySegment(instant: number): DaySegment
}

/** No zone in the tz database changes its offset twice within this interval. */
const PROBE_INTERVAL_MS = 4 * DAY_MS
const MAX_OFFSET_MS = 15 * HOUR_MS

/** Wraps `lookupOffset`, which is slow on a phone, so that it runs once per probe interval. */
export function createTimeZone(name: string, lookupOffset: OffsetLookup): TimeZone {
  const offsetCache = new Map<number, number>()

  function getOffset(instant: number): number {
    const offsetMinutes = offsetCache.get(instant) ?? lookupOffset(instant)
    offsetCache.set(instant, offsetMinutes)
    return offsetMinutes
  }

  /** Finds by bisection the first instant after `start` that has the offset of `end`. */
  function findTransition(start: number, end: number): number {
    if (end - start <= 1) return end
    const middle = Math.floor((start + end) / 2)
    return getOffset(middle) === getOffset(start)
      ? findTransition(middle, end)
      : findTransition(start, middle)
  }

  function getOffsetInterval(instant: number): OffsetInterval {
    let start = Math.floor(instant / PROBE_INTERVAL_MS) * PROBE_INTERVAL_MS
    let end = start + PROBE_INTERVAL_MS
    if (getOffset(start) !== getOffset(end)) {
      const transition = findTransition(start, end)
      if (instant < transition) end = transition
      else start = transition
    }
    return { start, end, offsetMinutes: getOffset(start) }
  }

  function getDaySegment(instant: number): DaySegment {
    const { start, end, offsetMinutes } = getOffsetInterval(instant)
    const day = Math.floor((instant + offsetMinutes * MINUTE_MS) / DAY_MS)
    const midnight = day * DAY_MS - offsetMinutes * MINUTE_MS
    return {
      start: Math.max(start, midnight),
      end: Math.min(end, midnight + DAY_MS),
      offsetMinutes,
      day,
      midnight,
    }
  }

  return { name, getDaySegment }
}

/** Caches what `compute` derives from a segment, so that a row costs no Date or Intl call. */
export function createSegmentCache<T>(
  timeZone: TimeZone,
  compute: (segment: DaySegment) => T,
): (instant: number) => T {
  let start = 0
  let end = 0
  let value: T
  return (instant) => {
    if (instant < start || instant >= end) {
      const segment = timeZone.getDaySegment(instant)
      start = segment.start
      end = segment.end
      value = compute(segment)
    }
    return value
  }
}

export function getLocalDay(instant: number, timeZone: TimeZone): EpochDay {
  return timeZone.getDaySegment(instant).day
}

/** Shifts `instant` by its offset, so that its UTC fields read as the local date and time. */
export function toWallClock(instant: number, timeZone: TimeZone): number {
  return instant + timeZone.getDaySegment(instant).offsetMinutes * MINUTE_MS
}

/** Returns the first instant of a local day. That is 01:00 where a clock change skips midnight. */
export function getDayStart(day: EpochDay, timeZone: TimeZone): number {
  let segment = timeZone.getDaySegment(day * DAY_MS - MAX_OFFSET_MS)
  while (segment.day < day) segment = timeZone.getDaySegment(segment.end)
  return segment.start
}
