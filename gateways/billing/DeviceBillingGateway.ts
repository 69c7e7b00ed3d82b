import type { BillingGateway, PurchaseOutcome, RestoreOutcome } from './BillingGateway';

/** No store is connected, so ownership is never granted. See docs/ads-and-purchase.md. */
export class DeviceBillingGateway implements BillingGateway {
  async purchase(): Promise<PurchaseOutcome> {
    return 'UNAVAILABLE';
  }

  async restore(): Promise<RestoreOutcome> {
    return 'UNAVAILABLE';
  }

  async isOwned(): Promise<boolean> {
    return false;
  }
}
