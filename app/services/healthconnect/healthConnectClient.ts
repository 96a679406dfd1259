import type * as HealthConnect from "react-native-health-connect"

import { HealthError } from "@/services/health/healthError"
import { getErrorMessage } from "@/utils/errors"
import type { TimeRange } from "@/utils/ranges"

type RecordType = HealthConnect.RecordType

export type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | "getSdkStatus"
  | "initialize"
  | "requestPermission"
  | "getGrantedPermissions"
  | "readRecords"
  | "aggregateRecord"
>

export type StoredRecord = HealthConnect.RecordResult<RecordType>

/** Resolves to the next records, or to null after the last. */
export type RecordReader = (recordCount: number) => Promise<StoredRecord[] | null>

/** The library's calls, initialized on first use and with their errors classified. */
export interface HealthConnectClient {
  requestPermissions(recordTypes: readonly RecordType[]): Promise<void>
  listGrantedTypes(): Promise<string[]>
  createRecordReader(
    recordType: RecordType,
    range: TimeRange,
    ascendingOrder: boolean,
  ): RecordReader
  countHeartRates(range: TimeRange): Promise<number>
}

export const SDK_STATUS = { needsUpdate: 2, available: 3 }
const MAX_RECORD_COUNT = 5000

function toTimeRangeFilter({
  start,
  end,
}: TimeRange): HealthConnect.ReadRecordsOptions["timeRangeFilter"] {
  return {
    operator: "between",
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  }
}

function isPermissionError(error: unknown): boolean {
  return (
    typeof error === "object" &&
    error !== null &&
    "code" in error &&
    error.code === "PERMISSION_ERROR"
  )
}

export function createHealthConnectClient(library: HealthConnectLibrary): HealthConnectClient {
  let isInitialized = false

  async function ensureInitialized(): Promise<void> {
    isInitialized ||= await library.initialize()
  }

  async function listGrantedTypes(): Promise<string[]> {
    await ensureInitialized()
    const permissions = await library.getGrantedPermissions()
    return permissions
      .filter(({ accessType }) => accessType === "read")
      .map(({ recordType }) => recordType)
  }

  async function runQuery<T>(recordType: RecordType, query: () => Promise<T>): Promise<T> {
    await ensureInitialized()
    try {
      return await query()
    } catch (error) {
      const message = getErrorMessage(error)
      if (/quota/i.test(message)) throw new HealthError("quota", message)
      if (!isPermissionError(error)) throw error
      // A read from the background has the same error code as a denied one.
      const isGranted = (await listGrantedTypes()).includes(recordType)
      throw new HealthError(isGranted ? "suspended" : "refused", message)
    }
  }

  return {
    listGrantedTypes,

    async requestPermissions(recordTypes) {
      await ensureInitialized()
      await library.requestPermission([
        ...recordTypes.map((recordType) => ({ accessType: "read" as const, recordType })),
        { accessType: "read", recordType: "ReadHealthDataHistory" },
      ])
    },

    createRecordReader(recordType, range, ascendingOrder) {
      let pageToken: string | undefined
      // Health Connect rejects an empty range.
      let isFinished = range.start >= range.end
      return async (recordCount) => {
        if (isFinished) return null
        const pageSize = Math.min(recordCount, MAX_RECORD_COUNT)
        const options = {
          timeRangeFilter: toTimeRangeFilter(range),
          ascendingOrder,
          pageSize,
          pageToken,
        }
        const page = await runQuery(recordType, () => library.readRecords(recordType, options))
        pageToken = page.pageToken
        // The last token is null or an empty string, and sending the latter back restarts the read.
        isFinished = !pageToken
        return page.records
      }
    },

    async countHeartRates(range) {
      if (range.start >= range.end) return 0
      const request = {
        recordType: "HeartRate",
        timeRangeFilter: toTimeRangeFilter(range),
      } as const
      const result = await runQuery("HeartRate", () => library.aggregateRecord(request))
      return result.MEASUREMENTS_COUNT
    },
  }
}
