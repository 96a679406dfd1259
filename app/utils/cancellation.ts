const CANCELLED_MESSAGE = "The operation was cancelled through its AbortSignal"

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error(CANCELLED_MESSAGE)
}

/**
 * Settles as `promise` does, or rejects as soon as `signal` aborts. For work without side effects.
 */
export function raceWithAbort<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error(CANCELLED_MESSAGE))
    if (signal.aborted) handleAbort()
    signal.addEventListener("abort", handleAbort)
    promise.then(resolve, reject).then(() => signal.removeEventListener("abort", handleAbort))
  })
}
