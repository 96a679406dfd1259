import type { ComponentType } from "react"

import type { JobPorts, PrintRequest } from "./export/ports"

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface ReportPreviewProps {
  /** One page. The view fills its parent, which has the page's aspect ratio. */
  page: PrintRequest
  accessibilityLabel: string
}

/** What the screens ask of the operating system. */
export interface SystemServices {
  /** Opens the share sheet. On iOS the promise may never settle, so hold no busy state on it. */
  shareFile(path: string, mimeType: string): Promise<void>
  copyText(text: string): Promise<void>
  openHealthSettings(): Promise<void>
  /** Prevents the screen from locking until the returned function is called. */
  acquireWakeLock(): () => void
  /**
   * Calls `listener` when the system asks for the privacy statement, also if that request launched
   * the app. Returns a function that unsubscribes.
   */
  subscribeToPrivacyRequests(listener: () => void): () => void
}

/** Everything that an entry point gives to the app. */
export interface Services extends JobPorts {
  storage: KeyValueStorage
  system: SystemServices
  ReportPreview: ComponentType<ReportPreviewProps>
}
