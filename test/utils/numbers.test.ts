import { createDisplayFormat } from "@/utils/displayFormat"
import { createIntlTimeZone } from "@/utils/intlTimeZone"
import { roundToDecimals, trimConversionNoise } from "@/utils/numbers"

test.each([
  [1.005, 2, 1.01],
  [-1.005, 2, -1.01],
  [70.25, 1, 70.3],
  [70.249, 1, 70.2],
  [-0.001, 2, 0],
])("%d rounded to %i decimals is %d", (value, decimals, expected) => {
  expect(roundToDecimals(value, decimals)).toBe(expected)
})

test("conversion noise is trimmed, and stored digits are kept", () => {
  expect([0.58 * 100, 41.2345678901].map(trimConversionNoise)).toEqual([58, 41.2345678901])
})

describe("display format", () => {
  const format = createDisplayFormat("de-DE", true, () => createIntlTimeZone("Europe/Berlin"))

  test("numbers follow the locale", () => {
    expect(format.formatNumber(12345.67, 1)).toBe("12.345,7")
  })

  test("times follow the locale and the phone's zone", () => {
    expect(format.formatInstant(Date.parse("2025-05-31T22:30:00Z"), "dateTime")).toMatch(
      /^1\. Juni 2025, 0?0:30$/,
    )
  })

  test("a size that rounds up to 1000 takes the next unit", () => {
    expect([999, 1500, 999_900].map(format.formatBytes)).toEqual([
      "999\u00a0B",
      "1,5\u00a0kB",
      "1\u00a0MB",
    ])
  })
})
