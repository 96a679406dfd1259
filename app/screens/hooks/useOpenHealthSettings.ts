import { useServices } from "@/context/ServicesContext"
import { useToast } from "@/stores/stores"

export function useOpenHealthSettings(): () => Promise<void> {
  const { system } = useServices()
  const reportFailure = useToast((state) => state.reportFailure)
  return () => reportFailure("Settings couldn't be opened.", system.openHealthSettings())
}
