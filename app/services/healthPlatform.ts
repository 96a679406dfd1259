import type { HealthSource } from "./health/healthSource"
import type { SystemServices } from "./services"

/** The services that differ between iOS and Android. */
export interface HealthPlatform extends Pick<
  SystemServices,
  "openHealthSettings" | "subscribeToPrivacyRequests"
> {
  source: HealthSource
}
