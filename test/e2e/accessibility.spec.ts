import { AxeBuilder } from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"

import { findJudgementWords } from "../support/judgementWords"

import { test } from "./support/fixtures"
import { SCREEN_TOURS } from "./support/screenTours"

const VARIANTS = [
  { colorScheme: "light", width: 390, textScale: 1 },
  { colorScheme: "dark", width: 320, textScale: 1 },
  { colorScheme: "light", width: 320, textScale: 2 },
] as const

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The preview's frame blocks scripts, so axe cannot enter it.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

function listSmallControls(page: Page): Promise<(string | null)[]> {
  const controls = page
    .locator("[role=button], [role=checkbox], [role=radio], [role=switch]")
    .filter({ visible: true })
  return controls.evaluateAll((elements) =>
    elements
      .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
      .map((element) => element.ariaLabel),
  )
}

/** Lists words that leave the screen or are broken across lines. File names may break anywhere. */
function listMisfittingWords(page: Page): Promise<string[]> {
  return page
    .locator("[dir=auto]")
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        const node = element.firstChild
        if (!(node instanceof Text) || node.data.startsWith("heart-")) return []
        return [...node.data.matchAll(/[\p{L}\d]+/gu)].flatMap((match) => {
          const range = new Range()
          range.setStart(node, match.index)
          range.setEnd(node, match.index + match[0].length)
          const isMisfitting =
            range.getClientRects().length > 1 || range.getBoundingClientRect().right > innerWidth
          return isMisfitting ? match[0] : []
        })
      }),
    )
}

for (const { colorScheme, width, textScale } of VARIANTS) {
  test.describe(`${colorScheme}, ${width} wide, text ×${textScale}`, () => {
    test.use({
      colorScheme,
      textScale,
      viewport: { width, height: 700 },
      contextOptions: { reducedMotion: "reduce" },
    })

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`every state of ${tourName} is accessible`, ({ app, page }) =>
        runTour(app, async (stateName) => {
          const problems = {
            violations: await listSeriousViolations(page),
            smallControls: await listSmallControls(page),
            misfittingWords: await listMisfittingWords(page),
            judgementWords: findJudgementWords(await page.locator("body").innerText()),
          }
          expect
            .soft(
              Object.entries(problems).filter(([, found]) => found.length > 0),
              stateName,
            )
            .toEqual([])
        }))
    }
  })
}
