import type { Match, MatchStatus } from '@/lib/api/types';

const IN_PROGRESS_STATUSES: readonly MatchStatus[] = [
  'LIVE_1H',
  'HT',
  'LIVE_2H',
  'ET',
  'PEN',
  'SUSPENDED',
];

export const REGULAR_TIME_MINUTES = 90;

export type MatchSide = 'home' | 'away';

export function isInProgress(match: Match): boolean {
  return IN_PROGRESS_STATUSES.includes(match.status);
}

export function isFinished(match: Match): boolean {
  return match.status === 'FT';
}

export function hasStarted(match: Match): boolean {
  return isInProgress(match) || isFinished(match);
}

export function involvesTeam(match: Match, teamId: number): boolean {
  return match.homeTeamId === teamId || match.awayTeamId === teamId;
}

/** True for the loser of a finished match, shoot-outs included. */
export function hasSideLost(match: Match, side: MatchSide): boolean {
  if (!isFinished(match)) return false;
  if (match.winnerTeamId !== null) return match.winnerTeamId !== match[`${side}TeamId`];
  const opponentGoals = side === 'home' ? match.awayGoals : match.homeGoals;
  return (match[`${side}Goals`] ?? 0) < (opponentGoals ?? 0);
}

/** Keeps `match` on equal revisions, so that an unchanged match keeps its identity. */
export function selectNewerMatch(match: Match, other: Match | undefined): Match {
  return other && other.revision > match.revision ? other : match;
}
