import { test } from "../test/e2e/support/fixtures"
import { SCREEN_TOURS } from "../test/e2e/support/screenTours"

// Saves every screen and state to test-results/screens, and the README's pictures to docs/images.

const VARIANTS = [
  { colorScheme: "light", width: 390, height: 844, textScale: 1 },
  { colorScheme: "dark", width: 390, height: 844, textScale: 1 },
  { colorScheme: "light", width: 320, height: 640, textScale: 1 },
  { colorScheme: "dark", width: 320, height: 640, textScale: 1 },
  { colorScheme: "light", width: 320, height: 640, textScale: 2 },
] as const

const HIDE_DEV_OVERLAY = ".__expo_fast_refresh { display: none !important }"

const README_PICTURES = [
  "light-390-1/home",
  "dark-390-1/scope-custom",
  "dark-390-1/result",
  "light-390-1/format",
]

for (const { colorScheme, width, height, textScale } of VARIANTS) {
  const variantName = `${colorScheme}-${width}-${textScale}`
  test.describe(variantName, () => {
    test.use({ colorScheme, textScale, viewport: { width, height }, deviceScaleFactor: 1.5 })
    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(tourName, ({ app, page }) =>
        runTour(app, async (stateName) => {
          const pictureName = `${variantName}/${stateName}`
          await page.screenshot({
            path: `test-results/screens/${pictureName}.png`,
            style: HIDE_DEV_OVERLAY,
          })
          if (README_PICTURES.includes(pictureName))
            await page.screenshot({ path: `docs/images/${stateName}.png`, style: HIDE_DEV_OVERLAY })
        }),
      )
    }
  })
}

test("report page", async ({ app, page }) => {
  await page.setViewportSize({ width: 716, height: 1300 })
  await app.openHome()
  await app.tapButtons("Reports", "Doctor Visit", "Continue", "Create report")
  await app.getPreview().getByText("Summary vitals").waitFor()
  await page.getByTitle("Preview of page 1").screenshot({ path: "docs/images/doctor-visit.png" })
})
