import type { ReactElement } from "react"

import type { ReportPreviewProps } from "@/services/services"

/** Stands in for the WebView. An empty sandbox attribute blocks scripts. */
export function FramePreview({ page, accessibilityLabel }: ReportPreviewProps): ReactElement {
  return <iframe title={accessibilityLabel} srcDoc={page.html} sandbox="" style={FRAME_STYLE} />
}

const FRAME_STYLE = { border: 0, height: "100%", width: "100%" }
