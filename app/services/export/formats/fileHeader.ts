import { createTimestampFormatter } from "@/utils/timestamps"

import type { WriterContext } from "../writer"

export interface FileHeader {
  generatedAt: string
  /** `start` is included and `end` is not. */
  range: { start: string; end: string; timeZone: string }
}

/** Returns the facts with which JSON, Markdown and the manifest describe a job. */
export function buildFileHeader({ job, timeZone }: WriterContext): FileHeader {
  const formatTimestamp = createTimestampFormatter(timeZone)
  return {
    generatedAt: job.createdAt,
    range: {
      start: formatTimestamp(job.range.start),
      end: formatTimestamp(job.range.end),
      timeZone: timeZone.name,
    },
  }
}
