import { getErrorMessage } from "@/utils/errors"

import type { Writer } from "./writer"

/** An error together with the step, in the user's words, at which it happened. */
export class StepError extends Error {
  readonly step: string

  constructor(step: string, cause: unknown) {
    super(getErrorMessage(cause))
    this.step = step
  }
}

/** Attributes `error` to `step`, unless a nested step has already claimed it. */
export function toStepError(step: string, error: unknown): StepError {
  return error instanceof StepError ? error : new StepError(step, error)
}

export async function runStep<T>(step: string, action: () => Promise<T> | T): Promise<T> {
  try {
    return await action()
  } catch (error) {
    throw toStepError(step, error)
  }
}

/** Makes every error of `writer` name `step`, including those thrown while a metric is read. */
export function bindWriterToStep(writer: Writer, step: string): Writer {
  return {
    ...writer,
    beginMetric: (metric) => runStep(step, () => writer.beginMetric?.(metric)),
    writeSamples: (samples, metric) => runStep(step, () => writer.writeSamples?.(samples, metric)),
    endMetric: (result) => runStep(step, () => writer.endMetric?.(result)),
    finish: (results) => runStep(step, () => writer.finish(results)),
  }
}
