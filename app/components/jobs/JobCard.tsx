import { type ReactElement, useRef } from "react"
import { View } from "react-native"
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable"

import { GUTTER, RADIUS, SPACING } from "@/constants/theme"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { createThemedStyles } from "@/context/theme"
import { type ExportJob, getOutputSelection, isJobActive } from "@/services/export/job"

import { useCardStyles } from "../Card"
import { Icon } from "../Icon"
import { Row } from "../Row"
import { Text } from "../Text"

import { CardActions } from "./CardActions"
import {
  describeFormats,
  describeMetrics,
  FILE_REMOVED,
  getOutputTitle,
  STATE_LABELS,
} from "./jobText"

interface JobCardProps {
  job: ExportJob
  hasMissingFile: boolean
  onOpen(): void
  onRunAgain(): void
  onDelete(): Promise<void>
}

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }]

export function JobCard({
  job,
  hasMissingFile,
  onOpen,
  onRunAgain,
  onDelete,
}: JobCardProps): ReactElement {
  const styles = useStyles()
  const cardStyles = useCardStyles()
  const format = useDisplayFormat()
  const swipeable = useRef<SwipeableMethods>(null)
  const isSwiping = useRef(false)

  const title = getOutputTitle(getOutputSelection(job))
  const status = hasMissingFile ? FILE_REMOVED : STATE_LABELS[job.state]
  const caption = [
    format.formatInstant(Date.parse(job.createdAt), "dateTime"),
    format.formatDateRange(job.rangeStart, job.rangeEnd),
    `${describeMetrics(job)} · ${describeFormats(job)}`,
  ].join("\n")

  /** The end of a swipe can also arrive as a press. */
  function runUnlessSwiping(action: () => void): void {
    if (!isSwiping.current) action()
  }

  async function handleSwipe(): Promise<void> {
    await onDelete()
    // The card is still mounted only if the deletion failed.
    swipeable.current?.close()
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={handleSwipe}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteBackground}>
          <Icon name="delete" color="onAccent" />
          <Text variant="label" color="onAccent">
            Delete
          </Text>
        </View>
      )}
    >
      <View style={cardStyles.surface}>
        <Row
          icon={job.reportType ?? job.kind}
          title={`${title} · ${status}`}
          caption={caption}
          onPress={() => runUnlessSwiping(onOpen)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onDelete}
        />
        {!isJobActive(job) && (
          <CardActions
            actions={[
              {
                icon: "repeat",
                title: "Run again",
                label: `Run again: ${title}`,
                onPress: () => runUnlessSwiping(onRunAgain),
              },
            ]}
          />
        )}
      </View>
    </ReanimatedSwipeable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  deleteBackground: {
    alignItems: "center",
    backgroundColor: colors.error,
    borderRadius: RADIUS.card,
    flex: 1,
    flexDirection: "row",
    gap: SPACING.sm,
    justifyContent: "flex-end",
    paddingHorizontal: GUTTER,
  },
}))
