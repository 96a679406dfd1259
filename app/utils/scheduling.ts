/** Long work awaits this between small units of work, so that touches and frames are handled. */
export type YieldIfDue = () => Promise<void>

/**
 * A timer can cost a whole frame on a phone, so work yields on a time budget, not on every call.
 */
const TIME_BUDGET_MS = 12

export function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs))
}

export function createYieldIfDue(): YieldIfDue {
  let resumedAt = Date.now()
  return async () => {
    // The absolute value keeps the budget in force when the clock is set back.
    if (Math.abs(Date.now() - resumedAt) < TIME_BUDGET_MS) return
    await waitForTimeout(0)
    resumedAt = Date.now()
  }
}
