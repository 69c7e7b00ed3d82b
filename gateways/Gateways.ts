import type { KeyValueStorage } from '@/lib/storage/KeyValueStorage';

import type { AdsGateway } from './ads/AdsGateway';
import type { AppearanceGateway } from './appearance/AppearanceGateway';
import type { BillingGateway } from './billing/BillingGateway';
import type { BrowserGateway } from './browser/BrowserGateway';
import type { CalendarGateway } from './calendar/CalendarGateway';
import type { NetworkGateway } from './network/NetworkGateway';
import type { PushGateway } from './push/PushGateway';
import type { ShareGateway } from './share/ShareGateway';
import type { TrackingGateway } from './tracking/TrackingGateway';

/** Everything outside the app that it talks to. An entry point supplies the implementations. */
export interface Gateways {
  ads: AdsGateway;
  appearance: AppearanceGateway;
  billing: BillingGateway;
  browser: BrowserGateway;
  calendar: CalendarGateway;
  network: NetworkGateway;
  push: PushGateway;
  share: ShareGateway;
  storage: KeyValueStorage;
  tracking: TrackingGateway;
}
