import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { DeviceBrowserGateway } from '@/gateways/browser/DeviceBrowserGateway';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

describe('DeviceBrowserGateway', () => {
  it('opens an article in the in-app browser', async () => {
    await new DeviceBrowserGateway().openArticle('https://outlet.example/a');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://outlet.example/a', expect.anything());
  });

  it("opens the app's page in the system settings", async () => {
    await new DeviceBrowserGateway().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
