import { useRef, useState } from "react"

/** Returns whether `action` is running, and a function that starts it unless it is. */
export function usePendingAction(action: () => Promise<unknown>): [boolean, () => Promise<void>] {
  const [isPending, setIsPending] = useState(false)
  // State changes only on the next render, which is too late for a double tap.
  const isRunning = useRef(false)

  async function runAction(): Promise<void> {
    if (isRunning.current) return
    isRunning.current = true
    setIsPending(true)
    await action().finally(() => {
      isRunning.current = false
      setIsPending(false)
    })
  }

  return [isPending, runAction]
}
