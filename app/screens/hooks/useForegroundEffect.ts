import { useEffect } from "react"
import { AppState } from "react-native"

/** Calls `callback` each time the user returns to the app. */
export function useForegroundEffect(callback: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") callback()
    })
    return () => subscription.remove()
  }, [callback])
}
