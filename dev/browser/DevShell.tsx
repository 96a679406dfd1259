import { type ReactElement, useState } from "react"

import { App } from "@/App"
import { getErrorMessage } from "@/utils/errors"

import { listBlobFiles } from "../archive/archiveFiles"
import { loadArchiveSource } from "../archive/archiveSource"

import { createBrowserServices } from "./browserServices"
import { DevPanel } from "./DevPanel"
import { FRAMED_MIN_WIDTH, PHONE_WIDTH } from "./phoneDimensions"
import { type Scenario, SCENARIOS } from "./scenarios"
import { readUrlOptions } from "./urlOptions"

function getUrlScenario(): Scenario {
  const name = readUrlOptions().scenario
  if (name in SCENARIOS) return SCENARIOS[name]
  throw new Error(
    `Unknown scenario "${name}": expected one of ${Object.keys(SCENARIOS).join(", ")}`,
  )
}

/** Shows the app at a phone's size, and the dev panel beside it if the window is wide enough. */
export function DevShell(): ReactElement {
  const [status, setStatus] = useState("")
  const [services, setServices] = useState(() => createBrowserServices(getUrlScenario(), setStatus))
  const [launchCount, setLaunchCount] = useState(1)

  async function openArchive(file: File): Promise<void> {
    setStatus(`Reading ${file.name}…`)
    try {
      const source = await loadArchiveSource(await listBlobFiles(file.name, file))
      setServices(
        createBrowserServices({ label: file.name, createSource: () => source }, setStatus),
      )
      setLaunchCount((count) => count + 1)
      setStatus(`Using ${file.name} until the page reloads.`)
    } catch (error) {
      setStatus(getErrorMessage(error))
    }
  }

  return (
    <>
      <style>{SHELL_CSS}</style>
      <main>
        <App key={launchCount} services={services} />
      </main>
      <DevPanel status={status} onOpenArchive={openArchive} />
    </>
  )
}

const SHELL_CSS = `
:root { color-scheme: light dark }
main { display: flex; width: 100%; height: 100% }
aside { display: none }
@media (min-width: ${FRAMED_MIN_WIDTH}px) {
  #root { align-items: center; justify-content: center; gap: 32px }
  body > div:has([aria-modal]) { position: fixed; top: 50%; left: calc(50% - 146px); height: 100%; transform: translate(-50%, -50%) }
  main, body > div:has([aria-modal]) { width: ${PHONE_WIDTH}px; max-height: 844px; overflow: hidden; border-radius: 24px; outline: 1px solid #8886 }
  aside { display: grid; gap: 16px; width: 260px; font: 14px system-ui }
  aside label { display: grid; gap: 4px }
}`
