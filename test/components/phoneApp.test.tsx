import "react-native-gesture-handler/jestSetup"

import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { AppState, RefreshControl } from "react-native"

import { App } from "@/App"
import { createIntlTimeZone } from "@/utils/intlTimeZone"

import { createNodeFileSystem } from "../../dev/node/nodeFileSystem"
import storedState from "../stores/storedState.v1.json"
import { createKnownSource } from "../support/knownSource"
import { createTestDirectory } from "../support/testDirectory"
import { createTestServices } from "../support/testServices"

// These gestures and system events exist only on a phone, so they run on React Native's own
// components.

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("expo-localization", () => ({
  useLocales: () => [{ languageTag: "en-US" }],
  useCalendars: () => [{ uses24hourClock: false }],
}))

const NOW = Date.parse("2026-01-15T12:00:00Z")
const QUERY_OPTIONS = { timeout: 30_000 }

async function renderHome() {
  const health = createKnownSource(NOW - 3_600_000)
  const timeZone = createIntlTimeZone("UTC")
  const services = createTestServices({
    health,
    fileSystem: createNodeFileSystem(createTestDirectory()),
    yieldIfDue: async () => {},
    environment: { getCurrentTime: () => NOW, getTimeZone: () => timeZone },
  })
  await services.storage.setItem("heartsheet.state", JSON.stringify(storedState))
  render(<App services={services} />)
  await screen.findByText("3 samples", {}, QUERY_OPTIONS)
  return health
}

test("pulling Home down reads the store again", async () => {
  const health = await renderHome()
  health.count = async () => 4
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
  expect(screen.getByText("4 samples")).toBeOnTheScreen()
})

test("returning to the app reads the store again", async () => {
  const health = await renderHome()
  health.count = async () => 5
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener)
  await act(async () => listeners.at(-1)!("active"))
  expect(await screen.findByText("5 samples", {}, QUERY_OPTIONS)).toBeOnTheScreen()
})

test("a screen reader's Delete action removes a job from History", async () => {
  await renderHome()
  fireEvent.press(screen.getByRole("button", { name: "History" }))
  const row = await screen.findByRole("button", { name: /^Data export/ }, QUERY_OPTIONS)
  expect(row.props.accessibilityActions).toEqual([{ name: "delete", label: "Delete" }])
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } })
  await waitFor(
    () => expect(screen.queryByText(/^Data export/)).not.toBeOnTheScreen(),
    QUERY_OPTIONS,
  )
})
