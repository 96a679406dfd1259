import { expect } from "@playwright/test"

import type { AppDriver } from "./appDriver"

/** Walks through some screens, and calls `visitState` on each once it has settled. */
type ScreenTour = (app: AppDriver, visitState: (name: string) => Promise<void>) => Promise<void>

async function waitForCount(app: AppDriver): Promise<void> {
  await expect(app.page.getByRole("status")).toContainText(/\d samples/)
}

/** Together, these reach every screen and state. */
export const SCREEN_TOURS: Record<string, ScreenTour> = {
  "data export": async (app, visitState) => {
    await app.launchApp("no-blood-pressure")
    await app.getButton("Connect health data").waitFor()
    await visitState("welcome")
    await app.tapButtons("Connect health data")
    await app.getButton(/^Wrist temperature.*samples/).waitFor()
    await visitState("home")
    await app.getButton("Wrist temperature").scrollIntoViewIfNeeded()
    await visitState("home-scrolled")
    await app.tapButtons("New export")
    await waitForCount(app)
    await visitState("scope")
    await app.tapButtons("Continue")
    await app.selectFormats(["CSV", "XLSX", "SQLite"])
    await visitState("format")
    await app.tapButtons("Export")
    await app.waitForResult()
    await visitState("result")
    await app.tapButtons(/^Delete heart-csv/)
    await app.getButton("Delete file").click({ trial: true })
    await visitState("delete-sheet")
    await app.tapButtons("Delete file")
    await app.page.getByRole("dialog").waitFor({ state: "hidden" })
    await visitState("result-removed")
    await app.tapButtons("Back", "History")
    await visitState("history")
    await app.tapButtons("Back", "About")
    await visitState("about")
  },

  "custom dates": async (app, visitState) => {
    await app.openHome()
    await app.tapButtons("New export")
    await app.selectOptions("Custom", "3 months")
    await waitForCount(app)
    await visitState("scope-custom")
    await app.tapButtons("End date")
    await app.getButton("Previous month").click({ trial: true })
    await visitState("picker-days")
    await app.tapButtons(/choose year and month$/)
    await visitState("picker-years")
    await app.selectOptions("2020")
    await visitState("picker-months")
    await app.selectOptions("Mar", "Mar 2")
    await app.page.getByRole("dialog").waitFor({ state: "hidden" })
    await visitState("scope-error")
  },

  "reports": async (app, visitState) => {
    await app.openHome()
    await app.tapButtons("Reports")
    await visitState("reports")
    await app.tapButtons("Annual Heart")
    await waitForCount(app)
    await visitState("scope-annual")
    await app.tapButtons("Back", "ECG Recordings", "Continue")
    await app.getText(/^10 of \d+ selected$/).waitFor()
    await visitState("ecg-picker")
    await app.tapButtons("Back", "Back", "Doctor Visit", "Continue")
    await visitState("report-details")
    await app.tapButtons("Create report")
    await app.getPreview().getByText("Summary vitals").waitFor()
    await visitState("report-result")
  },

  "AI dataset": async (app, visitState) => {
    await app.openHome()
    await app.tapButtons("AI dataset")
    await visitState("ai-dataset")
    await app.tapButtons("Complete")
    await app.selectOptions("Year")
    await app.getButton("Use Summary").waitFor()
    await visitState("ai-warning")
    await app.tapButtons("Use Summary", "Continue")
    await app.waitForResult()
    await visitState("ai-result")
  },

  "slow store": async (app, visitState) => {
    await app.openHome("slow")
    await visitState("home-loading")
    await app.startExport("Year", ["CSV"])
    await app.getText(/^[1-9][\d,]+ samples read$/).waitFor()
    await visitState("progress")
    await app.tapButtons("Cancel")
    await app.getText("Export cancelled").waitFor()
    await visitState("cancelled")
    await app.tapButtons("Back", "Reports", "Timeline", "Continue", "Create report")
    await app.page.reload()
    await app.tapButtons("History", /^Timeline/)
    await app.getButton("Run again").waitFor()
    await visitState("interrupted-report")
  },

  "failures": async (app, visitState) => {
    await app.openHome("failing")
    await app.startExport("Year", ["CSV"])
    await app.getButton("Retry").waitFor()
    await visitState("failed")
    await app.launchApp("storage-full")
    await app.startExport("Year", ["CSV"])
    await app.getText("Not enough storage").waitFor()
    await visitState("storage-full")
    await app.launchApp("limited-history")
    await app.getButton(/^Wrist temperature.*samples/).waitFor()
    await visitState("home-android")
    await app.tapButtons("Back up everything")
    await waitForCount(app)
    await visitState("limited-history")
  },

  "no data": async (app, visitState) => {
    for (const scenario of ["unavailable", "needs-update"]) {
      await app.launchApp(scenario)
      await app.page.getByRole("alert").waitFor()
      await visitState(scenario)
    }
    await app.openHome("refused")
    await app.getButton("Open settings").waitFor()
    await visitState("home-empty")
    await app.tapButtons("History")
    await visitState("history-empty")
    await app.tapButtons("New export")
    await waitForCount(app)
    await visitState("scope-empty")
    await app.page.goto(`/?textScale=${app.textScale}#privacy`)
    await app.page.getByRole("heading", { name: "Privacy" }).waitFor()
    await visitState("privacy")
  },
}
