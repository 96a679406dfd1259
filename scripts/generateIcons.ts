import { chromium } from "playwright-core"

import { LOGO_CELL_RADIUS, LOGO_CELL_SIZE, LOGO_CELLS, LOGO_SIZE } from "@/constants/logo"
import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme"

import { findChromium } from "../dev/node/chromium"

interface IconVariant {
  colors: { text: string; tint: string }
  background?: string
  /** The mark's width as a fraction of the image's. */
  scale: number
}

const IMAGE_SIZE = 1024

const VARIANTS: Record<string, IconVariant> = {
  "icon-light": { colors: LIGHT_COLORS, background: LIGHT_COLORS.page, scale: 0.66 },
  "icon-dark": { colors: DARK_COLORS, background: DARK_COLORS.page, scale: 0.66 },
  "icon-tinted": {
    colors: { text: "#FFFFFF", tint: "#8C8C8C" },
    background: "#000000",
    scale: 0.66,
  },
  // Android masks adaptive icons and splash images to a central circle.
  "icon-adaptive": { colors: LIGHT_COLORS, scale: 0.44 },
  "splash-light": { colors: LIGHT_COLORS, scale: 0.5 },
  "splash-dark": { colors: DARK_COLORS, scale: 0.5 },
}

function renderIcon({ colors, background = "transparent", scale }: IconVariant): string {
  const size = LOGO_SIZE / scale
  const origin = (LOGO_SIZE - size) / 2
  const cells = LOGO_CELLS.map(
    ({ x, y, isTinted }) =>
      `<rect x="${x}" y="${y}" width="${LOGO_CELL_SIZE}" height="${LOGO_CELL_SIZE}" rx="${LOGO_CELL_RADIUS}" fill="${isTinted ? colors.tint : colors.text}"/>`,
  )
  return `<body style="margin:0;background:${background}"><svg style="display:block" viewBox="${origin} ${origin} ${size} ${size}">${cells.join("")}</svg>`
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } })
  for (const [name, variant] of Object.entries(VARIANTS)) {
    await page.setContent(renderIcon(variant))
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !variant.background })
  }
  await browser.close()
}

void generateIcons()
