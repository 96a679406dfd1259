import type { ReactElement } from "react"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"

import { Button } from "@/components/Button"
import { FileCard } from "@/components/jobs/FileCard"
import { describeMetrics, getOutputTitle, joinMetricNames } from "@/components/jobs/jobText"
import { PagePreview } from "@/components/jobs/PagePreview"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import type { ScreenProps } from "@/navigators/routes"
import { type ExportJob, getOutputSelection } from "@/services/export/job"
import { useHistory, useRunner } from "@/stores/stores"

import { useExportFlow } from "./hooks/useExportFlow"
import { useFileActions } from "./hooks/useFileActions"
import { usePendingAction } from "./hooks/usePendingAction"

function JobResult({ job, onBack }: { job: ExportJob; onBack(): void }): ReactElement {
  const format = useDisplayFormat()
  const flow = useExportFlow()
  const actions = useFileActions()
  const files = useHistory(
    useShallow((state) => state.files.filter(({ jobId }) => jobId === job.id)),
  )
  const missingFileIds = useHistory((state) => state.missingFileIds)
  const preview = useRunner((state) => state.previews[job.id])
  const [isZipping, handleShareAll] = usePendingAction(() => actions.shareAllFiles(job))
  const existingFiles = files.filter(({ id }) => !missingFileIds.has(id))

  function renderMainAction(): ReactElement {
    if (existingFiles.length === 0)
      return <Button title="Run again" onPress={() => flow.runAgain(job)} />
    if (files.length === 1)
      return <Button icon="share" title="Share" onPress={() => actions.shareFile(files[0])} />
    return (
      <Button
        icon="share"
        title={isZipping ? "Making the zip…" : "Share all"}
        isBusy={isZipping}
        onPress={handleShareAll}
      />
    )
  }

  return (
    <Screen
      title={getOutputTitle(getOutputSelection(job))}
      onBack={onBack}
      footer={renderMainAction()}
    >
      {job.refusedMetricKeys.length > 0 && (
        <Notice
          message={`Not included, because access isn't allowed: ${joinMetricNames(job.refusedMetricKeys)}.`}
        />
      )}
      {job.kind === "report" && preview && existingFiles.length > 0 ? (
        <PagePreview page={preview} />
      ) : (
        <View accessible>
          {job.kind !== "report" && (
            <Text variant="display">{format.formatSampleCount(job.sampleCount)}</Text>
          )}
          <Text color="secondary">{format.formatDateRange(job.rangeStart, job.rangeEnd)}</Text>
          <Text color="secondary">{describeMetrics(job)}</Text>
        </View>
      )}
      {job.kind === "backup" && existingFiles.length > 0 && (
        <Notice message="These files are only on this phone, and aren't part of its own backups. Share them to keep a copy elsewhere." />
      )}
      <Section title="Files">
        {files.map((file) => (
          <FileCard
            key={file.id}
            file={file}
            isMissing={missingFileIds.has(file.id)}
            onShare={() => actions.shareFile(file)}
            onDelete={() => actions.deleteFile(file)}
            onCopy={job.aiDepth === "summary" ? () => actions.copyFile(file) : undefined}
          />
        ))}
      </Section>
    </Screen>
  )
}

export function ResultScreen({ navigation, route }: ScreenProps<"Result">): ReactElement | null {
  const job = useHistory((state) => state.jobs.find(({ id }) => id === route.params.jobId))
  return job ? <JobResult job={job} onBack={navigation.goBack} /> : null
}
