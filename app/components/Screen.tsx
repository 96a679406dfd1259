import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react"
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native"
import { useSharedValue } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { GUTTER, SPACING } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { Header, HEADER_HEIGHT, type HeaderProps } from "./Header"

interface FrameProps extends HeaderProps {
  /** Pinned above the bottom safe area and the keyboard. */
  footer?: ReactNode
}

interface BodyProps {
  gap: number
  renderBody(scrollProps: ScrollViewProps): ReactElement
}

function Frame({ footer, gap, renderBody, ...headerProps }: FrameProps & BodyProps): ReactElement {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const [headerHeight, setHeaderHeight] = useState(top + HEADER_HEIGHT)
  const scrollOffset = useSharedValue(0)
  const paddingTop = headerHeight + SPACING.sm
  const paddingBottom = SPACING.xl + (footer ? 0 : bottom)

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <Header {...headerProps} scrollOffset={scrollOffset} onHeightChange={setHeaderHeight} />
      {renderBody({
        contentContainerStyle: [styles.content, { gap, paddingTop, paddingBottom }],
        keyboardShouldPersistTaps: "handled",
        onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y),
        scrollEventThrottle: 16,
        // Lets a hardware keyboard scroll a page that has no controls.
        tabIndex: 0,
      })}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  )
}

type ScreenProps = PropsWithChildren<FrameProps> & Pick<ScrollViewProps, "refreshControl">

/** A page of sections that scrolls under the header. */
export function Screen({ children, refreshControl, ...frameProps }: ScreenProps): ReactElement {
  return (
    <Frame
      {...frameProps}
      gap={SPACING.xl}
      renderBody={(scrollProps) => (
        <ScrollView {...scrollProps} refreshControl={refreshControl}>
          {children}
        </ScrollView>
      )}
    />
  )
}

/** A page whose rows are rendered only while they are near the viewport. */
export function ListScreen<T>({
  list,
  ...frameProps
}: FrameProps & { list: FlatListProps<T> }): ReactElement {
  return (
    <Frame
      {...frameProps}
      gap={SPACING.sm}
      renderBody={(scrollProps) => <FlatList {...scrollProps} {...list} />}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  footer: {
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
  },
  frame: { backgroundColor: colors.page, flex: 1 },
}))
