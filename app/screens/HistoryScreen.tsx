import { type ReactElement, useEffect, useMemo } from "react"

import { EmptyState } from "@/components/EmptyState"
import { JobCard } from "@/components/jobs/JobCard"
import { ListScreen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { ScreenProps } from "@/navigators/routes"
import type { ExportJob } from "@/services/export/job"
import { useHistory, useRunner, useToast } from "@/stores/stores"

import { useExportFlow } from "./hooks/useExportFlow"

export function HistoryScreen({ navigation }: ScreenProps<"History">): ReactElement {
  const flow = useExportFlow()
  const jobs = useHistory((state) => state.jobs)
  const files = useHistory((state) => state.files)
  const missingFileIds = useHistory((state) => state.missingFileIds)
  const checkFilesExist = useHistory((state) => state.checkFilesExist)
  const deleteJob = useRunner((state) => state.deleteJob)
  const reportFailure = useToast((state) => state.reportFailure)

  useEffect(() => {
    void reportFailure("The files couldn't be checked.", checkFilesExist())
  }, [checkFilesExist, reportFailure])

  const jobIdsWithMissingFile = useMemo(
    () => new Set(files.filter(({ id }) => missingFileIds.has(id)).map(({ jobId }) => jobId)),
    [files, missingFileIds],
  )

  function renderJob({ item: job }: { item: ExportJob }): ReactElement {
    return (
      <JobCard
        job={job}
        hasMissingFile={jobIdsWithMissingFile.has(job.id)}
        onOpen={() =>
          navigation.navigate(job.state === "done" ? "Result" : "Progress", { jobId: job.id })
        }
        onRunAgain={() => flow.runAgain(job)}
        onDelete={() => reportFailure("The export couldn't be deleted.", deleteJob(job.id))}
      />
    )
  }

  return (
    <ListScreen
      title="History"
      onBack={navigation.goBack}
      list={{
        data: jobs,
        renderItem: renderJob,
        ListHeaderComponent:
          jobs.length > 0 ? (
            <Text variant="caption" color="secondary">
              Swipe left to delete an export and its files.
            </Text>
          ) : null,
        ListEmptyComponent: (
          <EmptyState
            icon="history"
            message="No exports yet."
            hint="The files and reports you make are kept here."
            action={{ title: "New export", onPress: flow.openScope }}
          />
        ),
      }}
    />
  )
}
