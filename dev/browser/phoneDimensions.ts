import { Dimensions } from "react-native"

export const PHONE_WIDTH = 390
/** From this window width, the app is shown in a phone-sized frame beside the dev panel. */
export const FRAMED_MIN_WIDTH = 720

/** Stands in for the phone's screen width and text size, which react-native-web cannot know. */
export function applyPhoneDimensions(fontScale: number): void {
  function updateDimensions(): void {
    const dimensions = Dimensions.get("window")
    dimensions.fontScale = fontScale
    if (dimensions.width >= FRAMED_MIN_WIDTH) dimensions.width = PHONE_WIDTH
  }
  updateDimensions()
  Dimensions.addEventListener("change", updateDimensions)

  const style = document.createElement("style")
  style.textContent = `[dir="auto"] { zoom: ${fontScale} }`
  document.head.append(style)
}
