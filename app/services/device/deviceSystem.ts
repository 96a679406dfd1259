import { setStringAsync } from "expo-clipboard"
import { randomUUID } from "expo-crypto"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { shareAsync } from "expo-sharing"
import { AppState } from "react-native"

import { resolveFile } from "./deviceFileSystem"

export function shareFile(path: string, mimeType: string): Promise<void> {
  return shareAsync(resolveFile(path).uri, { mimeType })
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
}

/** A wake lock error is ignored: without the lock, a job only pauses while the phone is locked. */
export function acquireWakeLock(): () => void {
  const tag = randomUUID()
  const activation = activateKeepAwakeAsync(tag).catch(() => {})
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => {})
  }
}

export function waitForForeground(): Promise<void> {
  if (AppState.currentState === "active") return Promise.resolve()
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return
      subscription.remove()
      resolve()
    })
  })
}
