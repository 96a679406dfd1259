import { ImpactFeedbackStyle, impactAsync } from "expo-haptics"

/** Haptics are optional feedback, so a device without them is not an error. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
}
