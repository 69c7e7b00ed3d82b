export interface BrowserGateway {
  /** Opens an http(s) URL in the in-app browser. */
  openArticle(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
