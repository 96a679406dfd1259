import { throwIfAborted } from "@/utils/cancellation"

import type { ExportJob } from "./job"
import { buildFileName, getOutputDirectory, getTemporaryDirectory } from "./paths"
import type { JobPorts } from "./ports"
import { describeFailure } from "./storageSpace"

/** Builds the "Share all" zip in the job's temporary directory, and resolves to its path. */
export async function zipJobFiles(
  job: ExportJob,
  { fileSystem, zipper }: Pick<JobPorts, "fileSystem" | "zipper">,
  signal: AbortSignal,
): Promise<string> {
  const directory = getTemporaryDirectory(job.id)
  const zipPath = `${directory}/${buildFileName(job, "all", "zip")}`
  try {
    await fileSystem.deletePath(directory)
    await fileSystem.createDirectory(directory)
    await zipper.zipDirectory(getOutputDirectory(job.id), zipPath, signal)
    throwIfAborted(signal)
    return zipPath
  } catch (error) {
    const message = await describeFailure(error, fileSystem)
    await fileSystem.deletePath(directory)
    throw new Error(message)
  }
}
