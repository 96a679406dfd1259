import { Dimensions } from "react-native"

/** Stands in for the phone's text size setting, which react-native-web always reports as 1. */
export function applyTextScale(fontScale: number): void {
  if (fontScale === 1) return
  const setFontScale = (): void => {
    Dimensions.get("window").fontScale = fontScale
  }
  setFontScale()
  Dimensions.addEventListener("change", setFontScale)

  const style = document.createElement("style")
  style.textContent = `main [dir="auto"] { zoom: ${fontScale} }`
  document.head.append(style)
}
