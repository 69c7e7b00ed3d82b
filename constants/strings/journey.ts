import { addArticle } from './teamNames';

const WIN_COUNTS = ['One win', 'Two wins', 'Three wins', 'Four wins', 'Five wins'];
const RANK_WORDS = ['first', 'second', 'third'];
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];

/** For ranks up to 20. */
function formatRank(rank: number): string {
  return `${rank}${ORDINAL_SUFFIXES[rank - 1] ?? 'th'}`;
}

export const journeyStrings = {
  formatRank,
  shortStages: {
    GROUP: 'Group',
    R32: 'R32',
    R16: 'R16',
    QF: 'QF',
    SF: 'SF',
    THIRD: 'Third',
    FINAL: 'Final',
  },
  stagePhrases: {
    GROUP: 'the group stage',
    R32: 'the round of 32',
    R16: 'the round of 16',
    QF: 'the quarter-finals',
    SF: 'the semi-finals',
    THIRD: 'the third-place match',
    FINAL: 'the final',
  },
  finalPositions: ['Champions', 'Runners-up', 'Third place', 'Fourth place'],
  knockedOutBanner: 'Knocked out — follow another team',
  share: 'Share journey',
  waiting: 'Waiting on other groups',
  outOfTournament: 'Out of the tournament',
  defaultHeadline: 'The road to the final',
  startsIn: (group: string) => `It starts in Group ${group}`,
  worldRanking: (rank: number) => `World no. ${rank}`,
  rankInGroup: (rank: number, group: string) => `${formatRank(rank)} in Group ${group}`,
  groupWinners: (group: string) => `Group ${group} winners`,
  groupRunnersUp: (group: string) => `Group ${group} runners-up`,
  throughTo: (stagePhrase: string) => `Through to ${stagePhrase}`,
  outIn: (stagePhrase: string) => `Out in ${stagePhrase}`,
  winsFromTitle: (winCount: number) => `${WIN_COUNTS[winCount - 1]} from the title`,
  points: (points: number) => (points === 1 ? '1 pt' : `${points} pts`),
  wonBy: (teamName: string) => `Won by ${addArticle(teamName)}`,
  versus: (opponentName: string) => `v ${opponentName}`,
  spokenVersus: (opponentName: string) => `versus ${opponentName}`,
  spokenScore: (goals: number, opponentGoals: number) => `${goals} to ${opponentGoals}`,
  asItStands: 'As it stands',
  projectedOpponent: (teamName: string) => `${teamName}, as it stands`,
  ifFinishing: (rank: number) => `If they finish ${RANK_WORDS[rank - 1]}`,
  impossibleRoute: (rank: number) => `They can no longer go through in ${RANK_WORDS[rank - 1]}.`,
  variableRoute: (matchCount: number) =>
    `Third place can lead to ${matchCount} different matches, depending on other groups.`,
  record: { title: 'Tournament record', W: 'Won', D: 'Drawn', L: 'Lost', goals: 'Goals' },
  outlook: {
    title: 'What do we need?',
    outcomes: { WIN: 'Win', DRAW: 'Draw', LOSS: 'Lose' },
    anyOutcome: 'Any result',
    thirdPlaceRank: (rank: number) =>
      `${formatRank(rank)} of the 12 third-placed teams. Eight go through.`,
  },
};
