import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { playLightHaptic } from "@/components/haptics"
import { getOutputTitle } from "@/components/jobs/jobText"
import { ProgressMeter } from "@/components/jobs/ProgressMeter"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import type { ScreenProps } from "@/navigators/routes"
import { type ExportJob, getOutputSelection } from "@/services/export/job"
import { NOT_ENOUGH_STORAGE } from "@/services/export/storageSpace"
import { useHistory, useRunner } from "@/stores/stores"

import { useExportFlow } from "./hooks/useExportFlow"

function LiveProgress(): ReactElement {
  const format = useDisplayFormat()
  const progress = useRunner((state) => state.progress)
  const step = useRunner((state) => state.step)
  const sampleCount = useRunner((state) => state.sampleCount)
  return (
    <>
      <ProgressMeter
        progress={progress}
        step={step}
        detail={`${format.formatSampleCount(sampleCount)} read`}
      />
      <Text variant="caption" color="secondary" isCentered>
        If you leave the app or lock the phone, the export waits and goes on when you return.
      </Text>
    </>
  )
}

function StoppedJob({ job }: { job: ExportJob }): ReactElement {
  if (job.state === "cancelled")
    return <EmptyState icon="history" message="Export cancelled" hint="No files were kept." />
  const isStorageFull = job.errorMessage === NOT_ENOUGH_STORAGE
  return (
    <>
      <EmptyState icon="error" message={`${job.failedStep} failed`} hint={job.errorMessage ?? ""} />
      <Text color="secondary" isCentered>
        {isStorageFull
          ? "Free up some space, or choose fewer dates or formats."
          : "No files were kept. Your health data is unchanged."}
      </Text>
    </>
  )
}

export function ProgressScreen({
  navigation,
  route,
}: ScreenProps<"Progress">): ReactElement | null {
  const { jobId } = route.params
  const flow = useExportFlow()
  const job = useHistory((state) => state.jobs.find(({ id }) => id === jobId))
  const isCancelling = useRunner((state) => state.isCancelling)
  const cancelJob = useRunner((state) => state.cancelJob)
  const shouldShowResult = useIsFocused() && job?.state === "done"

  useEffect(() => {
    if (!shouldShowResult) return
    playLightHaptic()
    navigation.replace("Result", { jobId })
  }, [shouldShowResult, jobId, navigation])

  if (!job) return null
  const isStopped = job.state === "failed" || job.state === "cancelled"
  const footer = isStopped ? (
    <>
      <Button variant="secondary" title="Change choices" onPress={() => flow.runAgain(job)} />
      <Button title="Retry" onPress={() => flow.retryJob(job)} />
    </>
  ) : (
    <Button variant="secondary" title="Cancel" isBusy={isCancelling} onPress={cancelJob} />
  )

  return (
    <Screen
      title={getOutputTitle(getOutputSelection(job))}
      onBack={navigation.goBack}
      footer={footer}
    >
      {isStopped ? <StoppedJob job={job} /> : <LiveProgress />}
    </Screen>
  )
}
