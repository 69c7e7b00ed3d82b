import type { Match } from '@/lib/api/types';

import { involvesTeam, isFinished } from './status';

export function listTeamMatches(matches: readonly Match[], teamId: number): Match[] {
  return matches.filter((match) => involvesTeam(match, teamId));
}

/** The team's first unfinished match, whether it is in progress or not. */
export function findCurrentMatch(matches: readonly Match[], teamId: number): Match | undefined {
  return listTeamMatches(matches, teamId).find((match) => !isFinished(match));
}

export function findLatestResult(matches: readonly Match[], teamId: number): Match | undefined {
  return listTeamMatches(matches, teamId).filter(isFinished).at(-1);
}

/** The final, once it has a winner. */
export function findDecidedFinal(matches: readonly Match[]): Match | undefined {
  return matches.find((match) => match.stage === 'FINAL' && match.winnerTeamId !== null);
}
