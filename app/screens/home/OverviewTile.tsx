import type { ComponentProps, ReactElement } from "react"

import { MetricTile } from "@/components/home/MetricTile"
import { buildTileContent } from "@/components/home/tileContent"
import { getMetric, type MetricKey } from "@/constants/metrics"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { useServices } from "@/context/ServicesContext"
import { useOverview } from "@/stores/stores"

import { useExportFlow } from "../hooks/useExportFlow"
import { useOpenHealthSettings } from "../hooks/useOpenHealthSettings"

export function OverviewTile({ metricKey }: { metricKey: MetricKey }): ReactElement {
  const { health } = useServices()
  const format = useDisplayFormat()
  const flow = useExportFlow()
  const openHealthSettings = useOpenHealthSettings()
  const overview = useOverview((state) => state.metrics[metricKey]) ?? {}

  function exportMetric(): void {
    flow.openScope({ metricKeys: [metricKey] })
    if (overview.yearCount === 0) void flow.selectAllTime()
  }

  function selectAction(): ComponentProps<typeof MetricTile>["action"] {
    if (overview.latest === undefined) return null
    if (overview.latest === null) return { hint: "Opens the settings", onPress: openHealthSettings }
    return { hint: "Starts an export of this metric", onPress: exportMetric }
  }

  return (
    <MetricTile
      icon={metricKey}
      name={getMetric(metricKey).displayName}
      content={buildTileContent(
        health.describeMetric(metricKey),
        overview,
        health.storeName,
        format,
      )}
      action={selectAction()}
    />
  )
}
