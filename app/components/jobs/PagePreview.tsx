import type { ReactElement } from "react"
import { View } from "react-native"

import { RADIUS } from "@/constants/theme"
import { useServices } from "@/context/ServicesContext"
import { createThemedStyles } from "@/context/theme"
import type { PrintRequest } from "@/services/export/ports"

import { Section } from "../Section"

export function PagePreview({ page }: { page: PrintRequest }): ReactElement {
  const styles = useStyles()
  const { ReportPreview } = useServices()
  return (
    <Section title="Page 1">
      <View style={[styles.paper, { aspectRatio: page.widthPoints / page.heightPoints }]}>
        <ReportPreview page={page} accessibilityLabel="Preview of page 1" />
      </View>
    </Section>
  )
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: "hidden",
  },
}))
