import { test as base, expect } from "@playwright/test"

import { AppDriver } from "./appDriver"

/** Provides the driver, and fails any test during which the page logs or throws an error. */
export const test = base.extend<{ app: AppDriver; textScale: number }>({
  textScale: [1, { option: true }],
  app: async ({ page, textScale }, runTest) => {
    const errors: string[] = []
    page.on("pageerror", (error) => errors.push(error.message))
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()))
    await runTest(new AppDriver(page, textScale))
    expect(errors).toEqual([])
  },
})
