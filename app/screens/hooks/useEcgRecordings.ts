import { useEffect, useState } from "react"

import { useServices } from "@/context/ServicesContext"
import { readAllSamples } from "@/services/health/paging"
import type { Sample } from "@/services/health/sample"
import { useScope } from "@/stores/stores"
import { getErrorMessage } from "@/utils/errors"

/** Both fields are undefined while the recordings are loading. */
interface EcgRecordings {
  newestFirst?: readonly Sample[]
  errorMessage?: string
}

/** Reads the ECGs of the draft's range, without their traces. */
export function useEcgRecordings(): EcgRecordings {
  const { health } = useServices()
  const range = useScope((state) => state.range)
  const [recordings, setRecordings] = useState<EcgRecordings>({})

  useEffect(() => {
    if (!range) return undefined
    let isCurrent = true
    readAllSamples(health, "ecg", range).then(
      (samples) => isCurrent && setRecordings({ newestFirst: samples.reverse() }),
      (error: unknown) => isCurrent && setRecordings({ errorMessage: getErrorMessage(error) }),
    )
    return () => {
      isCurrent = false
    }
  }, [health, range])

  return recordings
}
