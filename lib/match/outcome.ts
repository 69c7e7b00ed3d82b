import type { Match } from '@/lib/api/types';

import { hasSideLost, isFinished, type MatchSide } from './status';

export type Outcome = 'W' | 'D' | 'L';

export interface TeamPerspective {
  side: MatchSide;
  opponentSide: MatchSide;
  /** Null until the match is finished. A shoot-out counts as a win or a loss. */
  outcome: Outcome | null;
}

export function getTeamPerspective(match: Match, teamId: number): TeamPerspective {
  const side = match.awayTeamId === teamId ? 'away' : 'home';
  const opponentSide = side === 'home' ? 'away' : 'home';
  if (!isFinished(match)) return { side, opponentSide, outcome: null };
  if (hasSideLost(match, side)) return { side, opponentSide, outcome: 'L' };
  return { side, opponentSide, outcome: hasSideLost(match, opponentSide) ? 'W' : 'D' };
}
