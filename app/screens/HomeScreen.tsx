import { type ReactElement, useEffect } from "react"
import { RefreshControl } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "@/components/Button"
import { Grid } from "@/components/Grid"
import { HEADER_HEIGHT } from "@/components/Header"
import { Shortcuts } from "@/components/home/Shortcuts"
import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { METRIC_KEYS } from "@/constants/metrics"
import { APP_NAME } from "@/constants/notices"
import { useFittingColumnCount } from "@/context/theme"
import type { ScreenProps } from "@/navigators/routes"
import { useOverview, useRunner } from "@/stores/stores"

import { OverviewStatus } from "./home/OverviewStatus"
import { OverviewTile } from "./home/OverviewTile"
import { useExportFlow } from "./hooks/useExportFlow"
import { useForegroundEffect } from "./hooks/useForegroundEffect"
import { usePendingAction } from "./hooks/usePendingAction"

const MIN_TILE_WIDTH = 140
const MIN_SHORTCUT_WIDTH = 80

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { top } = useSafeAreaInsets()
  const flow = useExportFlow()
  const refreshOverview = useOverview((state) => state.refreshOverview)
  const isStoreEmpty = useOverview((state) =>
    Object.values(state.metrics).every(({ latest }) => latest === null),
  )
  const activeJobId = useRunner((state) => state.activeJobId)
  const [isRefreshing, handleRefresh] = usePendingAction(refreshOverview)
  const [isPreparingBackup, handleBackup] = usePendingAction(flow.startBackup)
  const tileColumnCount = Math.min(useFittingColumnCount(MIN_TILE_WIDTH), 2)
  // With large text, the shortcuts move from the footer to the top of the page.
  const areShortcutsStacked = useFittingColumnCount(MIN_SHORTCUT_WIDTH) < 3

  useEffect(() => {
    void refreshOverview()
  }, [refreshOverview])
  useForegroundEffect(refreshOverview)

  const shortcuts = (
    <Shortcuts
      isStacked={areShortcutsStacked}
      shortcuts={[
        {
          icon: "report",
          label: "Reports",
          onPress: () => navigation.navigate("Reports", { keepsScope: false }),
        },
        { icon: "ai", label: "AI dataset", onPress: () => navigation.navigate("AiDataset") },
        { icon: "history", label: "History", onPress: () => navigation.navigate("History") },
      ]}
    />
  )

  return (
    <Screen
      title={APP_NAME}
      action={{ icon: "about", label: "About", onPress: () => navigation.navigate("About") }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          progressViewOffset={top + HEADER_HEIGHT}
        />
      }
      footer={
        <>
          {!areShortcutsStacked && shortcuts}
          <Button title="New export" onPress={flow.openScope} />
        </>
      }
    >
      {areShortcutsStacked && shortcuts}
      <OverviewStatus />
      {activeJobId !== null && (
        <Row
          icon="share"
          title="Export in progress"
          caption="Follow it, or cancel it"
          onPress={() => navigation.navigate("Progress", { jobId: activeJobId })}
        />
      )}
      {activeJobId === null && !isStoreEmpty && (
        <Row
          icon="backup"
          title="Back up everything"
          caption="All time, all metrics, all formats"
          isDisabled={isPreparingBackup}
          onPress={handleBackup}
        />
      )}
      <Section title="Latest readings">
        <Grid columnCount={tileColumnCount}>
          {METRIC_KEYS.map((metricKey) => (
            <OverviewTile key={metricKey} metricKey={metricKey} />
          ))}
        </Grid>
        <Text variant="caption" color="secondary">
          Counts cover the last year. Lines show daily means over the last 30 days.
        </Text>
      </Section>
    </Screen>
  )
}
