import { REPORT_LABELS } from "@/constants/labels"
import { describeSymptoms } from "@/services/export/resultText"
import { countScopeSamples } from "@/services/export/scopeSize"
import type { Writer, WriterContext, WriterDefinition } from "@/services/export/writer"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { raceWithAbort } from "@/utils/cancellation"
import { splitIntoChunks } from "@/utils/collections"
import { roundToDecimals } from "@/utils/numbers"

import {
  drawGrid,
  drawTraceRow,
  GRID_WIDTH,
  MAJOR_GRID_MM,
  MM_PER_MILLIVOLT,
  MM_PER_SECOND,
  splitIntoRows,
  type TraceRow,
} from "./ecgGrid"
import { formatAverageHeartRate, RECENT_ECG_COUNT } from "./ecgTables"
import {
  type Block,
  CAPTION_STYLE,
  createParagraph,
  createSpacer,
  type PageFlow,
  stackBlocks,
} from "./pageFlow"
import { printReport } from "./printReport"
import { PDF_BASE_BYTES } from "./reportSize"
import { formatDateTime } from "./reportText"
import { FONT_SIZE } from "./svg"
import { truncateText } from "./textLayout"

const MAX_ROWS_PER_PAGE = 4
const CAPTION_HEIGHT = 9
const DEVICE_NAME_WIDTH = 100
const RECORDING_BYTES = 35_000

const PRINT_HINT = "Print at actual size (100%) to keep the scale."
const CUT_OFF_NOTICE = "Part of this trace goes beyond the grid and is drawn along its edge."
const NO_TRACE_NOTICE = "The health store holds no trace with a sampling rate for this recording."

function snapToMajorGrid(length: number): number {
  return Math.floor(length / MAJOR_GRID_MM) * MAJOR_GRID_MM
}

function createRecordingHeading(sample: Sample, { timeZone }: WriterContext): Block {
  const facts = [
    `Device classification: ${getEcgLabel(sample)}`,
    `Average heart rate: ${formatAverageHeartRate(sample)}`,
    `Symptoms logged: ${describeSymptoms(sample)}`,
  ]
  return stackBlocks([
    createSpacer(2),
    createParagraph(formatDateTime(sample.start, timeZone), GRID_WIDTH, {
      size: FONT_SIZE.heading,
      isBold: true,
    }),
    createParagraph(facts.join(" · "), GRID_WIDTH),
    createSpacer(2),
  ])
}

function describeTrace({ provenance }: Sample, { microvolts, samplingRateHz }: TraceRow): string {
  const device = provenance.deviceName || provenance.sourceName || "Not recorded"
  return [
    `${MM_PER_SECOND} mm/s`,
    `${MM_PER_MILLIVOLT} mm/mV`,
    "Calibration pulse 1 mV",
    "Single lead, similar to lead I",
    `${roundToDecimals(samplingRateHz, 3)} Hz`,
    `${roundToDecimals(microvolts.length / samplingRateHz, 1)} s`,
    `Device: ${truncateText(device, DEVICE_NAME_WIDTH, FONT_SIZE.small)}`,
  ].join(" · ")
}

/** Fills the rest of the page with a grid that holds `rows`. */
async function addTraceGrid(
  flow: PageFlow,
  sample: Sample,
  rows: readonly TraceRow[],
  context: WriterContext,
): Promise<void> {
  const height = snapToMajorGrid(flow.getRemainingHeight() - CAPTION_HEIGHT)
  let svg = drawGrid(height)
  let notice = PRINT_HINT
  for (const [index, row] of rows.entries()) {
    await context.yieldIfDue()
    const drawnRow = drawTraceRow(
      row,
      snapToMajorGrid(((index + 0.68) * height) / rows.length),
      height,
    )
    svg += drawnRow.svg
    if (drawnRow.isCutOff) notice = `${PRINT_HINT} ${CUT_OFF_NOTICE}`
  }
  const caption = createParagraph(
    `${describeTrace(sample, rows[0])}\n${notice}`,
    GRID_WIDTH,
    CAPTION_STYLE,
  )
  flow.addBlock(stackBlocks([{ height, svg }, createSpacer(1.5), caption]))
}

async function addRecording(flow: PageFlow, sample: Sample, context: WriterContext): Promise<void> {
  const trace = await raceWithAbort(context.health.readEcgTrace(sample), context.signal)
  const rows = trace.samplingRateHz ? splitIntoRows(trace.microvolts, trace.samplingRateHz) : []
  const heading = createRecordingHeading(sample, context)
  if (rows.length === 0) {
    flow.addBlock(stackBlocks([heading, createParagraph(NO_TRACE_NOTICE, GRID_WIDTH)]))
    flow.breakPage()
  }
  for (const pageRows of splitIntoChunks(rows, MAX_ROWS_PER_PAGE)) {
    flow.addBlock(heading)
    await addTraceGrid(flow, sample, pageRows, context)
    flow.breakPage()
  }
}

function createEcgWriter(context: WriterContext): Writer {
  const { ecgUuids } = context.reportOptions
  let recordings: Sample[] = []

  async function addBody(flow: PageFlow): Promise<void> {
    for (const sample of [...recordings].reverse()) await addRecording(flow, sample, context)
  }

  return {
    writeSamples(samples) {
      recordings = ecgUuids
        ? [...recordings, ...samples.filter(({ uuid }) => ecgUuids.includes(uuid))]
        : [...recordings, ...samples].slice(-RECENT_ECG_COUNT)
    },
    async finish() {
      if (ecgUuids && recordings.length < ecgUuids.length) {
        throw new Error("A recording that you chose is no longer in this range. Choose again.")
      }
      await printReport({ title: REPORT_LABELS.ecg, orientation: "landscape", addBody }, context)
    },
  }
}

export const ecgReport: WriterDefinition = {
  createWriter: createEcgWriter,
  estimateBytes: (scope) =>
    PDF_BASE_BYTES + RECORDING_BYTES * Math.min(countScopeSamples(scope, "ecg"), RECENT_ECG_COUNT),
}
