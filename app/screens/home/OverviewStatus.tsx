import type { ReactElement } from "react"
import { Platform } from "react-native"

import { EmptyState } from "@/components/EmptyState"
import { ReadErrorNotice } from "@/components/ReadErrorNotice"
import { APP_NAME } from "@/constants/notices"
import { useOverview } from "@/stores/stores"

import { useOpenHealthSettings } from "../hooks/useOpenHealthSettings"

const SETTINGS_HINT =
  Platform.OS === "android"
    ? `In Health Connect, open App permissions, then ${APP_NAME}.`
    : `In Settings, open Privacy & Security, then Health, then ${APP_NAME}.`

const OLDER_DATA_HINT =
  "There are readings from more than a year ago. Tap a card that has one to export them."

/** Shows a read error or the empty state, if either applies. */
export function OverviewStatus(): ReactElement | null {
  const metrics = useOverview((state) => state.metrics)
  const refreshOverview = useOverview((state) => state.refreshOverview)
  const openHealthSettings = useOpenHealthSettings()
  const overviews = Object.values(metrics)

  const errorMessage = overviews.find((overview) => overview.errorMessage)?.errorMessage
  if (errorMessage) {
    return <ReadErrorNotice errorMessage={errorMessage} onRetry={refreshOverview} />
  }
  if (overviews.some(({ yearCount }) => yearCount !== 0)) return null
  return (
    <EmptyState
      icon="heartRate"
      message="No heart data found. Check that access is allowed in the health settings."
      hint={overviews.some(({ latest }) => latest) ? OLDER_DATA_HINT : SETTINGS_HINT}
      action={{ title: "Open settings", onPress: openHealthSettings }}
    />
  )
}
