export const APP_NAME = "Heartsheet"

export const NOT_MEDICAL_ADVICE = "Not medical advice"

export const MEDICAL_NOTICE =
  "Heartsheet copies readings as they were recorded. It does not diagnose, score or interpret them. Take questions about your health to a clinician."

export const NO_DATA_OR_ACCESS = "No data or access not allowed"

export const READ_FAILED = "Health data couldn't be read."

export function describeUnsupported(storeName: string): string {
  return `${storeName} does not hold this metric`
}

export const PRIVACY_STATEMENT = `**Read-only.** Heartsheet reads your heart data to make the files you ask for. It never writes to or changes your health data.

**On this phone.** It never uses the network. There is no account, cloud, analytics, tracking or advertising.

**Only your files.** No health data is kept outside the files you make. They stay out of phone backups, and leave only when you share them.

**Yours to delete.** Deleting an export deletes its files, and removing the app deletes them all. You can withdraw access in the health settings at any time.`
