import type { ReactElement } from "react"

import { Notice } from "@/components/Notice"
import { ReadErrorNotice } from "@/components/ReadErrorNotice"
import { NO_DATA_OR_ACCESS } from "@/constants/notices"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { useServices } from "@/context/ServicesContext"
import { AI_SIZE_LIMIT_BYTES, exceedsAiSizeLimit } from "@/services/export/estimates"
import { useDraft, useScope, useToast } from "@/stores/stores"

import { useOpenHealthSettings } from "../hooks/useOpenHealthSettings"

export function ScopeNotices(): ReactElement {
  const { storeName } = useServices().health
  const format = useDisplayFormat()
  const openHealthSettings = useOpenHealthSettings()
  const output = useDraft((state) => state.output)
  const hasMetrics = useDraft((state) => state.metricKeys.length > 0)
  const updateDraft = useDraft((state) => state.updateDraft)
  const measureDraft = useDraft((state) => state.measureDraft)
  const extendHistory = useDraft((state) => state.extendHistory)
  const readError = useScope((state) => state.readError)
  const historyLimit = useScope((state) => state.historyLimit)
  const hasSamples = useScope((state) => state.hasSamples)
  const scopeSize = useScope((state) => state.scopeSize)
  const reportFailure = useToast((state) => state.reportFailure)

  return (
    <>
      {readError ? <ReadErrorNotice errorMessage={readError} onRetry={measureDraft} /> : null}
      {historyLimit !== null && (
        <Notice
          message={`${storeName} may be withholding data from before ${format.formatInstant(historyLimit, "date")}. If you continue without allowing it, the export starts on that date.`}
          action={{
            title: "Allow older data",
            onPress: () => reportFailure("Access couldn't be requested.", extendHistory()),
          }}
        />
      )}
      {hasMetrics && hasSamples === false && (
        <Notice
          message={`${NO_DATA_OR_ACCESS}. Try other dates, or check access in the health settings.`}
          action={{ title: "Open settings", onPress: openHealthSettings }}
        />
      )}
      {scopeSize && exceedsAiSizeLimit(output, scopeSize) && (
        <Notice
          message={`This dataset is over ${format.formatBytes(AI_SIZE_LIMIT_BYTES)}, which is more than most assistants accept. Summary covers the same dates in far less space.`}
          action={{
            title: "Use Summary",
            onPress: () => updateDraft({ output: { kind: "ai", aiDepth: "summary" } }),
          }}
        />
      )}
    </>
  )
}
