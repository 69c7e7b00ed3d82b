import type { BrowserGateway } from '@/gateways/browser/BrowserGateway';

export class FakeBrowserGateway implements BrowserGateway {
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  /** `openUrl` lets the development build show the article as well as record it. */
  constructor(private readonly openUrl?: (url: string) => Promise<unknown>) {}

  async openArticle(url: string): Promise<void> {
    this.openedUrls.push(url);
    await this.openUrl?.(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
