import type { JobPorts } from "@/services/export/ports"
import type { Services } from "@/services/services"

import { createMemoryStorage } from "./memoryStorage"

export function createTestServices(ports: JobPorts): Services {
  return {
    ...ports,
    storage: createMemoryStorage(),
    ReportPreview: () => null,
    system: {
      shareFile: async () => {},
      copyText: async () => {},
      openHealthSettings: async () => {},
      acquireWakeLock: () => () => {},
      subscribeToPrivacyRequests: () => () => {},
    },
  }
}
