import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

/** Gives the test run one temporary directory, which is deleted when the runner exits. */
export default function setUpTestRun(): void {
  const directory = mkdtempSync(join(tmpdir(), "heartsheet-"))
  process.env.TEST_ROOT_DIRECTORY = directory
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }))
}
