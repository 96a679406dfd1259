import { createStore, type StoreApi } from "zustand"

import { getErrorMessage } from "@/utils/errors"

export interface ToastState {
  message: string | null
  showMessage(message: string): void
  dismissMessage(): void
  /** Shows `summary` and the cause if `action` rejects. */
  reportFailure(summary: string, action: Promise<unknown>): Promise<void>
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    message: null,
    showMessage: (message) => set({ message }),
    dismissMessage: () => set({ message: null }),
    async reportFailure(summary, action) {
      await action.catch((error: unknown) =>
        set({ message: `${summary} ${getErrorMessage(error)}` }),
      )
    },
  }))
}
