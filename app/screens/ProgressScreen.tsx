import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { playLightHaptic } from "@/components/haptics"
import { getOutputTitle } from "@/components/jobs/jobText"
import { ProgressMeter } from "@/components/jobs/ProgressMeter"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { SPACING } from "@/constants/theme"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import type { ScreenProps } from "@/navigators/routes"
import { type ExportJob, getOutputSelection } from "@/services/export/job"
import { NOT_ENOUGH_STORAGE } from "@/services/export/storageSpace"
import { useHistory, useRunner } from "@/stores/stores"

import { useExportFlow } from "./hooks/useExportFlow"

/** Cancel is not in the footer, where the second tap of a double tap on Export would land. */
function LiveProgress(): ReactElement {
  const format = useDisplayFormat()
  const progress = useRunner((state) => state.progress)
  const step = useRunner((state) => state.step)
  const sampleCount = useRunner((state) => state.sampleCount)
  const isCancelling = useRunner((state) => state.isCancelling)
  const cancelJob = useRunner((state) => state.cancelJob)
  return (
    <View style={styles.centered}>
      <ProgressMeter
        progress={progress}
        step={step}
        detail={`${format.formatSampleCount(sampleCount)} read`}
      />
      <Button variant="secondary" title="Cancel" isBusy={isCancelling} onPress={cancelJob} />
      <Text variant="caption" color="secondary" isCentered>
        If you leave the app or lock the phone, the export waits and goes on when you return.
      </Text>
    </View>
  )
}

function StoppedJob({ job }: { job: ExportJob }): ReactElement {
  if (job.state === "cancelled")
    return <EmptyState icon="history" message="Export cancelled" hint="No files were kept." />
  const advice =
    job.errorMessage === NOT_ENOUGH_STORAGE
      ? "Free up some space, or choose fewer dates or formats."
      : "No files were kept. Your health data is unchanged."
  return (
    <Section title={`Stopped at: ${job.failedStep}`}>
      <EmptyState icon="error" message={job.errorMessage ?? ""} hint={advice} />
    </Section>
  )
}

function StoppedJobActions({ job }: { job: ExportJob }): ReactElement {
  const flow = useExportFlow()
  const canRetry = useRunner((state) => state.canRetryJob(job))
  if (!canRetry) return <Button title="Run again" onPress={() => flow.runAgain(job)} />
  return (
    <>
      <Button variant="secondary" title="Change choices" onPress={() => flow.runAgain(job)} />
      <Button title="Retry" onPress={() => flow.retryJob(job)} />
    </>
  )
}

export function ProgressScreen({
  navigation,
  route,
}: ScreenProps<"Progress">): ReactElement | null {
  const { jobId } = route.params
  const job = useHistory((state) => state.jobs.find(({ id }) => id === jobId))
  const shouldShowResult = useIsFocused() && job?.state === "done"

  useEffect(() => {
    if (!shouldShowResult) return
    playLightHaptic()
    navigation.replace("Result", { jobId })
  }, [shouldShowResult, jobId, navigation])

  if (!job) return null
  const isStopped = job.state === "failed" || job.state === "cancelled"

  return (
    <Screen
      title={getOutputTitle(getOutputSelection(job))}
      onBack={navigation.goBack}
      footer={isStopped && <StoppedJobActions job={job} />}
    >
      {isStopped ? <StoppedJob job={job} /> : <LiveProgress />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, gap: SPACING.xl, justifyContent: "center" },
})
