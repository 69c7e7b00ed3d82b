import { matchCentreStrings } from '@/constants/strings/matchCentre';
import type { MatchEvent } from '@/lib/api/types';

import { formatMinute } from './format';

export function isGoal(event: MatchEvent): boolean {
  return event.type === 'GOAL' || event.type === 'OWN_GOAL' || event.type === 'PENALTY_GOAL';
}

export function isValidGoal(event: MatchEvent): boolean {
  return isGoal(event) && !event.isCancelled;
}

/** "36'", "45+2' (pen)" or "80' (og)". */
export function formatGoalMinute(goal: Pick<MatchEvent, 'minute' | 'extra' | 'type'>): string {
  const suffixes: Partial<Record<MatchEvent['type'], string>> = matchCentreStrings.goalSuffixes;
  return formatMinute(goal.minute, goal.extra) + (suffixes[goal.type] ?? '');
}

/** One line per scorer of the team, in order of first goal: "Oyarzabal 36', 89'". */
export function listScorerLines(events: readonly MatchEvent[], teamId: number | null): string[] {
  const goalsByScorer = new Map<number | string, [MatchEvent, ...MatchEvent[]]>();
  for (const goal of events.filter((event) => isValidGoal(event) && event.teamId === teamId)) {
    const scorerKey = goal.playerId ?? goal.playerName;
    const earlierGoals = goalsByScorer.get(scorerKey);
    goalsByScorer.set(scorerKey, earlierGoals ? [...earlierGoals, goal] : [goal]);
  }
  return [...goalsByScorer.values()].map((goals) => {
    const name = goals[0].playerShortName || matchCentreStrings.events.GOAL;
    return `${name} ${goals.map(formatGoalMinute).join(', ')}`;
  });
}
