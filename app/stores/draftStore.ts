import { createStore, type StoreApi } from "zustand"

import { METRIC_KEYS } from "@/constants/metrics"
import { DEFAULT_REPORT_OPTIONS, type JobRequest, type ReportOptions } from "@/services/export/job"
import type { JobPorts } from "@/services/export/ports"
import { findEarliestStart } from "@/services/health/paging"
import type { EpochDay } from "@/utils/calendar"
import {
  getEarliestStartDay,
  limitRangeStart,
  type RangeSelection,
  resolveRange,
  selectDays,
  type TimeRange,
} from "@/utils/ranges"
import { getLocalDay } from "@/utils/timeZone"

import { createDefaultDraft, type Draft, getRememberedSettings } from "./draftDefaults"
import type { HistoryState } from "./historyStore"
import type { ScopeState } from "./scopeStore"

/** The export that the user is putting together. */
export interface DraftState extends Draft {
  reportOptions: ReportOptions
  isAllTime: boolean
  isFindingDates: boolean
  getToday(): EpochDay
  /** Starts from `choices`, and from defaults or the last choices for the rest. */
  beginDraft(choices: Partial<Draft>): void
  updateDraft(change: Partial<Draft>): void
  updateReportOptions(change: Partial<ReportOptions>): void
  /**
   * Selects the dates from the first sample to today. Resolves to whether the draft now covers the
   * whole history.
   */
  selectAllTime(): Promise<boolean>
  measureDraft(): Promise<void>
  /** Asks for access to older data, then applies the answer to the chosen dates. */
  extendHistory(): Promise<void>
  rememberChoices(): void
  buildRequest(): JobRequest
}

export function createDraftStore(
  { health, environment }: JobPorts,
  history: StoreApi<HistoryState>,
  scope: StoreApi<ScopeState>,
): StoreApi<DraftState> {
  const getDay = (instant: number): EpochDay => getLocalDay(instant, environment.getTimeZone())
  const getToday = (): EpochDay => getDay(environment.getCurrentTime())
  const resolveSelection = (selection: RangeSelection): TimeRange =>
    resolveRange(selection, environment.getCurrentTime(), environment.getTimeZone())

  function createDraft(choices: Partial<Draft>): Draft {
    const { settings } = history.getState()
    const output = choices.output ?? {
      kind: "data",
      formats: settings.lastFormats,
      includeStats: true,
    }
    const draft = { ...createDefaultDraft(output, settings, getToday()), ...choices }
    // A backup keeps the metrics that the store lacks, so that its manifest can name them.
    if (output.kind === "backup") return draft
    return { ...draft, metricKeys: draft.metricKeys.filter((key) => health.describeMetric(key)) }
  }

  async function findAllTimeDates(): Promise<{
    rangeSelection: RangeSelection
    isLimited: boolean
  }> {
    const today = getToday()
    const widestRange = resolveSelection(selectDays(getEarliestStartDay(today), today))
    const historyLimit = await health.getHistoryLimit()
    const isLimited = historyLimit !== null && historyLimit > widestRange.start
    // Under a limit, the dates reach just past it, which makes Scope say so. Otherwise every metric
    // is probed, so that the dates stay right if the user adds one.
    const start = isLimited
      ? historyLimit - 1
      : await findEarliestStart(health, METRIC_KEYS, widestRange)
    return { rangeSelection: selectDays(start === null ? today : getDay(start), today), isLimited }
  }

  return createStore<DraftState>((set, get) => ({
    ...createDraft({}),
    reportOptions: DEFAULT_REPORT_OPTIONS,
    isAllTime: false,
    isFindingDates: false,
    getToday,

    beginDraft(choices) {
      set({ reportOptions: DEFAULT_REPORT_OPTIONS })
      get().updateDraft(createDraft(choices))
    },

    updateDraft(change) {
      set({ ...change, isAllTime: get().isAllTime && !change.rangeSelection })
      if (!change.rangeSelection && !change.metricKeys) return
      get().updateReportOptions({ ecgUuids: null })
      void get().measureDraft()
    },

    updateReportOptions: (change) => set({ reportOptions: { ...get().reportOptions, ...change } }),

    async selectAllTime() {
      const previousSelection = get().rangeSelection
      set({ isFindingDates: true })
      const { rangeSelection, isLimited } = await findAllTimeDates().finally(() =>
        set({ isFindingDates: false }),
      )
      if (get().rangeSelection === previousSelection) {
        get().updateDraft({ rangeSelection })
        set({ isAllTime: true })
        // A backup starts at once, so a limit from before access was extended must not shorten it.
        if (!isLimited) scope.setState({ historyLimit: null })
      }
      return get().isAllTime && !isLimited
    },

    measureDraft: () => scope.getState().measureScope(get().rangeSelection, get().metricKeys),

    async extendHistory() {
      await scope.getState().requestAccess()
      await (get().isAllTime ? get().selectAllTime() : get().measureDraft())
    },

    rememberChoices: () => history.getState().updateSettings(getRememberedSettings(get())),

    buildRequest() {
      const { output, rangeSelection, metricKeys } = get()
      const range = limitRangeStart(resolveSelection(rangeSelection), scope.getState().historyLimit)
      return { output, rangePreset: rangeSelection.preset, range, metricKeys }
    },
  }))
}
