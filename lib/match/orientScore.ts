import type { Match } from '@/lib/api/types';

import type { MatchSide } from './status';

/** The match with the score of `side` first, for formatting from that team's point of view. */
export function orientScore(match: Match, side: MatchSide): Match {
  if (side === 'home') return match;
  return {
    ...match,
    homeGoals: match.awayGoals,
    awayGoals: match.homeGoals,
    homePens: match.awayPens,
    awayPens: match.homePens,
  };
}
