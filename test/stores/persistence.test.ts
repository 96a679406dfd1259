import versionOne from "./storedState.v1.json"
import { createServices, launchApp, runToEnd, waitUntil } from "./storeHarness"

const STORAGE_KEY = "heartsheet.state"

// storedState.v1.json is what users have stored. Never edit it: every later version must open it.
test("format version 1 opens whole", async () => {
  const services = createServices()
  await services.storage.setItem(STORAGE_KEY, JSON.stringify(versionOne))
  expect((await launchApp(services)).history.getState()).toMatchObject(versionOne.state)
})

describe.each([
  ["cut off", (text: string) => text.slice(0, 200)],
  ["of the wrong shape", () => '{"version":1,"state":{"jobs":7}}'],
  [
    "from a newer version",
    (text: string) => text.replace('"version":1', '"version":2').replace('"done"', '"reading"'),
  ],
  [
    "naming a directory outside its own",
    (text: string) => text.replace(/"id":"[^"]*"/, '"id":"."').replace('"done"', '"failed"'),
  ],
])("stored state that is %s", (_, damageText) => {
  async function launchAfterDamage() {
    const services = createServices()
    const job = await runToEnd(await launchApp(services))
    const filesBefore = await services.fileSystem.listFiles(".")
    const damagedText = damageText((await services.storage.getItem(STORAGE_KEY))!)
    await services.storage.setItem(STORAGE_KEY, damagedText)
    return { services, job, filesBefore, damagedText, stores: await launchApp(services) }
  }

  test("deletes no file, on this launch or the next", async () => {
    const { services, filesBefore } = await launchAfterDamage()
    await launchApp(services)
    expect(await services.fileSystem.listFiles(".")).toEqual(filesBefore)
  })

  test("is rebuilt from the jobs' own records", async () => {
    const { stores, job } = await launchAfterDamage()
    expect(stores.history.getState()).toMatchObject({ jobs: [job], files: [{ jobId: job.id }] })
  })

  test("is kept under another key", async () => {
    const { services, damagedText } = await launchAfterDamage()
    expect(await services.storage.getItem(`${STORAGE_KEY}.unreadable`)).toBe(damagedText)
  })
})

test("a failed save is shown", async () => {
  const services = createServices()
  const { history, toast } = await launchApp(services)
  services.storage.setItem = () => Promise.reject(new Error("database or disk is full"))
  history.getState().updateSettings({ hasSeenWelcome: true })
  await waitUntil(() => toast.getState().message)
  expect(toast.getState().message).toBe("History couldn't be saved. database or disk is full")
})

test("a failed save is made again at the next change", async () => {
  const services = createServices()
  const { history, toast } = await launchApp(services)
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("I/O error"))
  history.getState().updateSettings({ hasSeenWelcome: true })
  await waitUntil(() => toast.getState().message)
  await history.getState().checkFilesExist()
  expect((await launchApp(services)).history.getState().settings.hasSeenWelcome).toBe(true)
})

test("state that has not changed is not written again", async () => {
  const services = createServices()
  await runToEnd(await launchApp(services))
  const setItem = jest.spyOn(services.storage, "setItem")
  await (await launchApp(services)).history.getState().checkFilesExist()
  expect(setItem).not.toHaveBeenCalled()
})

test("a job that finished but could not be saved keeps its files at the next launch", async () => {
  const services = createServices()
  const { setItem } = services.storage
  services.storage.setItem = (key, text) =>
    text.includes('"done"') ? Promise.reject(new Error("I/O error")) : setItem(key, text)
  const job = await runToEnd(await launchApp(services))
  services.storage.setItem = setItem

  const { jobs, files } = (await launchApp(services)).history.getState()
  expect(jobs).toEqual([job])
  expect(await services.fileSystem.getFileSize(files[0].path)).toBe(files[0].sizeBytes)
})
