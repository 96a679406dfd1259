/**
 * - refused: the store denies access to one metric.
 * - suspended: the phone is locked or the app is in the background.
 * - quota: the store's rate limit was reached.
 */
export type HealthErrorCode = "refused" | "suspended" | "quota"

export class HealthError extends Error {
  readonly code: HealthErrorCode

  constructor(code: HealthErrorCode, message: string) {
    super(message)
    this.name = "HealthError"
    this.code = code
  }
}

/** Resolves to `fallback` if the store refuses `query`. Every other error propagates. */
export async function catchRefusal<T, F>(query: Promise<T>, fallback: F): Promise<T | F> {
  try {
    return await query
  } catch (error) {
    if (error instanceof HealthError && error.code === "refused") return fallback
    throw error
  }
}
