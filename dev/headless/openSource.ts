import { existsSync, openAsBlob, statSync } from "node:fs"
import { basename, dirname, join, posix } from "node:path"

import type { HealthSource } from "@/services/health/healthSource"
import type { TimeRange } from "@/utils/ranges"
import { createYieldIfDue } from "@/utils/scheduling"

import { type ArchiveFile, listBlobFiles } from "../archive/archiveFiles"
import { loadArchiveSource } from "../archive/archiveSource"
import { createNodeFileSystem } from "../node/nodeFileSystem"
import { withEvenHeartRates } from "../sample/evenHeartRates"
import { createGeneratedSource } from "../sample/generatedSource"

const ECG_DIRECTORY = "electrocardiograms"

async function listDirectoryFiles(
  rootDirectory: string,
  subdirectory: string,
): Promise<ArchiveFile[]> {
  const entries = await createNodeFileSystem(rootDirectory).listFiles(subdirectory)
  return Promise.all(
    entries.map(async ({ relativePath }) => {
      const path = posix.join(subdirectory, relativePath)
      const blob = await openAsBlob(join(rootDirectory, path))
      return { path, openStream: () => blob.stream() }
    }),
  )
}

async function listArchiveFiles(path: string): Promise<ArchiveFile[]> {
  if (!existsSync(path))
    throw new Error(`Source "${path}" is not sample, sample:N or an existing path`)
  if (statSync(path).isDirectory()) return listDirectoryFiles(path, ".")

  const files = await listBlobFiles(basename(path), await openAsBlob(path))
  // The ECGs of an unpacked export lie beside its XML file.
  const hasSiblingEcgs = /\.xml$/i.test(path) && existsSync(join(dirname(path), ECG_DIRECTORY))
  return hasSiblingEcgs
    ? [...files, ...(await listDirectoryFiles(dirname(path), ECG_DIRECTORY))]
    : files
}

/** Opens the store that the --source option names. */
export async function openSource(source: string, range: TimeRange): Promise<HealthSource> {
  const sampleMatch = /^sample(?::(\d+))?$/.exec(source)
  if (!sampleMatch) return loadArchiveSource(await listArchiveFiles(source))

  const generated = createGeneratedSource(range, createYieldIfDue())
  if (sampleMatch[1] === undefined) return generated
  return withEvenHeartRates(generated, { range, sampleCount: Number(sampleMatch[1]) })
}
