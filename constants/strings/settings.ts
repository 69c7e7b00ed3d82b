export const settingsStrings = {
  followAnotherTeam: 'Follow another team',
  earlierJourneys: 'Earlier journeys',
  knockedOut: 'Knocked out',
  themeTitle: 'Theme',
  themeLabels: { LIGHT: 'Light', DARK: 'Dark', SYSTEM: 'System' },
  spoilerDelayTitle: 'Spoiler delay',
  spoilerDelayLabels: { 0: 'Off', 30: '30 s', 60: '1 min', 120: '2 min' },
  spoilerDelayQuestion: 'Watching on a stream?',
  spoilerDelayMessage: 'Hold back scores and alerts until your picture catches up.',
  disclaimer:
    'Pennant is an independent app for fans. It is not affiliated with or endorsed by the tournament’s organising body or any national federation.',
  version: (version: string) => `Version ${version}`,
} as const;
