import { existsSync } from "node:fs"

import which from "which"

import type { PrintRequest } from "@/services/export/ports"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"]
const POINTS_PER_INCH = 72

/** Returns the browser named by CHROMIUM, or the first one on PATH. */
export function findChromium(): string {
  const pathMatches = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }))
  const executablePath = process.env.CHROMIUM ?? pathMatches.find(Boolean)
  if (!executablePath || !existsSync(executablePath)) {
    throw new Error("Chromium was not found: put it on PATH, or set CHROMIUM to its executable")
  }
  return executablePath
}

/** Stands in for expo-print. The page runs no script and has no network. */
export async function renderPdf({
  html,
  widthPoints,
  heightPoints,
}: PrintRequest): Promise<Buffer> {
  // Playwright is large, and only reports need it.
  const { chromium } = await import("playwright-core")
  const browser = await chromium.launch({ executablePath: findChromium() })
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true })
    await page.setContent(html)
    return await page.pdf({
      width: `${widthPoints / POINTS_PER_INCH}in`,
      height: `${heightPoints / POINTS_PER_INCH}in`,
    })
  } finally {
    await browser.close()
  }
}
