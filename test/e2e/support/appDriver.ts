import { readFileSync } from "node:fs"

import { expect, type FrameLocator, type Locator, type Page } from "@playwright/test"

const FORMATS = ["CSV", "XLSX", "JSON", "Markdown", "SQLite"]

/** Matches a control's title. Its label continues with the caption after a comma. */
function matchTitle(title: string | RegExp): RegExp {
  return typeof title === "string" ? new RegExp(`^${title}(,|$)`) : title
}

/** Operates the app through its accessible roles and labels, as a user would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly textScale = 1,
  ) {}

  getControl(role: "button" | "checkbox" | "radio" | "switch", title: string | RegExp): Locator {
    return this.page.getByRole(role, { name: matchTitle(title) })
  }

  getButton(title: string | RegExp): Locator {
    return this.getControl("button", title)
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  getPreview(): FrameLocator {
    return this.page.getByTitle("Preview of page 1").contentFrame()
  }

  async tapButtons(...titles: (string | RegExp)[]): Promise<void> {
    for (const title of titles) await this.getButton(title).click()
  }

  async selectOptions(...titles: (string | RegExp)[]): Promise<void> {
    for (const title of titles) await this.getControl("radio", title).click()
  }

  async launchApp(scenario = "everyday"): Promise<void> {
    await this.page.goto(`/?scenario=${scenario}&textScale=${this.textScale}`)
  }

  async openHome(scenario = "everyday"): Promise<void> {
    await this.launchApp(scenario)
    await this.tapButtons("Connect health data")
    await expect(this.getButton("New export")).toBeVisible()
  }

  async pickDate(field: string, year: number, month: string, day: number): Promise<void> {
    await this.tapButtons(field, /choose year and month$/)
    await this.selectOptions(String(year), month, `${month} ${day}`)
    await expect(this.page.getByRole("dialog")).toBeHidden()
  }

  async selectFormats(formats: readonly string[]): Promise<void> {
    for (const format of FORMATS)
      await this.getControl("checkbox", format).setChecked(formats.includes(format))
  }

  /** Goes from Home through Scope and Format, and taps Export. */
  async startExport(range: string, formats: readonly string[]): Promise<void> {
    await this.tapButtons("New export")
    await this.selectOptions(range)
    await this.tapButtons("Continue")
    await this.selectFormats(formats)
    await this.tapButtons("Export")
  }

  async waitForResult(): Promise<void> {
    await expect(this.getButton(/^Share heart-/).first()).toBeVisible({ timeout: 180_000 })
  }

  async downloadFile(
    buttonTitle: string | RegExp = "Share",
  ): Promise<{ name: string; bytes: Buffer }> {
    await this.waitForResult()
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tapButtons(buttonTitle),
    ])
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) }
  }

  async swipeLeft(locator: Locator, fraction = 0.8): Promise<void> {
    const box = await locator.boundingBox()
    if (!box) throw new Error("The locator to swipe has no bounding box")
    const startX = box.x + box.width - 10
    await this.page.mouse.move(startX, box.y + 20)
    await this.page.mouse.down()
    await this.page.mouse.move(startX - box.width * fraction, box.y + 20, { steps: 20 })
    await this.page.mouse.up()
  }

  /** Lists every file in the app's document directory. */
  listStoredFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const names: string[] = []
      const directories = [await navigator.storage.getDirectory()]
      for (const directory of directories) {
        for await (const handle of directory.values()) {
          if (handle.kind === "file") names.push(handle.name)
          else directories.push(handle)
        }
      }
      return names
    })
  }
}
