import { matchStrings } from '@/constants/strings/match';
import type { Match } from '@/lib/api/types';

import { REGULAR_TIME_MINUTES } from './status';

/** "67'" or "45+2'". */
export function formatMinute(minute: number, extra: number | null): string {
  return extra ? `${minute}+${extra}'` : `${minute}'`;
}

export function formatScore(firstGoals: number | null, secondGoals: number | null): string {
  return `${firstGoals ?? 0} – ${secondGoals ?? 0}`;
}

/** The key of the match's state in `matchStrings`, or null while its clock is running. */
function getStatusKey(match: Match): keyof typeof matchStrings.statuses | null {
  switch (match.status) {
    case 'FT':
      if (match.homePens !== null) return 'PEN';
      return (match.elapsed ?? 0) > REGULAR_TIME_MINUTES ? 'AET' : 'FT';
    case 'LIVE_1H':
    case 'LIVE_2H':
    case 'ET':
      return match.elapsed === null ? 'LIVE' : null;
    default:
      return match.status;
  }
}

/** "90+4'", "HT", "FT", "AET", "Pens", ... */
export function formatMatchClock(match: Match): string {
  const statusKey = getStatusKey(match);
  if (statusKey) return matchStrings.statuses[statusKey].short;
  return formatMinute(match.elapsed ?? 0, match.extra);
}

/** The clock, followed by the shoot-out score when there is one: "Pens 3 – 4". */
export function formatMatchStatus(match: Match): string {
  const clock = formatMatchClock(match);
  return match.homePens === null
    ? clock
    : `${clock} ${formatScore(match.homePens, match.awayPens)}`;
}

/** The state in words, for screen readers: "90 plus 6 minutes". */
export function describeMatchStatus(match: Match): string {
  const statusKey = getStatusKey(match);
  if (!statusKey) return matchStrings.spokenMinute(match.elapsed ?? 0, match.extra);
  const { spoken } = matchStrings.statuses[statusKey];
  return match.homePens === null ? spoken : `${spoken} ${match.homePens} to ${match.awayPens}`;
}

/** "Group C" or "Round of 32". */
export function formatStageName(match: Pick<Match, 'stage' | 'group'>): string {
  return match.group ? matchStrings.groupName(match.group) : matchStrings.stages[match.stage];
}
