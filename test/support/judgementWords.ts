const JUDGEMENT_PATTERN =
  /\b((ab)?normal(ly)?|high(er|est)?|low(er|est)?|elevated|(un)?healthy|good|bad|better|best|optimal|ideal|risks?|risky|improv\w*|wors\w*|excellent|dangerous|concerning)\b/gi

export function findJudgementWords(text: string): string[] {
  return text.match(JUDGEMENT_PATTERN) ?? []
}
