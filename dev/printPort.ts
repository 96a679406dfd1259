/** The print server listens on the port after the app's. */
export function getPrintPort(appPort: number): number {
  return appPort + 1
}
