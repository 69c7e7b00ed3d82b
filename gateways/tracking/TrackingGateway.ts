/**
 * The system's permission for cross-app tracking. Android has none and always grants it, so the
 * permission is never a substitute for the `trackingConsent` setting.
 */
export interface TrackingGateway {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt on iOS, once per install. */
  requestPermission(): Promise<boolean>;
}
