/** Names that both screens and files show. */

export const FORMAT_LABELS = {
  csv: "CSV",
  xlsx: "XLSX",
  json: "JSON",
  md: "Markdown",
  sqlite: "SQLite",
  pdf: "PDF",
} as const

export const REPORT_LABELS = {
  doctorVisit: "Doctor Visit",
  annual: "Annual Heart",
  timeline: "Timeline",
  ecg: "ECG Recordings",
  bloodPressure: "Blood Pressure Log",
} as const

export const AI_DEPTH_LABELS = { summary: "Summary", complete: "Complete" } as const
