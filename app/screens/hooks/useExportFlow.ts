import { useNavigation } from "@react-navigation/native"

import { READ_FAILED } from "@/constants/notices"
import type { AppNavigation } from "@/navigators/routes"
import type { ExportJob } from "@/services/export/job"
import { createDraftFromJob, type Draft } from "@/stores/draftDefaults"
import { useStores } from "@/stores/stores"

/** The steps between screens that several screens share. */
export interface ExportFlow {
  openScope(choices?: Partial<Draft>): void
  selectAllTime(): Promise<void>
  runAgain(job: ExportJob): void
  startDraft(): void
  startBackup(): Promise<void>
  retryJob(job: ExportJob): void
}

const ALREADY_RUNNING = "Another export is running. Wait for it to finish, or cancel it."

export function useExportFlow(): ExportFlow {
  const navigation = useNavigation<AppNavigation>()
  const { draft, runner, scope, toast } = useStores()
  const { showMessage, reportFailure } = toast.getState()

  function openScope(choices: Partial<Draft> = {}): void {
    draft.getState().beginDraft(choices)
    navigation.navigate("Scope", undefined, { pop: true })
  }

  function selectAllTime(): Promise<void> {
    return reportFailure(READ_FAILED, draft.getState().selectAllTime())
  }

  function startDraft(): void {
    // After the first of two quick taps, this screen is no longer the focused one.
    if (!navigation.isFocused()) return
    const { buildRequest, reportOptions, rememberChoices } = draft.getState()
    const jobId = runner.getState().startJob(buildRequest(), reportOptions)
    if (!jobId) return showMessage(ALREADY_RUNNING)
    scope.getState().stopMeasuring()
    rememberChoices()
    const { key } = navigation.getState().routes[0]
    navigation.reset({
      index: 1,
      routes: [
        { key, name: "Home" },
        { name: "Progress", params: { jobId } },
      ],
    })
  }

  async function prepareBackup(): Promise<void> {
    draft.getState().beginDraft({ output: { kind: "backup" } })
    const isWholeHistory = await draft.getState().selectAllTime()
    if (isWholeHistory) startDraft()
    else if (navigation.isFocused()) navigation.navigate("Scope")
  }

  return {
    openScope,
    selectAllTime,
    startDraft,
    startBackup: () => reportFailure(READ_FAILED, prepareBackup()),
    runAgain(job) {
      openScope(createDraftFromJob(job))
      // Recordings are chosen again, since the range may have moved.
      draft
        .getState()
        .updateReportOptions({ ...runner.getState().getReportOptions(job.id), ecgUuids: null })
      if (job.kind === "backup") void selectAllTime()
    },
    retryJob(job) {
      const isStarted = runner.getState().retryJob(job)
      if (!isStarted && runner.getState().activeJobId !== job.id) showMessage(ALREADY_RUNNING)
    },
  }
}
