import { nativeApplicationVersion } from "expo-application"
import { randomUUID } from "expo-crypto"
import { getCalendars, getLocales } from "expo-localization"

import type { Environment } from "@/services/export/ports"
import { createIntlTimeZone } from "@/utils/intlTimeZone"
import { memoizeByKey } from "@/utils/memoize"

const getNamedTimeZone = memoizeByKey(createIntlTimeZone)

export const deviceEnvironment: Environment = {
  appVersion: nativeApplicationVersion ?? "unknown",
  getCurrentTime: Date.now,
  getTimeZone: () =>
    getNamedTimeZone(
      getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
  getRegion: () => getLocales()[0].regionCode,
  createId: randomUUID,
}
