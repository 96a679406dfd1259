import { REPORT_LABELS } from "@/constants/labels"
import { countScopeSamples } from "@/services/export/scopeSize"
import type { Writer, WriterContext, WriterDefinition } from "@/services/export/writer"
import type { EpochDay } from "@/utils/calendar"
import { memoizeByKey } from "@/utils/memoize"
import { roundToDecimals } from "@/utils/numbers"
import { getLocalDay } from "@/utils/timeZone"

import { createHeading, createSpacer, type PageFlow } from "./pageFlow"
import { DAY_PART_RULES, getDayPart, listMeanRows, type PressureReading } from "./pressureMeans"
import { printReport } from "./printReport"
import { PDF_BASE_BYTES } from "./reportSize"
import { formatCountedNoun, formatDay, formatTime } from "./reportText"
import { FONT_SIZE } from "./svg"
import { createTable, startLongTable, type TableColumn } from "./table"
import { truncateText } from "./textLayout"

interface LogEntry extends PressureReading {
  day: EpochDay
}

const READING_BYTES = 85
const SOURCE_WIDTH = 50

const MEAN_COLUMNS = [
  "Systolic mean (mmHg)",
  "Systolic count",
  "Diastolic mean (mmHg)",
  "Diastolic count",
].map((header): TableColumn => ({ header, weight: 1, isRightAligned: true }))

const LOG_COLUMNS: TableColumn[] = [
  { header: "Date", weight: 28 },
  { header: "Time", weight: 16 },
  { header: "Part of day", weight: 22 },
  { header: "Systolic (mmHg)", weight: 26, isRightAligned: true },
  { header: "Diastolic (mmHg)", weight: 30, isRightAligned: true },
  { header: "Source", weight: 56, isRightAligned: true },
]

function formatPressure(value: number | null): string {
  return value === null ? "" : String(roundToDecimals(value, 1))
}

async function addMeans(
  flow: PageFlow,
  entries: readonly LogEntry[],
  context: WriterContext,
): Promise<void> {
  const firstDay = entries[0].day
  const rules = `${DAY_PART_RULES} The first day is the first with a reading: ${formatDay(firstDay)}. Every reading counts once.`
  flow.addBlock(createHeading("Means", rules, flow.width))

  const tables = [
    { header: "All days", included: entries },
    { header: "Without the first day", included: entries.filter(({ day }) => day !== firstDay) },
  ]
  for (const { header, included } of tables) {
    await context.yieldIfDue()
    flow.addBlock(createSpacer(2))
    flow.addBlock(
      createTable([{ header, weight: 1 }, ...MEAN_COLUMNS], listMeanRows(included), flow.width),
    )
  }
}

async function addLog(
  flow: PageFlow,
  entries: readonly LogEntry[],
  context: WriterContext,
): Promise<void> {
  const dayCount = new Set(entries.map(({ day }) => day)).size
  const caption = `${formatCountedNoun(entries.length, "reading")} on ${formatCountedNoun(dayCount, "day")}.`
  const appendRow = startLongTable(
    flow,
    createHeading("Readings", caption, flow.width),
    LOG_COLUMNS,
  )
  const fitSourceName = memoizeByKey((name: string) =>
    truncateText(name, SOURCE_WIDTH, FONT_SIZE.body),
  )

  for (const [index, { sample, day, dayPart }] of entries.entries()) {
    await context.yieldIfDue()
    const cells = [
      formatDay(day),
      formatTime(sample.start, context.timeZone),
      dayPart,
      formatPressure(sample.systolic),
      formatPressure(sample.diastolic),
      fitSourceName(sample.provenance.sourceName),
    ]
    const isLastOfDay = entries[index + 1]?.day !== day
    appendRow(cells, isLastOfDay)
  }
}

function createBloodPressureWriter(context: WriterContext): Writer {
  const { timeZone } = context
  const entries: LogEntry[] = []

  async function addBody(flow: PageFlow): Promise<void> {
    await addMeans(flow, entries, context)
    await addLog(flow, entries, context)
  }

  return {
    writeSamples(samples) {
      for (const sample of samples) {
        const day = getLocalDay(sample.start, timeZone)
        entries.push({ sample, day, dayPart: getDayPart(sample.start, timeZone) })
      }
    },
    finish: () =>
      printReport(
        { title: REPORT_LABELS.bloodPressure, orientation: "portrait", addBody },
        context,
      ),
  }
}

export const bloodPressureReport: WriterDefinition = {
  createWriter: createBloodPressureWriter,
  estimateBytes: (scope) =>
    PDF_BASE_BYTES + READING_BYTES * countScopeSamples(scope, "bloodPressure"),
}
