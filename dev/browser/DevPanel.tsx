import type { ReactElement } from "react"

import { SCENARIOS } from "./scenarios"
import { readUrlOptions, setUrlOption } from "./urlOptions"

interface DevPanelProps {
  status: string
  onOpenArchive(file: File): void
}

const TEXT_SCALES = [1, 1.3, 2]

async function resetApp(): Promise<void> {
  localStorage.clear()
  const root = await navigator.storage.getDirectory()
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true })
  location.reload()
}

export function DevPanel({ status, onOpenArchive }: DevPanelProps): ReactElement {
  const { scenario, textScale } = readUrlOptions()
  return (
    <aside aria-label="Dev panel">
      <strong>Dev panel</strong>
      <label>
        Scenario
        <select value={scenario} onChange={({ target }) => setUrlOption("scenario", target.value)}>
          {Object.entries(SCENARIOS).map(([name, { label }]) => (
            <option key={name} value={name}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Text size
        <select
          value={textScale}
          onChange={({ target }) => setUrlOption("textScale", target.value)}
        >
          {TEXT_SCALES.map((scale) => (
            <option key={scale} value={scale}>{`${scale}×`}</option>
          ))}
        </select>
      </label>
      <label>
        Apple Health export (zip or XML)
        <input
          type="file"
          accept=".zip,.xml"
          onChange={({ target }) => target.files?.[0] && onOpenArchive(target.files[0])}
        />
      </label>
      <button onClick={resetApp}>Reset to a fresh install</button>
      <p>{status}</p>
    </aside>
  )
}
