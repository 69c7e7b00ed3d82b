import type { Match } from '@/lib/api/types';

export interface ScoredGoal {
  matchId: number;
  teamId: number | null;
}

/** The first score that rose. A match that is new in `next` has no rise, and nor has a reversal. */
export function detectGoal(
  previous: readonly Match[],
  next: readonly Match[],
): ScoredGoal | undefined {
  for (const match of next) {
    const previousMatch = previous.find(({ id }) => id === match.id);
    for (const side of ['home', 'away'] as const) {
      if (previousMatch && (match[`${side}Goals`] ?? 0) > (previousMatch[`${side}Goals`] ?? 0)) {
        return { matchId: match.id, teamId: match[`${side}TeamId`] };
      }
    }
  }
  return undefined;
}
