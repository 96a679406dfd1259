import { test as base, expect } from "@playwright/test"

import { AppDriver } from "./appDriver"

const START_TIME = Date.parse("2026-01-15T20:00:00Z")

/** Provides the driver, and fails any test during which the page logs or throws an error. */
export const test = base.extend<{ app: AppDriver; textScale: number }>({
  textScale: [1, { option: true }],
  app: async ({ page, textScale }, runTest) => {
    const errors: string[] = []
    page.on("pageerror", (error) => errors.push(error.message))
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()))
    // Sample data depends on the date and has gaps, so the page's clock starts on a fixed day.
    await page.addInitScript((offsetMs) => {
      const readRealTime = Date.now
      Date.now = () => readRealTime() + offsetMs
    }, START_TIME - Date.now())
    await runTest(new AppDriver(page, textScale))
    expect(errors).toEqual([])
  },
})
