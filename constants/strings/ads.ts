export const adsStrings = {
  badge: 'Ad',
  describeBanner: (headline: string, detail: string): string =>
    `Advertisement. ${headline}. ${detail}`,
  removeAds: 'Remove ads',
  emptyBanner: 'Ads keep Pennant free',
  houseBanners: {
    lineupHeadline: 'Be the manager',
    getLineupHeadline: (nationName: string): string => `Manage ${nationName}`,
    lineupDetail: 'Pick your XI and share it',
    journeyHeadline: 'The road to the final',
    getJourneyHeadline: (nationName: string): string => `Follow ${nationName}`,
    journeyDetail: 'See who stands in the way',
  },
};
