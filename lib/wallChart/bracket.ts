import { KNOCKOUT_STAGES } from '@/constants/tournament';
import type { Match, Team, Tournament } from '@/lib/api/types';
import { involvesTeam, isFinished, type MatchSide } from '@/lib/match/status';

/** REACHED: the team plays in the match. POSSIBLE: it will if it keeps winning. */
export type PathState = 'REACHED' | 'POSSIBLE';
export type ProjectedPairing = Tournament['projectedPairings'][number];

/** A match and the two matches whose winners meet in it. */
export interface Branch {
  match: Match;
  feeders: Match[];
  /** The next match of its winner; undefined for the final. */
  successor: Match | undefined;
}

/** The matches whose winners meet in `match`, home side first. */
function listFeeders(matches: readonly Match[], match: Match): Match[] {
  return [match.homeSlot, match.awaySlot].flatMap((slot) =>
    matches.filter(({ id }) => slot === `W${id}`),
  );
}

/** The branches that lead out of each round up to the semi-finals, from top to bottom. */
export function listBranchesByRound(matches: readonly Match[]): Branch[][] {
  const rounds: Branch[][] = [];
  let roundMatches = matches.filter(({ stage }) => stage === 'FINAL');
  while (rounds.length < KNOCKOUT_STAGES.length - 1) {
    const branches = roundMatches.map((match) => ({
      match,
      feeders: listFeeders(matches, match),
      successor: rounds[0]?.find(({ feeders }) => feeders.includes(match))?.match,
    }));
    rounds.unshift(branches);
    roundMatches = branches.flatMap(({ feeders }) => feeders);
  }
  return rounds;
}

export function findProjectedTeamId(
  pairings: readonly ProjectedPairing[],
  match: Match,
  side: MatchSide,
): number | undefined {
  if (match[`${side}TeamId`] !== null) return undefined;
  return pairings.find(({ matchId }) => matchId === match.id)?.[`${side}TeamId`];
}

/** The state of each knockout match on the team's path, by match id, in order of play. */
export function tracePath(
  matches: readonly Match[],
  pairings: readonly ProjectedPairing[],
  team: Team,
): Map<number, PathState> {
  const path = new Map<number, PathState>();
  for (const match of matches.filter(({ stage }) => stage !== 'GROUP')) {
    const isProjected = (['home', 'away'] as const).some(
      (side) => findProjectedTeamId(pairings, match, side) === team.id,
    );
    const followsPath = listFeeders(matches, match).some(({ id }) => path.has(id));
    if (involvesTeam(match, team.id)) path.set(match.id, 'REACHED');
    else if (!team.eliminated && (isProjected || followsPath)) path.set(match.id, 'POSSIBLE');
  }
  return path;
}

/** The team's latest match; failing that, its projected one, or the tournament's current one. */
export function findOpeningMatch(
  matches: readonly Match[],
  path: ReadonlyMap<number, PathState>,
): Match | undefined {
  const pathMatches = matches.filter(({ id }) => path.has(id));
  return (
    pathMatches.filter(({ id }) => path.get(id) === 'REACHED').at(-1) ??
    pathMatches[0] ??
    matches.find((match) => match.stage !== 'GROUP' && !isFinished(match)) ??
    matches.at(-1)
  );
}

/** The third-place match is shown with the final. */
export function getRoundIndex({ stage }: Match): number {
  return KNOCKOUT_STAGES.findIndex((round) => round === (stage === 'THIRD' ? 'FINAL' : stage));
}
