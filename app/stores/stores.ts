import { createContext } from "react"
import { type StoreApi, useStore } from "zustand"

import { useRequiredContext } from "@/context/requiredContext"
import { createSampleCounter } from "@/services/health/sampleCounter"
import type { Services } from "@/services/services"

import { createDraftStore, type DraftState } from "./draftStore"
import { createHistoryStore, type HistoryState } from "./historyStore"
import { createOverviewStore, type OverviewState } from "./overviewStore"
import { createRunnerStore, type RunnerState } from "./runnerStore"
import { createScopeStore, type ScopeState } from "./scopeStore"
import { createToastStore, type ToastState } from "./toastStore"

export interface Stores {
  toast: StoreApi<ToastState>
  history: StoreApi<HistoryState>
  overview: StoreApi<OverviewState>
  scope: StoreApi<ScopeState>
  draft: StoreApi<DraftState>
  runner: StoreApi<RunnerState>
}

export function createStores(services: Services): Stores {
  const counter = createSampleCounter(services.health)
  const toast = createToastStore()
  const history = createHistoryStore(services, toast.getState().showMessage)
  const scope = createScopeStore(services, counter)
  return {
    toast,
    history,
    scope,
    overview: createOverviewStore(services, counter),
    draft: createDraftStore(services, history, scope),
    runner: createRunnerStore(services, counter, history),
  }
}

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
  return useRequiredContext(StoresContext, "StoresContext")
}

function createSelectorHook<S>(
  getStore: (stores: Stores) => StoreApi<S>,
): <T>(selector: (state: S) => T) => T {
  return function useSelector(selector) {
    return useStore(getStore(useStores()), selector)
  }
}

export const useToast = createSelectorHook(({ toast }) => toast)
export const useHistory = createSelectorHook(({ history }) => history)
export const useOverview = createSelectorHook(({ overview }) => overview)
export const useScope = createSelectorHook(({ scope }) => scope)
export const useDraft = createSelectorHook(({ draft }) => draft)
export const useRunner = createSelectorHook(({ runner }) => runner)
