import type {
  ReadRecordsOptions,
  ReadRecordsResult,
  RecordResult,
  RecordType,
} from "react-native-health-connect"

import type { HealthConnectLibrary } from "@/services/healthconnect/healthConnectClient"
import type { HistoryDependencies } from "@/services/healthconnect/historyLimit"
import { DAY_MS } from "@/utils/calendar"

import { createMemoryStorage } from "./memoryStorage"

interface StoredRecord {
  recordType: RecordType
  start: number
  record: RecordResult<RecordType>
}

function createLibraryError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code })
}

function parseFilter(filter: ReadRecordsOptions["timeRangeFilter"]): (instant: number) => boolean {
  const start = "startTime" in filter ? Date.parse(filter.startTime) : -Infinity
  const end = "endTime" in filter ? Date.parse(filter.endTime) : Infinity
  if (start >= end)
    throw createLibraryError("ARGUMENT_VALIDATION_ERROR", "end time needs be after start time")
  return (instant) => instant >= start && instant < end
}

/** Models the documented behaviour of Health Connect and its library. */
export class HealthConnectModel {
  now = Date.UTC(2025, 5, 1)
  readonly installTime = this.now
  sdkStatus = 3
  isInBackground = false
  /** How many of the next reads exceed the quota. */
  quotaErrorCount = 0
  deniedTypes: RecordType[] = []
  grantsHistory = true
  /** False before Android 14, where the system cannot report the history permission. */
  reportsHistoryPermission = true
  lastPageToken: "" | undefined = ""
  grantedTypes: RecordType[] = []
  private isInitialized = false
  private readonly records: StoredRecord[] = []

  addRecord<T extends RecordType>(recordType: T, fields: RecordResult<T>): void {
    const { time, startTime } = fields as { time?: string; startTime?: string }
    const record = {
      metadata: { id: `id-${this.records.length}`, dataOrigin: "com.example.watch" },
      ...fields,
    }
    this.records.push({ recordType, record, start: Date.parse(time ?? startTime ?? "") })
  }

  private assertInitialized(): void {
    if (!this.isInitialized)
      throw createLibraryError("CLIENT_NOT_INITIALIZED", "Health Connect client is not initialized")
  }

  private selectRecords(recordType: RecordType): StoredRecord[] {
    this.assertInitialized()
    if (this.quotaErrorCount-- > 0)
      throw createLibraryError("SERVICE_UNAVAILABLE", "API call quota exceeded")
    if (this.isInBackground || !this.grantedTypes.includes(recordType)) {
      throw createLibraryError("PERMISSION_ERROR", "The caller may not read this record type")
    }
    const earliestStart = this.grantsHistory ? -Infinity : this.installTime - 30 * DAY_MS
    return this.records.filter(
      (stored) => stored.recordType === recordType && stored.start >= earliestStart,
    )
  }

  readonly historyDependencies: HistoryDependencies = {
    storage: createMemoryStorage(),
    getCurrentTime: () => this.now,
    getInstallTime: async () => this.installTime,
    hasHistoryPermission: async () => this.grantsHistory && this.reportsHistoryPermission,
  }

  readonly library: HealthConnectLibrary = {
    getSdkStatus: async () => this.sdkStatus,
    initialize: async () => (this.isInitialized = true),

    requestPermission: async (permissions) => {
      this.assertInitialized()
      const requestedTypes = permissions
        .map(({ recordType }) => recordType)
        .filter((type) => type !== "ReadHealthDataHistory")
      this.grantedTypes = (requestedTypes as RecordType[]).filter(
        (type) => !this.deniedTypes.includes(type),
      )
      return this.library.getGrantedPermissions()
    },

    getGrantedPermissions: async () => {
      this.assertInitialized()
      return this.grantedTypes.map((recordType) => ({ accessType: "read", recordType }))
    },

    readRecords: async <T extends RecordType>(
      recordType: T,
      options: ReadRecordsOptions,
    ): Promise<ReadRecordsResult<T>> => {
      const { pageSize = 1000, ascendingOrder = true } = options
      if (!Number.isInteger(pageSize) || pageSize < 1 || pageSize > 5000) {
        throw createLibraryError(
          "ARGUMENT_VALIDATION_ERROR",
          `pageSize ${pageSize} is outside 1 to 5000`,
        )
      }
      const isInRange = parseFilter(options.timeRangeFilter)
      const matches = this.selectRecords(recordType)
        .filter(({ start }) => isInRange(start))
        .sort((left, right) =>
          ascendingOrder ? left.start - right.start : right.start - left.start,
        )
      // An empty token starts the read again.
      const offset = Number(options.pageToken ?? 0)
      return {
        records: matches
          .slice(offset, offset + pageSize)
          .map(({ record }) => record as RecordResult<T>),
        pageToken:
          offset + pageSize < matches.length ? String(offset + pageSize) : this.lastPageToken,
      }
    },

    aggregateRecord: (async ({ recordType, timeRangeFilter }) => {
      if (recordType !== "HeartRate")
        throw createLibraryError("AGGREGATION_NOT_SUPPORTED", recordType)
      const isInRange = parseFilter(timeRangeFilter)
      const samples = this.selectRecords(recordType).flatMap(
        ({ record }) => (record as RecordResult<"HeartRate">).samples,
      )
      return {
        MEASUREMENTS_COUNT: samples.filter(({ time }) => isInRange(Date.parse(time))).length,
      } as unknown
    }) as HealthConnectLibrary["aggregateRecord"],
  }
}
