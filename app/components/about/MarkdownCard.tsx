import type { ReactElement } from "react"
import Markdown from "react-native-markdown-display"

import { SPACING, TEXT_VARIANTS } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { Card } from "../Card"

export function MarkdownCard({ markdown }: { markdown: string }): ReactElement {
  const styles = useStyles()
  return (
    <Card>
      <Markdown style={styles}>{markdown}</Markdown>
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  body: { ...TEXT_VARIANTS.prose, color: colors.secondary, gap: SPACING.lg },
  paragraph: { marginBottom: 0, marginTop: 0 },
  strong: { color: colors.text, fontFamily: TEXT_VARIANTS.label.fontFamily, fontWeight: "400" },
}))
