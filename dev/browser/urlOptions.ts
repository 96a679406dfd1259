export interface UrlOptions {
  scenario: string
  textScale: number
}

export function readUrlOptions(): UrlOptions {
  const parameters = new URLSearchParams(location.search)
  return {
    scenario: parameters.get("scenario") ?? "everyday",
    textScale: Number(parameters.get("textScale") ?? 1),
  }
}

/** Sets one option in the URL, which reloads the page. */
export function setUrlOption(name: keyof UrlOptions, value: string): void {
  const parameters = new URLSearchParams(location.search)
  parameters.set(name, value)
  location.search = parameters.toString()
}
