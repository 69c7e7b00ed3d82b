export interface AdRequest {
  /** The followed nation, or null without tracking consent. */
  nationName: string | null;
}

export interface AdBanner {
  headline: string;
  detail: string;
  /** The screen that a tap opens. */
  destination: 'LINEUP_BUILDER' | 'JOURNEY';
}

export interface AdsGateway {
  /** Returns null when there is no ad to show. */
  loadBanner(request: AdRequest): Promise<AdBanner | null>;
}
