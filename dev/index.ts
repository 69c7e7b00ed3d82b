import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openBrowserAsync } from 'expo-web-browser';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { DeviceAppearanceGateway } from '@/gateways/appearance/DeviceAppearanceGateway';
import { DeviceNetworkGateway } from '@/gateways/network/DeviceNetworkGateway';
import { DeviceShareGateway } from '@/gateways/share/DeviceShareGateway';

import { applyPreviewStyles } from './entry/applyPreviewStyles';
import { DeveloperMenu } from './entry/DeveloperMenu';
import { readLaunchOptions } from './entry/readLaunchOptions';
import { simulateFontScale } from './entry/simulateFontScale';
import { BrowserShareGateway } from './fakes/BrowserShareGateway';
import { FakeAdsGateway } from './fakes/FakeAdsGateway';
import { FakeAppearanceGateway } from './fakes/FakeAppearanceGateway';
import { FakeBillingGateway } from './fakes/FakeBillingGateway';
import { FakeBrowserGateway } from './fakes/FakeBrowserGateway';
import { FakeCalendarGateway } from './fakes/FakeCalendarGateway';
import { FakePushGateway } from './fakes/FakePushGateway';
import { FakeTrackingGateway } from './fakes/FakeTrackingGateway';

const { apiUrl, stubUrl, fontScale, hasMenu } = readLaunchOptions();
const isBrowser = Platform.OS === 'web';
if (isBrowser) applyPreviewStyles();
if (fontScale !== 1) simulateFontScale(fontScale);

const gateways = {
  ads: new FakeAdsGateway(),
  appearance: isBrowser ? new FakeAppearanceGateway() : new DeviceAppearanceGateway(),
  billing: new FakeBillingGateway(),
  browser: new FakeBrowserGateway(openBrowserAsync),
  calendar: new FakeCalendarGateway(),
  network: new DeviceNetworkGateway(),
  push: new FakePushGateway(stubUrl),
  share: isBrowser ? new BrowserShareGateway() : new DeviceShareGateway(),
  storage: AsyncStorage,
  tracking: new FakeTrackingGateway(),
};
// A real permission outlives a reload, which the fake's does not.
gateways.push.isPermissionGranted = true;

// End-to-end tests set the fakes' outcomes through this.
Object.assign(globalThis, { pennantGateways: gateways });

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { apiUrl, gateways }),
    hasMenu && createElement(DeveloperMenu, { stubUrl, fakes: gateways }),
  ),
);
