import type { AdBanner, AdRequest, AdsGateway } from '@/gateways/ads/AdsGateway';
import { DeviceAdsGateway } from '@/gateways/ads/DeviceAdsGateway';

/** Serves the house banners and records each request. */
export class FakeAdsGateway implements AdsGateway {
  readonly requests: AdRequest[] = [];
  hasInventory = true;

  async loadBanner(request: AdRequest): Promise<AdBanner | null> {
    this.requests.push(request);
    return this.hasInventory ? new DeviceAdsGateway().loadBanner(request) : null;
  }
}
