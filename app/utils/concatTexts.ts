/**
 * Joins one slice of rows. On Hermes, `concat` copies ASCII text many times faster than `join`.
 * The rows become call arguments, so there must be no more than a few thousand.
 */
export function concatTexts(texts: readonly string[]): string {
  return "".concat(...texts)
}
