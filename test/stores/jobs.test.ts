import { renameSync } from "node:fs"

import { isJobActive } from "@/services/export/job"
import { zipJobFiles } from "@/services/export/zipJobFiles"
import { createIntlTimeZone } from "@/utils/intlTimeZone"

import { createTestPorts } from "../support/jobHarness"
import { createTestDirectory } from "../support/testDirectory"

import {
  createHangingSource,
  createServices,
  KNOWN_SOURCE,
  launchApp,
  REQUEST,
  runToEnd,
  waitUntil,
} from "./storeHarness"

describe("a running job", () => {
  async function startHangingJob() {
    const services = createServices(createHangingSource())
    const stores = await launchApp(services)
    const jobId = stores.runner.getState().startJob(REQUEST)!
    await waitUntil(() => stores.runner.getState().state === "reading")
    expect(await services.fileSystem.listFiles(".")).not.toEqual([])
    return { services, stores, jobId }
  }

  test("refuses a second start", async () => {
    const { stores } = await startHangingJob()
    expect(stores.runner.getState().startJob(REQUEST)).toBeNull()
    expect(stores.history.getState().jobs).toHaveLength(1)
  })

  test("can be deleted, and leaves nothing behind", async () => {
    const { services, stores, jobId } = await startHangingJob()
    await stores.runner.getState().deleteJob(jobId)
    expect(stores.history.getState().jobs).toEqual([])
    expect(await services.fileSystem.listFiles(".")).toEqual([])
  })

  test("is failed, with its files gone, at the launch after the app was killed", async () => {
    const { services } = await startHangingJob()
    const { history } = await launchApp(services)
    expect(history.getState().jobs).toMatchObject([
      { state: "failed", errorMessage: "The app was closed before this export finished." },
    ])
    expect(await services.fileSystem.listFiles(".")).toEqual([])
  })

  test("holds the wake lock until it ends", async () => {
    const services = createServices()
    const releaseWakeLock = jest.fn()
    services.system.acquireWakeLock = () => releaseWakeLock
    const stores = await launchApp(services)
    stores.runner.getState().startJob(REQUEST)
    expect(releaseWakeLock).not.toHaveBeenCalled()
    await waitUntil(() => !stores.history.getState().jobs.some(isJobActive))
    expect(releaseWakeLock).toHaveBeenCalledTimes(1)
  })
})

describe("a failed job", () => {
  const REPORT_REQUEST = { ...REQUEST, output: { kind: "report", reportType: "timeline" } } as const

  async function runFailingJob(request = REQUEST) {
    const readPage = () => Promise.reject(new Error("Read error"))
    const services = createServices({ ...KNOWN_SOURCE, readPage })
    const stores = await launchApp(services)
    const job = await runToEnd(stores, request)
    expect(job.state).toBe("failed")
    return { services, stores, job }
  }

  test("can be retried after a relaunch", async () => {
    const { services, job } = await runFailingJob()
    expect((await launchApp(services)).runner.getState().canRetryJob(job)).toBe(true)
  })

  test("that is a report can be retried only until a relaunch", async () => {
    const { services, stores, job } = await runFailingJob(REPORT_REQUEST)
    expect(stores.runner.getState().canRetryJob(job)).toBe(true)
    expect((await launchApp(services)).runner.getState().canRetryJob(job)).toBe(false)
  })

  test("cannot be retried in a time zone that moves its dates", async () => {
    const { services, stores, job } = await runFailingJob()
    services.environment.getTimeZone = () => createIntlTimeZone("Pacific/Auckland")
    expect(stores.runner.getState().canRetryJob(job)).toBe(false)
  })
})

describe("finished jobs", () => {
  test("the same export twice gives two independent files", async () => {
    const services = createServices()
    const stores = await launchApp(services)
    const firstJob = await runToEnd(stores)
    await runToEnd(stores)
    await stores.runner.getState().deleteJob(firstJob.id)

    const [file, ...otherFiles] = stores.history.getState().files
    expect(otherFiles).toEqual([])
    expect(await services.fileSystem.getFileSize(file.path)).toBe(file.sizeBytes)
  })

  test("a file deleted outside the app is marked as missing", async () => {
    const services = createServices()
    const stores = await launchApp(services)
    await runToEnd(stores)
    const [file] = stores.history.getState().files
    await services.fileSystem.deletePath(file.path)
    await stores.history.getState().checkFilesExist()
    expect([...stores.history.getState().missingFileIds]).toEqual([file.id])
  })

  test("files are still found after the document directory moves", async () => {
    const directory = createTestDirectory()
    const services = createServices(undefined, directory)
    await runToEnd(await launchApp(services))
    renameSync(directory, `${directory}-moved`)

    const { history } = await launchApp({
      ...services,
      ...createTestPorts(services, `${directory}-moved`),
    })
    await history.getState().checkFilesExist()
    expect(history.getState().files).toHaveLength(1)
    expect(history.getState().missingFileIds.size).toBe(0)
  })

  test.each([
    [
      "deleting one of its files",
      (_, stores) => stores.history.getState().deleteFile(stores.history.getState().files[0]),
    ],
    ["the next launch", (services) => launchApp(services)],
  ])("a Share all zip is removed by %s", async (_, runAction) => {
    const services = createServices()
    const stores = await launchApp(services)
    const zipPath = await zipJobFiles(
      await runToEnd(stores),
      services,
      new AbortController().signal,
    )
    await runAction(services, stores)
    expect(await services.fileSystem.getFileSize(zipPath)).toBeNull()
  })

  test("a report's name and note are stored only in its file", async () => {
    const services = createServices()
    const stores = await launchApp(services)
    await runToEnd(
      stores,
      { ...REQUEST, output: { kind: "report", reportType: "doctorVisit" } },
      { name: "SecretName", note: "SecretNote", ecgUuids: null },
    )

    expect(await services.storage.getItem("heartsheet.state")).not.toContain("Secret")
    for (const { relativePath } of await services.fileSystem.listFiles(".")) {
      expect((await services.fileSystem.readText(relativePath)).includes("Secret")).toBe(
        relativePath.endsWith(".pdf"),
      )
    }
  })
})
