import BetterSqlite from "better-sqlite3"
import { parse } from "csv-parse/sync"

export function readCsvRows(bytes: Buffer): Record<string, string>[] {
  return parse(bytes, { columns: true })
}

export function querySqlite(bytes: Buffer, sql: string): Record<string, unknown>[] {
  const database = new BetterSqlite(bytes)
  const rows = database.prepare<[], Record<string, unknown>>(sql).all()
  database.close()
  return rows
}

/** Returns the header and body rows of the first table after `heading`. */
export function readMarkdownTable(markdown: string, heading: string): string[][] {
  const blocks = markdown.trimEnd().split("\n\n")
  const table = blocks.slice(blocks.indexOf(heading)).find((block) => block.startsWith("|"))
  if (!blocks.includes(heading) || !table)
    throw new Error(`No table follows the heading "${heading}"`)
  const [header, , ...rows] = table.split("\n").map((line) => line.slice(1, -1).split("|"))
  return [header, ...rows]
}
