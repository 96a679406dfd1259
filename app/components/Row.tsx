import type { ComponentProps, PropsWithChildren, ReactElement } from "react"
import { View } from "react-native"

import { CARD_PADDING, RADIUS, SPACING } from "@/constants/theme"
import { createThemedStyles, useHasLargeText } from "@/context/theme"

import { useCardStyles } from "./Card"
import { Icon, type IconName } from "./Icon"
import { RowIndicator } from "./RowIndicator"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface RowContentProps {
  icon: IconName
  title: string
  caption?: string
}

type RowProps = RowContentProps &
  Omit<ComponentProps<typeof Touchable>, "label" | "style" | "children">

/** An icon tile beside a title and a caption, then `children`. */
export function RowContent({
  icon,
  title,
  caption,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  const styles = useStyles()
  const hasLargeText = useHasLargeText()
  return (
    <View style={styles.content}>
      {!hasLargeText && (
        <View style={styles.iconTile}>
          <Icon name={icon} color="tint" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {caption ? (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}

/** A card that acts as a button, a checkbox or a switch. */
export function Row({ icon, title, caption, role = "button", ...props }: RowProps): ReactElement {
  const cardStyles = useCardStyles()
  return (
    <Touchable
      {...props}
      role={role}
      label={caption ? `${title}, ${caption}` : title}
      style={cardStyles.surface}
    >
      <RowContent icon={icon} title={title} caption={caption}>
        <RowIndicator role={role} isChecked={props.isChecked} />
      </RowContent>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  iconTile: {
    alignItems: "center",
    backgroundColor: `${colors.tint}24`,
    borderRadius: RADIUS.tile,
    height: 36,
    justifyContent: "center",
    width: 36,
  },
  texts: { flex: 1, gap: SPACING.xxs },
}))
