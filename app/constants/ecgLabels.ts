/** One label for each classification value that the platform can give a recording. */
export const ECG_LABELS = {
  sinusRhythm: "Sinus rhythm",
  atrialFibrillation: "Atrial fibrillation",
  inconclusiveOther: "Inconclusive",
  inconclusiveHighHeartRate: "Inconclusive (heart rate over device limit)",
  inconclusiveLowHeartRate: "Inconclusive (heart rate under device limit)",
  inconclusivePoorReading: "Inconclusive (poor recording)",
  notSet: "Not classified",
} as const

export type EcgClassification = keyof typeof ECG_LABELS

export const ECG_CLASSIFICATIONS = Object.keys(ECG_LABELS) as readonly EcgClassification[]
