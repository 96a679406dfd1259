import { mkdtempSync } from "node:fs"
import { join } from "node:path"

/** Creates a directory inside the one that the test run deletes when it ends. */
export function createTestDirectory(): string {
  const rootDirectory = process.env.TEST_ROOT_DIRECTORY
  if (!rootDirectory)
    throw new Error("TEST_ROOT_DIRECTORY is not set: expected the global setup to have run")
  return mkdtempSync(join(rootDirectory, "test-"))
}
