import type { ExportJob, JobRequest, ReportOptions } from "@/services/export/job"
import type { HealthSource } from "@/services/health/healthSource"
import type { Services } from "@/services/services"
import { prepareLaunch } from "@/stores/launch"
import { createStores, type Stores } from "@/stores/stores"
import { DAY_MS } from "@/utils/calendar"
import { waitForTimeout } from "@/utils/scheduling"

import { createTestPorts, selectFormats, TEST_NOW } from "../support/jobHarness"
import { createKnownSource } from "../support/knownSource"
import { createTestServices } from "../support/testServices"

export const KNOWN_SOURCE = createKnownSource(TEST_NOW - DAY_MS)

export const REQUEST: JobRequest = {
  output: selectFormats("csv"),
  rangePreset: "week",
  range: { start: TEST_NOW - 7 * DAY_MS, end: TEST_NOW },
  metricKeys: ["heartRate"],
}

export function createHangingSource(): HealthSource {
  return { ...KNOWN_SOURCE, readPage: () => new Promise(() => {}) }
}

export function createServices(health = KNOWN_SOURCE, directory?: string): Services {
  return createTestServices(createTestPorts({ health }, directory))
}

export async function launchApp(services: Services): Promise<Stores> {
  const stores = createStores(services)
  await prepareLaunch(stores)
  return stores
}

export async function waitUntil(isMet: () => unknown): Promise<void> {
  while (!isMet()) await waitForTimeout(1)
}

export async function runToEnd(
  { runner, history }: Stores,
  request = REQUEST,
  reportOptions?: ReportOptions,
): Promise<ExportJob> {
  runner.getState().startJob(request, reportOptions)
  await waitUntil(() => runner.getState().activeJobId === null)
  return history.getState().jobs[0]
}
