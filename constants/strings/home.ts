import { addArticle, addLeadingArticle } from './teamNames';

export const homeStrings = {
  next: 'Next',
  live: 'Live',
  latestResult: 'Latest result',
  openingMatch: 'Opening match',
  kickoffDue: 'Due now',
  countdown: {
    days: (days: number, hours: number) => `${days}d ${hours}h`,
    hours: (hours: number, minutes: number) => `${hours}h ${minutes}m`,
    minutes: (minutes: number) => `${minutes} min`,
  },
  margins: {
    ahead: (opponentName: string) => `Leading ${addArticle(opponentName)}`,
    level: (opponentName: string) => `Level with ${addArticle(opponentName)}`,
    behind: (opponentName: string) => `Trailing ${addArticle(opponentName)}`,
  },
  waitingLabel: 'Group matches played',
  waitingDetail: 'The eight best third-placed teams go through.',
  undecidedTitle: 'Opponent to be decided',
  undecidedDetail: 'The other groups settle who, where and when.',
  championsStatus: '2026 winners',
  journeyComplete: 'Journey complete',
  championsTitle: 'Champions',
  overLabel: 'Tournament over',
  overTitle: (teamName: string) => `${addLeadingArticle(teamName)} are champions`,
  finalWon: (opponentName: string) => `They beat ${addArticle(opponentName)} in the final`,
};
