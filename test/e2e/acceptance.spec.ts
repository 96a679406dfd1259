import { expect } from "@playwright/test"
import JSZip from "jszip"

import { getMetric, METRIC_KEYS } from "@/constants/metrics"

import { querySqlite, readCsvRows, readMarkdownTable } from "../support/fileReaders"
import { findJudgementWords } from "../support/judgementWords"
import { readWorkbook } from "../support/xlsxReader"

import { test } from "./support/fixtures"
import { readPdfPages } from "./support/pdfReader"

const METRICS = METRIC_KEYS.map(getMetric)

async function readResultCount(app): Promise<number> {
  await app.waitForResult()
  return Number((await app.getText(/^[\d,]+ samples$/).innerText()).replace(/\D/g, ""))
}

test("acceptance 1: Home lists 11 metric cards with counts", async ({ app }) => {
  await app.openHome()
  for (const { displayName } of METRICS)
    await expect(app.getButton(displayName)).toContainText(/[1-9][\d,]* samples/)
})

test("acceptance 2: without blood pressure data, its card says so", async ({ app }) => {
  await app.openHome("no-blood-pressure")
  await expect(app.getButton("Blood pressure")).toContainText("No data found")
  await expect(app.getButton("Blood pressure")).toContainText("No data or access not allowed")
})

test("acceptance 3: a start after the end shows an error and disables Continue", async ({
  app,
  page,
}) => {
  await app.openHome()
  await app.tapButtons("New export")
  await app.selectOptions("Custom")
  await expect(app.getButton("Continue")).toBeEnabled()
  await app.pickDate("End date", 2016, "Mar", 15)
  await expect(page.getByRole("alert")).toHaveText(
    "The start date must be on or before the end date.",
  )
  await expect(app.getButton("Continue")).toBeDisabled()
})

test("acceptance 4: a week of heart rate gives a CSV row per sample in count/min", async ({
  app,
}) => {
  await app.openHome()
  await app.tapButtons("Heart rate")
  await app.selectOptions("Week")
  await app.tapButtons("Continue", "Export")
  const rows = readCsvRows((await app.downloadFile()).bytes)
  expect(rows).toHaveLength(await readResultCount(app))
  expect(new Set(rows.map(({ metric, unit }) => `${metric} ${unit}`))).toEqual(
    new Set(["heartRate count/min"]),
  )
})

test("acceptance 5: samples of 60, 70 and 80 give the known statistics", async ({ app }) => {
  await app.openHome("known")
  await app.startExport("Week", ["Markdown"])
  const [, row] = readMarkdownTable((await app.downloadFile()).bytes.toString(), "## Heart rate")
  expect(row).toEqual(["Heart rate", "3", "70.0", "70.0", "60.0", "80.0", "10.0"])
})

test("acceptance 6: Doctor Visit lists the last 10 ECGs unchanged, and never judges", async ({
  app,
}) => {
  await app.openHome()
  await app.tapButtons("ECG")
  await app.selectOptions("Year")
  await app.tapButtons("Continue", "Export")
  const lastTen = readCsvRows((await app.downloadFile()).bytes)
    .slice(-10)
    .reverse()

  await app.tapButtons("Back", "Reports", "Doctor Visit", "Continue", "Create report")
  await expect(app.getPreview().getByText("Recent ECGs")).toBeVisible()
  const pages = await readPdfPages((await app.downloadFile()).bytes)

  const listed = [
    ...pages[0].text.matchAll(/, (\d\d:\d\d) (\D+?) (?:\d+ count\/min|Not recorded)/g),
  ]
  expect(listed.map(([, time, label]) => [time, label])).toEqual(
    lastTen.map((row) => [row.start.slice(11, 16), row.ecg_classification]),
  )
  expect(pages.flatMap(({ text }) => findJudgementWords(text))).toEqual([])
})

test("acceptance 7: a workbook has Summary, a sheet per metric, Weekly and Monthly", async ({
  app,
}) => {
  await app.openHome()
  await app.startExport("Month", ["XLSX"])
  const sheets = await readWorkbook((await app.downloadFile()).bytes)
  expect(Object.keys(sheets)).toEqual([
    "Summary",
    ...METRICS.map(({ displayName }) => displayName),
    "Weekly",
    "Monthly",
    "Daily",
  ])
  expect(METRICS.flatMap(({ displayName }) => sheets[displayName].slice(1))).toHaveLength(
    await readResultCount(app),
  )
})

test("acceptance 8: the AI Summary gives each metric's identifier, unit and definition", async ({
  app,
}) => {
  await app.openHome()
  await app.tapButtons("AI dataset", "Summary", "Continue")
  const [, ...rows] = readMarkdownTable(
    (await app.downloadFile()).bytes.toString(),
    "## Units and definitions",
  )
  expect(rows).toEqual(
    METRICS.map(({ healthKitId, unit, definition }) =>
      expect.arrayContaining([healthKitId, unit, definition]),
    ),
  )
})

test("acceptance 9: Cancel leaves a cancelled job and no partial files", async ({ app }) => {
  await app.openHome("slow")
  await app.startExport("Year", ["CSV", "XLSX", "JSON", "SQLite"])
  await expect(app.getText(/^[1-9][\d,]+ samples read$/)).toBeVisible()
  expect(await app.listStoredFiles()).not.toEqual([])

  await app.tapButtons("Cancel", "Back", "History")
  await expect(app.getButton(/^Data export/)).toContainText("Cancelled")
  expect(await app.listStoredFiles()).toEqual([])
})

test("acceptance 10: every format is exported without the network", async ({
  app,
  context,
  baseURL,
}) => {
  const appPort = Number(new URL(baseURL!).port)
  const devOrigins = [baseURL, `http://127.0.0.1:${appPort + 1}`]
  const otherRequests: string[] = []
  await context.route(
    (url) => !devOrigins.includes(url.origin),
    (route) => {
      otherRequests.push(route.request().url())
      return route.abort()
    },
  )

  await app.openHome("known")
  await app.tapButtons("Back up everything")
  const zip = await JSZip.loadAsync((await app.downloadFile("Share all")).bytes)
  expect(Object.keys(zip.files)).toHaveLength(7)
  expect(otherRequests).toEqual([])
})

test("acceptance 11: swiping a job deletes it and its files", async ({ app }) => {
  await app.openHome("known")
  await app.startExport("Week", ["CSV"])
  await app.waitForResult()
  await app.tapButtons("Back", "History")
  await app.swipeLeft(app.getButton(/^Data export/))
  await expect(app.getText("No exports yet.")).toBeVisible()
  expect(await app.listStoredFiles()).toEqual([])
})

test("acceptance 12: the SQLite file has as many samples as the job", async ({ app }) => {
  await app.openHome()
  await app.startExport("Month", ["SQLite"])
  const rows = querySqlite((await app.downloadFile()).bytes, "select count(*) from samples")
  expect(rows).toEqual([{ "count(*)": await readResultCount(app) }])
})
