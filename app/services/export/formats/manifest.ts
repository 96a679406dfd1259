import type { MetricKey } from "@/constants/metrics"
import { APP_NAME } from "@/constants/notices"
import { raceWithAbort } from "@/utils/cancellation"
import { sumValues } from "@/utils/numbers"

import { writeFile } from "../writeFile"
import type { Writer, WriterContext, WriterDefinition } from "../writer"

import { buildFileHeader } from "./fileHeader"

const MANIFEST_BYTES = 5000

interface ManifestFile {
  fileName: string
  sizeBytes: number | null
  md5: string
}

async function describeFiles(context: WriterContext): Promise<ManifestFile[]> {
  const { fileSystem, signal } = context
  const files: ManifestFile[] = []
  for (const { fileName, path } of context.precedingFiles) {
    const sizeBytes = await fileSystem.getFileSize(path)
    const md5 = await raceWithAbort(fileSystem.computeMd5(path), signal)
    files.push({ fileName, sizeBytes, md5 })
  }
  return files
}

function createManifestWriter(context: WriterContext): Writer {
  const sourceCountsByMetric = new Map<MetricKey, Map<string, number>>()

  return {
    writeSamples(samples, { key }) {
      const counts = sourceCountsByMetric.get(key) ?? new Map<string, number>()
      sourceCountsByMetric.set(key, counts)
      for (const { provenance } of samples) {
        counts.set(provenance.sourceName, (counts.get(provenance.sourceName) ?? 0) + 1)
      }
    },

    async finish(results) {
      const manifest = {
        app: APP_NAME,
        appVersion: context.environment.appVersion,
        store: context.health.storeName,
        ...buildFileHeader(context),
        sampleCount: sumValues(results.map(({ sampleCount }) => sampleCount)),
        metrics: results.map(({ metric, sampleCount }) => ({
          key: metric.key,
          unit: metric.unit,
          sampleCount,
          sources: [...(sourceCountsByMetric.get(metric.key) ?? [])].map(([sourceName, count]) => ({
            sourceName,
            sampleCount: count,
          })),
        })),
        unreadMetrics: results
          .filter(({ status }) => status !== "read")
          .map(({ metric, status }) => ({ key: metric.key, reason: status })),
        files: await describeFiles(context),
      }
      const text = `${JSON.stringify(manifest, null, 2)}\n`
      await writeFile(context.fileSystem, context.outputPath, text)
    },
  }
}

export const manifestFormat: WriterDefinition = {
  createWriter: createManifestWriter,
  estimateBytes: () => MANIFEST_BYTES,
}
