import type { ReactElement } from "react"

import { READ_FAILED } from "@/constants/notices"

import type { ButtonProps } from "./Button"
import { Notice } from "./Notice"

interface ReadErrorNoticeProps {
  errorMessage: string
  onRetry: ButtonProps["onPress"]
}

export function ReadErrorNotice({ errorMessage, onRetry }: ReadErrorNoticeProps): ReactElement {
  return (
    <Notice
      isError
      message={`${READ_FAILED} ${errorMessage}`}
      action={{ title: "Retry", onPress: onRetry }}
    />
  )
}
