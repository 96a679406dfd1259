import type { Environment } from "@/services/export/ports"
import { createIntlTimeZone } from "@/utils/intlTimeZone"

import packageJson from "../package.json"

/** Creates the environment for Node and the browser, in the system's zone. */
export function createDevEnvironment(region: string | null): Environment {
  const timeZoneName: string | undefined = new Intl.DateTimeFormat().resolvedOptions().timeZone
  if (!timeZoneName) throw new Error("TZ is not an IANA time zone name, such as Europe/Dublin")
  const timeZone = createIntlTimeZone(timeZoneName)
  return {
    appVersion: packageJson.version,
    getCurrentTime: Date.now,
    getTimeZone: () => timeZone,
    getRegion: () => region,
    createId: () => crypto.randomUUID(),
  }
}
