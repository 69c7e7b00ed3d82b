export const privacyStrings = {
  title: 'Your data',
  linkHint: 'What is stored and sent',
  headline: 'No account needed',
  introduction: 'Pennant never asks who you are. This is everything it stores and sends.',
  openSettings: 'Open settings',
  notNow: 'Not now',
  sections: [
    {
      title: 'Stays on this phone',
      entries: [
        {
          icon: 'options',
          title: 'Your choices',
          detail: 'Your lineups, theme, earlier nations and whether you removed ads.',
        },
        {
          icon: 'cloud-offline',
          title: 'Scores and stories',
          detail: 'The latest copy, so that the app works offline.',
        },
        {
          icon: 'calendar',
          title: 'Your calendar',
          detail: 'Read only to find the matches that Pennant added. Nothing from it is sent.',
        },
      ],
    },
    {
      title: 'Sent to Pennant',
      entries: [
        {
          icon: 'football',
          title: 'What you open',
          detail: 'The nation or match to load and, as with any website, your network address.',
        },
        {
          icon: 'notifications',
          title: 'Only with alerts on',
          detail:
            'This phone’s push token and system, your nation and your alert settings. They are deleted when you turn alerts off. Apple or Google delivers the alerts.',
        },
      ],
    },
    {
      title: 'Ads and others',
      entries: [
        {
          icon: 'finger-print',
          title: 'Ads',
          detail:
            'If you allow tracking, ads are chosen by the nation you follow. No advertising identifier is read.',
        },
        {
          icon: 'card',
          title: 'Your purchase',
          detail: 'Your app store takes the payment. Pennant never sees your card.',
        },
        {
          icon: 'newspaper',
          title: 'News outlets',
          detail: 'A story opens on the outlet’s own site, under its own privacy terms.',
        },
      ],
    },
  ],
} as const;
