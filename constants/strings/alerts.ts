import { addArticle } from './teamNames';

export const alertsStrings = {
  sectionTitle: 'Alerts',
  typeLabels: {
    KICKOFF: 'Kick-off',
    GOAL: 'Goals',
    CORRECTION: 'Disallowed goals',
  },
  scopeLabels: {
    MY_TEAM: 'My team only',
    ALL: 'All matches',
  },
  blockedTitle: 'Notifications are turned off',
  blockedMessage: 'Allow notifications for Pennant in your phone’s settings to get alerts.',
  openSystemSettings: 'Open phone settings',
  deniedToast: 'Alerts stay off until you allow notifications.',
  syncFailedTitle: 'Not saved yet',
  syncFailedMessage: 'Your alert choices take effect as soon as Pennant can connect.',
  offerTitle: 'Never miss a goal',
  offerMessage: (teamName: string) =>
    `Get kick-off and goal alerts when ${addArticle(teamName)} play.`,
  acceptOffer: 'Turn on alerts',
  declineOffer: 'Not now',
  enabledToast: 'Alerts are on. Change them in Settings.',
  openMatchHint: 'Opens the match',
  dismissBanner: 'Dismiss alert',
} as const;
