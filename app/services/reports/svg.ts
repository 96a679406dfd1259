import { escapeMarkup } from "@/utils/markup"

// All lengths are in millimetres.

export const GRAYSCALE = {
  black: "#000",
  dark: "#555",
  medium: "#999",
  light: "#d0d0d0",
  white: "#fff",
}

export const FONT_SIZE = { title: 7, heading: 4, body: 3.2, small: 2.6 }

export interface Box {
  x: number
  y: number
  width: number
  height: number
}

export interface Point {
  x: number
  y: number
}

export interface TextStyle {
  size?: number
  color?: string
  isBold?: boolean
  anchor?: "start" | "middle" | "end"
}

export interface StrokeStyle {
  color: string
  width: number
  isDashed?: boolean
}

export const HAIRLINE: StrokeStyle = { color: GRAYSCALE.light, width: 0.15 }
export const RULE: StrokeStyle = { color: GRAYSCALE.black, width: 0.25 }

function roundLength(length: number): number {
  return Math.round(length * 100) / 100
}

export function drawText(x: number, y: number, text: string, style: TextStyle = {}): string {
  const { size = FONT_SIZE.body, color = GRAYSCALE.black, isBold = false, anchor = "start" } = style
  const printableText = escapeMarkup(text.replace(/[\0-\x1f\x7f-\x9f\ufffe\uffff]/g, " "))
  return `<text x="${roundLength(x)}" y="${roundLength(y)}" font-size="${size}" fill="${color}" font-weight="${isBold ? 700 : 400}" text-anchor="${anchor}">${printableText}</text>`
}

export function drawPath(pathData: string, { color, width, isDashed }: StrokeStyle): string {
  const dashAttribute = isDashed ? ' stroke-dasharray="1.2 0.8"' : ""
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"${dashAttribute}/>`
}

export function drawPolyline(points: readonly Point[], stroke: StrokeStyle): string {
  const coordinates = points.map(({ x, y }) => `${roundLength(x)} ${roundLength(y)}`)
  return drawPath(`M${coordinates.join("L")}`, stroke)
}

export function drawHorizontalLine(
  x: number,
  y: number,
  length: number,
  stroke: StrokeStyle,
): string {
  return drawPath(`M${roundLength(x)} ${roundLength(y)}h${roundLength(length)}`, stroke)
}

export function drawVerticalLine(
  x: number,
  y: number,
  length: number,
  stroke: StrokeStyle,
): string {
  return drawPath(`M${roundLength(x)} ${roundLength(y)}v${roundLength(length)}`, stroke)
}

export function drawDot({ x, y }: Point, radius: number, color: string, isHollow: boolean): string {
  return `<circle cx="${roundLength(x)}" cy="${roundLength(y)}" r="${radius}" fill="${isHollow ? GRAYSCALE.white : color}" stroke="${color}" stroke-width="0.25"/>`
}

export function translateDown(y: number, content: string): string {
  return `<g transform="translate(0 ${roundLength(y)})">${content}</g>`
}
