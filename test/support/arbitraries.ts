import * as fc from "fast-check"

import { DAY_MS } from "@/utils/calendar"

export const PROPERTY_SEED = 20_250_101

/**
 * Zones with midnight, half-hour and historical clock changes, each with a date on which one
 * happened.
 */
const CLOCK_CHANGES = [
  ["America/New_York", "2024-11-03"],
  ["America/Sao_Paulo", "2017-10-15"],
  ["America/Sao_Paulo", "2018-02-18"],
  ["America/Havana", "2023-11-05"],
  ["America/St_Johns", "2010-11-07"],
  ["Australia/Lord_Howe", "2023-04-02"],
  ["Asia/Kathmandu", "2020-12-31"],
  ["Asia/Almaty", "2024-03-01"],
  ["Europe/Moscow", "2014-10-26"],
  ["Europe/Istanbul", "2015-11-08"],
  ["Europe/Dublin", "2022-03-27"],
  ["Pacific/Apia", "2011-12-30"],
]

export const clockChangeArbitrary = fc.constantFrom(
  ...CLOCK_CHANGES.map(([timeZoneName, date]) => ({ timeZoneName, instant: Date.parse(date) })),
)

/**
 * Distances from a clock change: around quarter hours within a day of it, or anywhere within 40
 * days.
 */
export const distanceArbitrary = fc.oneof(
  fc
    .tuple(fc.integer({ min: -96, max: 96 }), fc.constantFrom(-1, 0, 30_000))
    .map(([quarters, extraMs]) => quarters * 900_000 + extraMs),
  fc.integer({ min: -40 * DAY_MS, max: 40 * DAY_MS }),
)

const SPECIAL_TEXTS = [
  "=1+1",
  "+",
  "-",
  "@SUM(A1)",
  '"',
  "'",
  ",",
  "|",
  "<b>",
  "</text><script>",
  "&amp;",
  "]]>",
  "\n",
  "\r",
  "\r\n",
  "\t",
  "\0",
  "\x01",
  "\x1f",
  "\x85",
  "\uffff",
  "\\",
  "_x0041_",
  "_x005F_",
  "_x0041",
  "💓",
  "קצב לב",
  "\u202e",
  " ",
  "$&",
  "'); DROP TABLE samples; --",
  "__proto__",
]

/** Text that a user or another app could give a source, a device or a note. */
export const userTextArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...SPECIAL_TEXTS), weight: 3 },
      { arbitrary: fc.string({ unit: "grapheme", minLength: 1, maxLength: 3 }), weight: 1 },
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((parts) => parts.join(""))
