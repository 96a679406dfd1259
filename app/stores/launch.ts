import type { Stores } from "./stores"

export type InitialRoute = "Welcome" | "Home"

/**
 * Restores the stored state, cleans up after the last launch, and picks the first screen. Never
 * rejects.
 */
export async function prepareLaunch({ history, overview, toast }: Stores): Promise<InitialRoute> {
  await history.getState().loadHistory()
  await toast
    .getState()
    .reportFailure(
      "Unfinished files couldn't be removed.",
      history.getState().deleteTemporaryFiles(),
    )

  const { hasSeenWelcome } = history.getState().settings
  const { checkAvailability, checkHasData } = overview.getState()
  try {
    return (await checkAvailability()) && hasSeenWelcome && (await checkHasData())
      ? "Home"
      : "Welcome"
  } catch {
    // A read error does not mean "no data". Either screen queries again and shows the error.
    return hasSeenWelcome ? "Home" : "Welcome"
  }
}
