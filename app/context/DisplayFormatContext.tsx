import { useCalendars, useLocales } from "expo-localization"
import { createContext, type PropsWithChildren, type ReactElement, useMemo } from "react"

import { createDisplayFormat, type DisplayFormat } from "@/utils/displayFormat"

import { useRequiredContext } from "./requiredContext"
import { useServices } from "./ServicesContext"

const DisplayFormatContext = createContext<DisplayFormat | null>(null)

export function DisplayFormatProvider({ children }: PropsWithChildren): ReactElement {
  const { environment } = useServices()
  const [{ languageTag }] = useLocales()
  const [{ uses24hourClock }] = useCalendars()
  const format = useMemo(
    () => createDisplayFormat(languageTag, uses24hourClock, environment.getTimeZone),
    [languageTag, uses24hourClock, environment],
  )
  return <DisplayFormatContext value={format}>{children}</DisplayFormatContext>
}

export function useDisplayFormat(): DisplayFormat {
  return useRequiredContext(DisplayFormatContext, "DisplayFormatContext")
}
