import { METRIC_KEYS } from "@/constants/metrics"
import { DAY_MS } from "@/utils/calendar"

import type { KeyValueStorage } from "../services"

import type { HealthConnectClient } from "./healthConnectClient"
import { listRecordTypes } from "./recordTypes"

export interface HistoryDependencies {
  storage: KeyValueStorage
  getCurrentTime(): number
  getInstallTime(): Promise<number>
  /** The library never reports this permission, and the system does only from Android 14. */
  hasHistoryPermission(): Promise<boolean>
}

/** Without the history permission, reads reach this far before the first grant. */
const DEFAULT_HISTORY_MS = 30 * DAY_MS
const FIRST_GRANT_KEY = "heartsheet.firstGrantTime"

/**
 * Stores and returns when the app first saw a grant, or null while there is none. That is never
 * before the true time, so the limit that follows from it is safe.
 */
export async function updateFirstGrantTime(
  grantedTypes: readonly string[],
  { storage, getCurrentTime }: HistoryDependencies,
): Promise<number | null> {
  if (grantedTypes.length === 0) {
    // Revoking every permission resets Health Connect's own first-grant time.
    await storage.removeItem(FIRST_GRANT_KEY)
    return null
  }
  const storedTime = Number(await storage.getItem(FIRST_GRANT_KEY))
  if (storedTime > 0) return storedTime
  const now = getCurrentTime()
  await storage.setItem(FIRST_GRANT_KEY, String(now))
  return now
}

export async function findHistoryLimit(
  client: HealthConnectClient,
  dependencies: HistoryDependencies,
): Promise<number | null> {
  const grantedTypes = await client.listGrantedTypes()
  const firstGrantTime = await updateFirstGrantTime(grantedTypes, dependencies)
  if (firstGrantTime === null || (await dependencies.hasHistoryPermission())) return null

  const readableTypes = listRecordTypes(METRIC_KEYS).filter((type) => grantedTypes.includes(type))
  // No grant precedes the installation, so a record this old proves that history is readable.
  const provingRange = {
    start: 0,
    end: (await dependencies.getInstallTime()) - DEFAULT_HISTORY_MS - DAY_MS,
  }
  for (const recordType of readableTypes) {
    const readRecords = client.createRecordReader(recordType, provingRange, true)
    if ((await readRecords(1))?.length) return null
  }
  return firstGrantTime - DEFAULT_HISTORY_MS
}
