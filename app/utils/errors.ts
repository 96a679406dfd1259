/** Returns the message of a thrown value. Native modules can reject with plain objects. */
export function getErrorMessage(error: unknown): string {
  const hasMessage = typeof error === "object" && error !== null && "message" in error
  return String(hasMessage ? error.message : error)
}
