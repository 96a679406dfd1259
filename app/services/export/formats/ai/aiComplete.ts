import { buildFileName } from "../../paths"
import type { WriterDefinition } from "../../writer"
import { writeMarkdown } from "../markdownBlocks"

import { estimatePreambleBytes, renderPreamble } from "./aiPreamble"

const COMPANION_NOTES = [
  "- `metrics` has one entry per metric, with its `key`, `unit`, `samples` and `stats`.",
  "- A sample has `uuid`, `start` and `end` (ISO 8601 with offset), `value`, and its source and device.",
  "- Blood pressure has `systolic` and `diastolic` in place of `value`.",
  "- An ECG has `ecgClassification`, `ecgSamplingRateHz` and `ecgVoltagesMicrovolts`.",
]

/** The Markdown half of the Complete depth. The JSON writer produces its companion. */
export const aiCompleteFormat: WriterDefinition = {
  createWriter: (context) => ({
    async finish(results) {
      const blocks = [
        ...(await renderPreamble("complete", results, context)),
        "## Samples",
        `Every sample is in the companion file \`${buildFileName(context.job, "ai-complete", "json")}\`.`,
        COMPANION_NOTES.join("\n"),
      ]
      await writeMarkdown(blocks, context)
    },
  }),
  estimateBytes: estimatePreambleBytes,
}
