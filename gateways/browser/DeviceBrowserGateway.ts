import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { BrowserGateway } from './BrowserGateway';

export class DeviceBrowserGateway implements BrowserGateway {
  async openArticle(url: string): Promise<void> {
    await openBrowserAsync(url, { dismissButtonStyle: 'close', showTitle: true });
  }

  async openSystemSettings(): Promise<void> {
    await Linking.openSettings();
  }
}
