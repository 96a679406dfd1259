import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import * as ts from "typescript"

import { createRealisticSource, runTestExport } from "./support/jobHarness"
import { findJudgementWords } from "./support/judgementWords"

function listLiterals(path: string): string[] {
  const literals: string[] = []
  function visitNode(node: ts.Node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
      literals.push(node.text)
    ts.forEachChild(node, visitNode)
  }
  visitNode(ts.createSourceFile(path, readFileSync(path, "utf8"), ts.ScriptTarget.Latest))
  return literals
}

test("the word list catches judgements, and not words that contain one", () => {
  expect(findJudgementWords("A Normal rate, at high risk; access allowed below")).toEqual([
    "Normal",
    "high",
    "risk",
  ])
})

test("no text in the app's source holds a judgement word", () => {
  const paths = readdirSync("app", { recursive: true }).filter((path) => /\.tsx?$/.test(path))
  const literals = ["app.config.ts", ...paths.map((path) => join("app", path))].flatMap(
    listLiterals,
  )
  expect(literals).toContain("No exports yet.")
  expect(literals.flatMap(findJudgementWords)).toEqual([])
})

test.each([
  { kind: "backup" },
  { kind: "ai", aiDepth: "summary" },
  { kind: "ai", aiDepth: "complete" },
])("no text file of %j holds a judgement word", async (output) => {
  const { files, ports } = await runTestExport({
    health: createRealisticSource(),
    output,
    metricKeys: ["ecg", "vo2Max"],
    dates: ["2025-01-01", "2025-06-30"],
  })
  const textFiles = files.filter(({ format }) => format !== "xlsx" && format !== "sqlite")
  expect(textFiles).not.toEqual([])
  for (const { path } of textFiles)
    expect(findJudgementWords(await ports.fileSystem.readText(path))).toEqual([])
})
