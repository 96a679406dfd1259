import type { ReactElement } from "react"
import { TextInput, type TextInputProps } from "react-native"

import { CARD_PADDING, RADIUS, TEXT_VARIANTS } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { Section } from "./Section"
import { Text } from "./Text"

interface LabelledInputProps extends TextInputProps {
  label: string
  value: string
  /** Longer text is kept and marked as an error, so that pasting never loses any. */
  characterLimit: number
}

export function LabelledInput({
  label,
  characterLimit,
  ...props
}: LabelledInputProps): ReactElement {
  const styles = useStyles()
  const excessCount = props.value.length - characterLimit
  return (
    <Section title={label}>
      <TextInput
        {...props}
        aria-label={label}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {excessCount > 0 && (
        <Text role="alert" color="error">
          {`Only ${characterLimit} characters fit on the page. Remove ${excessCount}.`}
        </Text>
      )}
    </Section>
  )
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.prose.fontFamily,
    fontSize: 16,
    minHeight: 48,
    padding: CARD_PADDING,
  },
  multiline: { minHeight: 120, textAlignVertical: "top" },
}))
