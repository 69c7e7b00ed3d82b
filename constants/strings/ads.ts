import { addArticle } from './teamNames';

export const adsStrings = {
  badge: 'Ad',
  describeBanner: (headline: string, detail: string) => `Advertisement. ${headline}. ${detail}`,
  removeAds: 'Remove ads',
  emptyBanner: 'Ads keep Pennant free',
  sectionTitle: 'Ads and privacy',
  removeAdsHint: 'Pay once. No subscription.',
  waitingForStore: 'Waiting for the store…',
  waitingForApproval: 'Pending approval in the store',
  adsRemoved: 'Ads removed',
  adsRemovedHint: 'Thank you for supporting Pennant',
  restore: 'Restore purchase',
  purchaseToasts: {
    PURCHASED: 'Ads removed for good. Thank you!',
    PENDING: 'Purchase pending. Ads go once it is approved.',
    CANCELLED: 'Purchase cancelled. You were not charged.',
    FAILED: 'The purchase failed. Please try again.',
    UNAVAILABLE: 'The store isn’t available right now.',
  },
  restoreToasts: {
    RESTORED: 'Purchase restored. Ads are off.',
    NOT_OWNED: 'No purchase found for this store account.',
    UNAVAILABLE: 'The store isn’t available right now. Nothing has changed.',
  },
  tracking: 'Allow tracking',
  trackingHint: 'For personalised ads',
  trackingDeniedTitle: 'Tracking is off for Pennant',
  trackingDeniedMessage:
    'Your phone is set not to allow tracking, so ads are the same for everyone. You can change that in your phone’s settings.',
  houseBanners: {
    lineupHeadline: 'Be the manager',
    nationLineupHeadline: (nationName: string) => `Manage ${addArticle(nationName)}`,
    lineupDetail: 'Pick your own XI',
    journeyHeadline: 'The road to the final',
    nationJourneyHeadline: (nationName: string) => `Follow ${addArticle(nationName)}`,
    journeyDetail: 'See who’s next',
  },
};
