export const APP_NAME = "Heartsheet"

export const NOT_MEDICAL_ADVICE = "Not medical advice"

export const MEDICAL_NOTICE =
  "Heartsheet copies readings as they were recorded. It does not diagnose, score or interpret them. Take questions about your health to a clinician."

export const NO_DATA_OR_ACCESS = "No data or access not allowed"
