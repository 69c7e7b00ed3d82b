import type { Match } from '@/lib/api/types';
import type { DateFormatter } from '@/lib/format/DateFormatter';

import { isInProgress } from './status';

export interface MatchDay {
  dayIndex: number;
  matches: [Match, ...Match[]];
}

/** `matches` must be in kick-off order, as the snapshot has them. */
export function groupMatchesByDay(matches: readonly Match[], formatter: DateFormatter): MatchDay[] {
  const days: MatchDay[] = [];
  for (const match of matches) {
    const dayIndex = formatter.getDayIndex(match.kickoffUtc);
    const lastDay = days.at(-1);
    if (lastDay?.dayIndex === dayIndex) lastDay.matches.push(match);
    else days.push({ dayIndex, matches: [match] });
  }
  return days;
}

/** Today, or an earlier day whose match is still on, or the next day with matches, or the last. */
export function findOpeningDay(
  days: readonly MatchDay[],
  todayIndex: number,
): MatchDay | undefined {
  const currentDay = days.find(
    (day) => day.dayIndex >= todayIndex || day.matches.some(isInProgress),
  );
  return currentDay ?? days.at(-1);
}
