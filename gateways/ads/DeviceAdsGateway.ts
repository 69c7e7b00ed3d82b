import { adsStrings } from '@/constants/strings/ads';

import type { AdBanner, AdRequest, AdsGateway } from './AdsGateway';

const strings = adsStrings.houseBanners;

/** Serves the app's own house banners, which alternate by day. Nothing leaves the phone. */
export class DeviceAdsGateway implements AdsGateway {
  async loadBanner({ nationName }: AdRequest): Promise<AdBanner> {
    const isEvenDay = new Date().getDate() % 2 === 0;
    return isEvenDay ? buildLineupBanner(nationName) : buildJourneyBanner(nationName);
  }
}

function buildLineupBanner(nationName: string | null): AdBanner {
  return {
    headline: nationName ? strings.nationLineupHeadline(nationName) : strings.lineupHeadline,
    detail: strings.lineupDetail,
    destination: 'LINEUP_BUILDER',
  };
}

function buildJourneyBanner(nationName: string | null): AdBanner {
  return {
    headline: nationName ? strings.nationJourneyHeadline(nationName) : strings.journeyHeadline,
    detail: strings.journeyDetail,
    destination: 'JOURNEY',
  };
}
