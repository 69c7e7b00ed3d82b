import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { DeviceAdsGateway } from '@/gateways/ads/DeviceAdsGateway';
import { DeviceAppearanceGateway } from '@/gateways/appearance/DeviceAppearanceGateway';
import { DeviceBillingGateway } from '@/gateways/billing/DeviceBillingGateway';
import { DeviceBrowserGateway } from '@/gateways/browser/DeviceBrowserGateway';
import { DeviceCalendarGateway } from '@/gateways/calendar/DeviceCalendarGateway';
import type { Gateways } from '@/gateways/Gateways';
import { DeviceNetworkGateway } from '@/gateways/network/DeviceNetworkGateway';
import { DevicePushGateway } from '@/gateways/push/DevicePushGateway';
import { DeviceShareGateway } from '@/gateways/share/DeviceShareGateway';
import { DeviceTrackingGateway } from '@/gateways/tracking/DeviceTrackingGateway';
import { parseApiUrl } from '@/lib/api/parseApiUrl';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const gateways: Gateways = {
  ads: new DeviceAdsGateway(),
  appearance: new DeviceAppearanceGateway(),
  billing: new DeviceBillingGateway(),
  browser: new DeviceBrowserGateway(),
  calendar: new DeviceCalendarGateway(),
  network: new DeviceNetworkGateway(),
  push: new DevicePushGateway(),
  share: new DeviceShareGateway(),
  storage: AsyncStorage,
  tracking: new DeviceTrackingGateway(),
};

registerRootComponent(() => createElement(App, { apiUrl, gateways }));
