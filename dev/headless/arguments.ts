import { parseArgs } from "node:util"

import { METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import { AI_DEPTHS, DATA_FORMATS, type OutputSelection, REPORT_TYPES } from "@/services/export/job"
import type { RangeSelection } from "@/utils/ranges"

export interface ExportArguments {
  source: string
  rangeSelection: RangeSelection
  outputDirectory: string
  metricKeys: readonly MetricKey[]
  region: string | null
  output: OutputSelection
}

const USAGE = `Usage: npm run -s export -- --source SOURCE --from YYYY-MM-DD --to YYYY-MM-DD --out DIR
         [--metrics KEY,...] [--region US] JOB
SOURCE   sample | sample:N | the path of an Apple Health export (zip, directory or XML)
JOB      --formats ${DATA_FORMATS.join(",")} [--no-stats]
         --report ${REPORT_TYPES.join("|")}
         --ai ${AI_DEPTHS.join("|")}
         --backup`

const STRING = { type: "string" } as const
const BOOLEAN = { type: "boolean" } as const

function parseChoice<T extends string>(text: string, choices: readonly T[], name: string): T {
  const choice = choices.find((candidate) => candidate === text.trim())
  if (!choice) throw new Error(`Unknown ${name} "${text}": expected one of ${choices.join(", ")}`)
  return choice
}

function parseChoices<T extends string>(text: string, choices: readonly T[], name: string): T[] {
  return text.split(",").map((item) => parseChoice(item, choices, name))
}

function requireOption(value: string | undefined, name: string): string {
  if (!value) throw new Error(`Missing option --${name}\n${USAGE}`)
  return value
}

export function parseExportArguments(args: string[]): ExportArguments {
  const { values } = parseArgs({
    args,
    options: {
      "source": STRING,
      "from": STRING,
      "to": STRING,
      "out": STRING,
      "metrics": STRING,
      "region": STRING,
      "formats": STRING,
      "no-stats": BOOLEAN,
      "report": STRING,
      "ai": STRING,
      "backup": BOOLEAN,
    },
  })
  const { formats, report, ai, backup, metrics, region } = values

  const outputs: OutputSelection[] = []
  if (formats !== undefined) {
    const includeStats = !values["no-stats"]
    outputs.push({
      kind: "data",
      formats: parseChoices(formats, DATA_FORMATS, "format"),
      includeStats,
    })
  }
  if (report !== undefined)
    outputs.push({ kind: "report", reportType: parseChoice(report, REPORT_TYPES, "report") })
  if (ai !== undefined)
    outputs.push({ kind: "ai", aiDepth: parseChoice(ai, AI_DEPTHS, "AI depth") })
  if (backup) outputs.push({ kind: "backup" })
  if (outputs.length !== 1) {
    throw new Error(`Expected exactly one of --formats, --report, --ai and --backup\n${USAGE}`)
  }
  if (values["no-stats"] && formats === undefined) throw new Error("--no-stats requires --formats")
  if (region !== undefined && !/^[a-z]{2}$/i.test(region)) {
    throw new Error(`Invalid region "${region}": expected a two-letter code, such as US`)
  }

  return {
    source: requireOption(values.source, "source"),
    rangeSelection: {
      preset: "custom",
      startDate: requireOption(values.from, "from"),
      endDate: requireOption(values.to, "to"),
    },
    outputDirectory: requireOption(values.out, "out"),
    metricKeys: metrics === undefined ? METRIC_KEYS : parseChoices(metrics, METRIC_KEYS, "metric"),
    region: region ?? null,
    output: outputs[0],
  }
}
