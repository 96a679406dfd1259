import { getErrorMessage } from "@/utils/errors"

import type { FileSystem } from "./ports"

export const NOT_ENOUGH_STORAGE = "Not enough storage"

const DISK_FULL_PATTERN = /ENOSPC|No space left|disk is full|Code=640\b/i
const NEARLY_FULL_BYTES = 1_000_000

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes()
  if (freeBytes !== null && freeBytes < requiredBytes) throw new Error(NOT_ENOUGH_STORAGE)
}

/**
 * Returns the message to show for `error`. Call it before deleting partial files: iOS translates
 * its file errors, so the free space is checked as well as the text.
 */
export async function describeFailure(error: unknown, fileSystem: FileSystem): Promise<string> {
  const message = getErrorMessage(error)
  const freeBytes = await fileSystem.getFreeBytes().catch(() => null)
  const isDiskFull = DISK_FULL_PATTERN.test(message) || (freeBytes ?? Infinity) < NEARLY_FULL_BYTES
  return isDiskFull ? NOT_ENOUGH_STORAGE : message
}
