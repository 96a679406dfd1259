export interface Colors {
  page: string
  card: string
  raised: string
  text: string
  secondary: string
  accent: string
  onAccent: string
  outline: string
  divider: string
  /** The one colour of all data, whatever the metric or value. Not for text. */
  tint: string
  /** For app errors and Delete only. */
  error: string
  scrim: string
}

export const LIGHT_COLORS: Colors = {
  page: "#FFFFFF",
  card: "#F2F2F7",
  raised: "#EBEBF0",
  text: "#1D1D1F",
  secondary: "#5E5E63",
  accent: "#1D1D1F",
  onAccent: "#FFFFFF",
  outline: "#E0E0E0",
  divider: "rgba(0, 0, 0, 0.08)",
  tint: "#5B7BB5",
  error: "#C03403",
  scrim: "rgba(0, 0, 0, 0.55)",
}

export const DARK_COLORS: Colors = {
  page: "#121212",
  card: "#181818",
  raised: "#1F1F1F",
  text: "#FFFFFF",
  secondary: "#B3B3B3",
  accent: "#FFFFFF",
  onAccent: "#000000",
  outline: "#4D4D4D",
  divider: "rgba(255, 255, 255, 0.08)",
  tint: "#6B85A8",
  error: "#F3727F",
  scrim: "rgba(0, 0, 0, 0.55)",
}

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
export const RADIUS = { tile: 10, card: 14, sheet: 20, pill: 999 }
export const GUTTER = 20
export const CARD_PADDING = 14
export const MIN_TOUCH_SIZE = 44
export const ICON_SIZE = 18

export const TEXT_VARIANTS = {
  hero: { fontFamily: "Inter_200ExtraLight", fontSize: 56, lineHeight: 64, letterSpacing: -2 },
  number: { fontFamily: "Inter_300Light", fontSize: 30, lineHeight: 36, letterSpacing: -1.5 },
  display: { fontFamily: "Inter_300Light", fontSize: 26, lineHeight: 32, letterSpacing: -0.8 },
  title: { fontFamily: "Inter_600SemiBold", fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: "Inter_600SemiBold", fontSize: 15, lineHeight: 20 },
  prose: { fontFamily: "Inter_400Regular", fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: "Inter_400Regular", fontSize: 12, lineHeight: 17 },
  smallLabel: { fontFamily: "Inter_600SemiBold", fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: "Inter_700Bold",
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
  segment: {
    fontFamily: "Inter_700Bold",
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
} as const

export type TextVariant = keyof typeof TEXT_VARIANTS
