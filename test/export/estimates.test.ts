import { estimateOutputBytes } from "@/services/export/estimates"
import { createScopeSize } from "@/services/export/scopeSize"

import {
  ALL_FORMATS,
  createRealisticSource,
  runTestExport,
  selectFormats,
} from "../support/jobHarness"

const TIMEOUT_MS = 600_000

test.each([
  ["a month", "2025-12-02"],
  ["a year", "2025-01-01"],
  ["ten years", "2016-01-01"],
])(
  "estimates are within a quarter of the real size for %s of sample data",
  async (_, startDate) => {
    const setup = { health: createRealisticSource(), dates: [startDate, "2025-12-31"] }
    const ratios = {}
    for (const output of [
      ALL_FORMATS,
      { kind: "ai", aiDepth: "summary" },
      { kind: "ai", aiDepth: "complete" },
    ]) {
      const { job, files, ports } = await runTestExport({ ...setup, output })
      await ports.fileSystem.deletePath("exports")
      const counts = {}
      for (const key of job.metricKeys)
        counts[key] = await setup.health.count(key, job.range.start, job.range.end)
      const scope = createScopeSize(counts, job.range)

      if (output.kind === "ai") {
        ratios[output.aiDepth] =
          estimateOutputBytes(output, scope) / files.reduce((sum, file) => sum + file.sizeBytes, 0)
      } else {
        for (const { format, sizeBytes } of files)
          ratios[format] = estimateOutputBytes(selectFormats(format), scope) / sizeBytes
      }
    }
    expect(Object.keys(ratios)).toHaveLength(7)
    expect(Object.entries(ratios).filter(([, ratio]) => Math.abs(ratio - 1) > 0.25)).toEqual([])
  },
  TIMEOUT_MS,
)
