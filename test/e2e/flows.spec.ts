import { expect } from "@playwright/test"
import JSZip from "jszip"

import { buildExportXml, buildSampleXml } from "../support/archiveBuilders"
import { readCsvRows } from "../support/fileReaders"
import { buildSample } from "../support/sampleBuilders"
import { readWorkbook } from "../support/xlsxReader"

import { test } from "./support/fixtures"
import { readPdfPages } from "./support/pdfReader"

test("a device without a health store is blocked on Welcome", async ({ app, page }) => {
  await app.launchApp("unavailable")
  await expect(page.getByRole("alert")).toHaveText("Health data isn't available on this device.")
  await expect(app.getButton("Connect health data")).toHaveCount(0)
})

test("Home's empty state opens the settings", async ({ app, page }) => {
  await app.openHome("refused")
  await expect(
    app.getText("No heart data found. Check that access is allowed in the health settings."),
  ).toBeVisible()
  await app.tapButtons("Open settings")
  await expect(page.getByLabel("Dev panel")).toContainText("open the health settings")
})

test("Continue is disabled when the count is 0", async ({ app, page }) => {
  await app.openHome("known")
  await app.tapButtons("New export")
  await app.getControl("checkbox", "Heart rate").uncheck()
  await expect(page.getByRole("status")).toHaveText("0 samples")
  await expect(app.getButton("Continue")).toBeDisabled()
})

test("an athlete exports a year of HRV and VO₂ max to Excel, and finds those choices after a relaunch", async ({
  app,
  page,
}) => {
  await app.openHome()
  await app.tapButtons("New export")
  await app.selectOptions("Year")
  await app.getControl("switch", "All").uncheck()
  for (const name of ["Heart rate variability", "VO₂ max"])
    await app.getControl("checkbox", name).check()
  await app.tapButtons("Continue")
  await app.selectFormats(["XLSX"])
  await app.tapButtons("Export")
  expect(Object.keys(await readWorkbook((await app.downloadFile()).bytes))).toEqual([
    "Summary",
    "Heart rate variability",
    "VO₂ max",
    "Weekly",
    "Monthly",
    "Daily",
  ])

  await page.reload()
  await app.tapButtons("New export")
  await expect(app.getControl("radio", "Year")).toBeChecked()
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([
    /Heart rate variability/,
    /VO₂ max/,
  ])
})

test("a failed read names its step, and Retry finishes the job", async ({ app }) => {
  await app.openHome("failing")
  await app.startExport("Year", ["Markdown"])
  await expect(app.getText("Stopped at: Reading Heart rate")).toBeVisible()
  await app.tapButtons("Retry")
  expect((await app.downloadFile()).name).toMatch(/^heart-md-/)
})

test("a stopped report asks for its details again after a relaunch", async ({ app, page }) => {
  await app.openHome("slow")
  await app.tapButtons("Reports", "ECG Recordings", "Continue")
  await app.getText(/^10 of \d+ selected$/).waitFor()
  await app.tapButtons("Continue", "Create report", "Cancel")
  await expect(app.getButton("Retry")).toBeVisible()

  await page.reload()
  await app.tapButtons("History", /^ECG Recordings/)
  await expect(app.getText("Export cancelled")).toBeVisible()
  await expect(app.getButton("Retry")).toBeHidden()
  await app.tapButtons("Run again", "Continue")
  await expect(app.getText(/^10 of \d+ selected$/)).toBeVisible()
})

test("a double tap on Export makes one job", async ({ app }) => {
  await app.openHome("known")
  await app.tapButtons("New export", "Continue")
  await app.getButton("Export").evaluate((button: HTMLElement) => [button.click(), button.click()])
  await app.waitForResult()
  await app.tapButtons("Back", "History")
  await expect(app.getButton(/^Data export/)).toHaveCount(1)
})

test("the second tap of a double tap on Export does not land on Cancel", async ({ app, page }) => {
  await app.openHome("slow")
  await app.tapButtons("Heart rate", "Continue")
  const { x, y } = (await app.getButton("Export").boundingBox())!
  await app.tapButtons("Export")
  await expect(app.getButton("Cancel")).toBeVisible()
  await page.mouse.click(x + 175, y + 24)
  expect((await app.downloadFile()).name).toMatch(/^heart-csv-/)
})

test.describe("after an export to CSV and JSON", () => {
  test.beforeEach(async ({ app }) => {
    await app.openHome("known")
    await app.startExport("Week", ["CSV", "JSON"])
    await app.waitForResult()
  })

  test("Back leads to Home, not to Progress", async ({ app }) => {
    await app.tapButtons("Back")
    await expect(app.getButton("New export")).toBeVisible()
  })

  test("Share all leaves out a deleted file", async ({ app }) => {
    await app.tapButtons(/^Delete heart-csv/, "Delete file")
    await expect(app.getText("CSV · File removed")).toBeVisible()
    const zip = await JSZip.loadAsync((await app.downloadFile("Share all")).bytes)
    expect(Object.keys(zip.files)).toEqual([expect.stringMatching(/^heart-json-/)])
  })

  test("History marks files that were deleted outside the app", async ({ app, page }) => {
    await page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry("exports", { recursive: true }),
    )
    await app.tapButtons("Back", "History")
    await expect(app.getButton(/^Data export/)).toContainText("File removed")
  })

  test("a short swipe deletes nothing", async ({ app }) => {
    await app.tapButtons("Back", "History")
    await app.swipeLeft(app.getButton(/^Data export/), 0.1)
    await expect.poll(async () => (await app.getButton(/^Data export/).boundingBox())?.x).toBe(20)
    expect(await app.listStoredFiles()).toHaveLength(3)
  })

  test("Run again reopens the flow with that job's choices", async ({ app, page }) => {
    await app.tapButtons("Back")
    await app.startExport("Year", ["Markdown"])
    await app.waitForResult()
    await app.tapButtons("Back", "History")
    await app
      .getButton(/^Run again/)
      .last()
      .click()
    await expect(app.getControl("radio", "Week")).toBeChecked()
    await app.tapButtons("Continue")
    await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/CSV/, /JSON/])
  })
})

test("the PDF row of Format leads to Reports, and keeps the chosen dates", async ({ app }) => {
  await app.openHome("known")
  await app.tapButtons("New export")
  await app.selectOptions("Week")
  await app.tapButtons("Continue", "PDF", "Timeline")
  await expect(app.getControl("radio", "Week")).toBeChecked()
})

test("Annual Heart prints a calendar year with the typed name and note", async ({ app, page }) => {
  await app.openHome()
  await app.tapButtons("Reports", "Annual Heart", "Calendar year")
  await app.selectOptions("2025")
  await app.tapButtons("Continue")
  await page.getByRole("textbox", { name: "Name" }).fill("<b>Owner</b>")
  await page.getByRole("textbox", { name: "Note" }).fill("Dose changed in May & June")
  await app.tapButtons("Create report")

  const { name, bytes } = await app.downloadFile()
  expect(name).toBe("heart-annual-2025-01-01_2025-12-31.pdf")
  expect((await readPdfPages(bytes))[0].text).toMatch(
    /<b>Owner<\/b>.*Note: Dose changed in May & June/,
  )
})

test("changing the choices of a failed report keeps the typed note", async ({ app, page }) => {
  await app.openHome("failing")
  await app.tapButtons("Reports", "Doctor Visit", "Continue")
  await page.getByRole("textbox", { name: "Note" }).fill("Dose changed in May")
  await app.tapButtons("Create report", "Change choices", "Continue")
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Dose changed in May")
})

test("ECG Recordings prints a page for each recording that stays selected", async ({
  app,
  page,
}) => {
  await app.openHome()
  await app.tapButtons("Reports", "ECG Recordings", "Continue")
  await page.getByRole("checkbox").first().uncheck()
  await app.tapButtons("Continue", "Create report")
  expect(await readPdfPages((await app.downloadFile()).bytes)).toHaveLength(9)
})

test("a Complete dataset over 50 MB offers Summary, which can be copied", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  await app.openHome()
  await app.tapButtons("AI dataset", "Complete")
  await app.selectOptions("Year")
  await expect(page.getByRole("alert")).toContainText("over 50 MB")
  await app.tapButtons("Use Summary")
  await expect(page.getByRole("status")).toContainText(/About \d+\skB · roughly [\d,]+ tokens/)

  await app.tapButtons("Continue", /^Copy heart-ai-summary/)
  await expect(app.getText("Copied")).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    (await app.downloadFile()).bytes.toString(),
  )
})

test("a backup under limited history says so, and reaches back once access is allowed", async ({
  app,
  page,
}) => {
  await app.openHome("limited-history")
  await app.tapButtons("Back up everything")
  await expect(page.getByRole("alert")).toContainText(
    "may be withholding data from before Dec 1, 2025",
  )
  await app.tapButtons("Allow older data")
  await expect(app.getButton("Start date")).toContainText("2023")
  await expect(page.getByRole("alert")).toHaveCount(0)
})

test("an Apple Health export opened in the dev panel can be exported", async ({ app, page }) => {
  const xml = buildExportXml([buildSampleXml(buildSample("heartRate", "2021-03-04T10:00:00Z", 66))])
  const buffer = await new JSZip()
    .file("apple_health_export/export.xml", xml)
    .generateAsync({ type: "nodebuffer", compression: "DEFLATE" })
  await app.openHome("known")
  await page
    .getByLabel("Apple Health export")
    .setInputFiles({ name: "export.zip", mimeType: "application/zip", buffer })
  await app.tapButtons(/^Heart rate, .*Latest: 66/, "Continue", "Export")
  expect(readCsvRows((await app.downloadFile()).bytes)).toMatchObject([
    { start: "2021-03-04T05:00:00-05:00", value: "66" },
  ])
})

test.describe("on a German phone", () => {
  test.use({ locale: "de-DE" })

  test("Home's dates and numbers follow the locale", async ({ app }) => {
    await app.openHome()
    await expect(app.getButton("Heart rate")).toContainText(/\d{3}\.\d{3} samples15\. Jan\. 2026/)
  })
})
