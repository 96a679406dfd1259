import { HealthError } from "@/services/health/healthError"
import { applyQueryPolicy } from "@/services/health/queryPolicy"
import { waitForTimeout } from "@/utils/scheduling"

import { createRefusingSource } from "../support/fixedSource"

function createSource(latest: () => Promise<null>, waitForForeground = async () => {}) {
  return applyQueryPolicy(
    { ...createRefusingSource(), latest },
    { waitForForeground, waitForTimeout: async () => {} },
  )
}

test("queries run one at a time", async () => {
  const events: string[] = []
  const source = createSource(async () => {
    events.push("start")
    await waitForTimeout(1)
    events.push("end")
    return null
  })
  await Promise.all([source.latest("heartRate"), source.latest("ecg")])
  expect(events).toEqual(["start", "end", "start", "end"])
})

test("a query waits until the app is in the foreground", async () => {
  const latest = jest.fn(async () => null)
  let enterForeground = () => {}
  const result = createSource(
    latest,
    () => new Promise((resolve) => (enterForeground = resolve)),
  ).latest("heartRate")
  await waitForTimeout(0)
  expect(latest).not.toHaveBeenCalled()
  enterForeground()
  expect(await result).toBeNull()
})

test.each(["quota", "suspended"] as const)(
  "a %s error that never clears is thrown in the end",
  async (code) => {
    const source = createSource(() => Promise.reject(new HealthError(code, "unavailable")))
    await expect(source.latest("heartRate")).rejects.toMatchObject({ code })
  },
)

test("an unknown error is thrown at once, and does not block the next query", async () => {
  const source = createSource(
    jest.fn().mockRejectedValueOnce(new Error("I/O error")).mockResolvedValue(null),
  )
  await expect(source.latest("heartRate")).rejects.toThrow("I/O error")
  expect(await source.latest("heartRate")).toBeNull()
})
