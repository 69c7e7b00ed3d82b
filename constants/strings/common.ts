import { formatPossessive } from './teamNames';

export const commonStrings = {
  appName: 'Pennant',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  retry: 'Try again',
  settings: 'Settings',
  offline: 'Offline',
  loadFailedTitle: 'Can’t load this right now',
  loadFailedMessage: 'Check your connection, then try again.',
  saveFailed: 'Couldn’t save that on this phone. Free up some space and try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your nation, settings and lineups are safe.',
  lastUpdated: (time: string) => `Last updated ${time}`,
  openJourney: (teamName: string) => `${formatPossessive(teamName)} journey`,
  tabs: {
    Home: 'Home',
    Matches: 'Matches',
    WallChart: 'Wall Chart',
    Squad: 'Squad',
    News: 'News',
  },
};
