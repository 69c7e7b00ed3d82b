import { addArticle } from './teamNames';

function countMatches(matchCount: number): string {
  return matchCount === 1 ? '1 match' : `${matchCount} matches`;
}

export const calendarStrings = {
  sectionTitle: 'Calendar',
  add: 'Add to calendar',
  added: 'In your calendar',
  sync: 'Sync fixtures',
  syncHint: (teamName: string) => `Every ${teamName} match, with a reminder`,
  eventCount: (matchCount: number) => `${countMatches(matchCount)} in your calendar`,
  otherTeamSynced: (teamName: string) => `Your calendar still follows ${addArticle(teamName)}`,
  syncPaused: 'Paused: calendar access is off',
  failed: 'Couldn’t update your calendar. Check that this phone has one you can edit.',
  stop: 'Stop syncing',
  stopHint: 'And remove the matches',
  stopTitle: 'Stop syncing?',
  stopMessage: 'The matches that Pennant added leave your calendar. Your own events stay.',
  stopConfirm: 'Stop and remove',
  stopped: 'Matches removed from your calendar',
  replaceTitle: 'Update your calendar?',
  replaceMessage: (syncedTeamName: string, teamName: string) =>
    `Replace the ${syncedTeamName} matches in your calendar with the ${teamName} ones?`,
  replaceConfirm: 'Replace matches',
  replaceCancel: (syncedTeamName: string) => `Keep ${addArticle(syncedTeamName)}`,
  deniedTitle: 'Calendar access is off',
  deniedMessage:
    'To add matches and keep their times right, Pennant needs full access to your calendar. Allow it in your phone’s settings, then try again.',
  eventTitle: (home: string, away: string) => `${home} v ${away}`,
  postponedTitle: (title: string) => `Postponed: ${title}`,
  eventNotes: (stageName: string) => `${stageName}. Pennant keeps this event up to date.`,
};
