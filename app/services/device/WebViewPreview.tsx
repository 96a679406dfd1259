import type { ReactElement } from "react"
import { WebView } from "react-native-webview"

import type { ReportPreviewProps } from "../services"

// An origin outside this list would be opened in the browser, so every request is let through to
// `onShouldStartLoadWithRequest`, which refuses all but the inline page.
const ALL_ORIGINS = ["*"]

/** Shows a report page. It runs no script, and the page's content security policy loads nothing. */
export function WebViewPreview({ page, accessibilityLabel }: ReportPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html: page.html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      javaScriptEnabled={false}
      incognito
      cacheEnabled={false}
      allowsLinkPreview={false}
      textZoom={100}
      minimumFontSize={1}
    />
  )
}
