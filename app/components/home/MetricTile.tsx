import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { CARD_PADDING, SPACING } from "@/constants/theme"
import { useColors } from "@/context/theme"

import { useCardStyles } from "../Card"
import { Icon, type IconName } from "../Icon"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

import { MiniChart } from "./MiniChart"
import { Skeleton } from "./Skeleton"
import { describeTileContent, type TileContent, type ValueContent } from "./tileContent"

interface MetricTileProps {
  icon: IconName
  name: string
  content: TileContent
  action: { hint: string; onPress(): void } | null
}

function ValueBody({
  value,
  unit,
  classification,
  date,
  count,
  dailyMeans,
}: ValueContent): ReactElement {
  return (
    <>
      <View style={styles.reading}>
        <View style={styles.valueLine}>
          <Text variant="number">{value}</Text>
          <Text variant="caption" color="secondary">
            {unit}
          </Text>
        </View>
        {classification ? <Text variant="caption">{classification}</Text> : null}
      </View>
      <MiniChart values={dailyMeans} />
      <View>
        {count ? <Text variant="caption">{count}</Text> : <Skeleton width="75%" height={17} />}
        <Text variant="caption" color="secondary">
          {date}
        </Text>
      </View>
    </>
  )
}

function TileBody({ content }: { content: TileContent }): ReactElement {
  if (content.kind === "value") return <ValueBody {...content} />
  if (content.kind === "loading") {
    return (
      <>
        <Skeleton width="55%" height={36} />
        <Skeleton width="100%" height={28} />
        <Skeleton width="75%" height={34} />
      </>
    )
  }
  return (
    <>
      <Text variant="label" color="secondary">
        {content.title}
      </Text>
      {content.lines.map((line) => (
        <Text key={line} variant="caption" color="secondary">
          {line}
        </Text>
      ))}
    </>
  )
}

export function MetricTile({ icon, name, content, action }: MetricTileProps): ReactElement {
  const { tint } = useColors()
  const style = [useCardStyles().surface, styles.tile]
  const hasValue = content.kind === "value"
  const label = `${name}, ${describeTileContent(content)}`
  const children = (
    <>
      {hasValue && <LinearGradient colors={[`${tint}24`, `${tint}00`]} style={styles.wash} />}
      <View style={styles.heading}>
        <Icon name={icon} color={hasValue ? "tint" : "secondary"} />
        <Text variant="eyebrow" color="secondary">
          {name}
        </Text>
      </View>
      <TileBody content={content} />
    </>
  )

  if (!action) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {children}
      </View>
    )
  }
  return (
    <Touchable
      isCard
      label={label}
      accessibilityHint={action.hint}
      onPress={action.onPress}
      style={style}
    >
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  reading: { flexGrow: 1, justifyContent: "flex-end" },
  tile: { flexGrow: 1, gap: SPACING.xs, minHeight: 100, padding: CARD_PADDING },
  valueLine: {
    alignItems: "baseline",
    columnGap: SPACING.xs,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  wash: { height: "50%", left: 0, position: "absolute", right: 0, top: 0 },
})
