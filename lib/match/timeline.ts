import { matchCentreStrings } from '@/constants/strings/matchCentre';
import type { Match, MatchEvent } from '@/lib/api/types';

import { formatScore } from './format';
import { isGoal, isValidGoal } from './goals';
import { isFinished, REGULAR_TIME_MINUTES } from './status';

const HALF_TIME_MINUTE = 45;

export type TimelineItem =
  | { kind: 'event'; key: string; event: MatchEvent }
  | { kind: 'marker'; key: string; label: string };

export interface ShootoutKick {
  event: MatchEvent;
  /** The shoot-out score after this kick. */
  score: string;
}

function isShootoutKick(event: MatchEvent): boolean {
  return event.type === 'SHOOTOUT_GOAL' || event.type === 'SHOOTOUT_MISS';
}

function formatEventCounts(match: Match, events: readonly MatchEvent[]): string {
  const homeCount = events.filter((event) => event.teamId === match.homeTeamId).length;
  return formatScore(homeCount, events.length - homeCount);
}

/** The events with a marker at each break, newest first. Shoot-out kicks are left out. */
export function buildTimeline(match: Match, allEvents: readonly MatchEvent[]): TimelineItem[] {
  const { markers } = matchCentreStrings;
  const events = allEvents.filter((event) => !isShootoutKick(event));
  const elapsed = match.elapsed ?? 0;
  const hasExtraTime = elapsed > REGULAR_TIME_MINUTES && match.status !== 'LIVE_2H';
  const isPastFirstHalf =
    match.status === 'SUSPENDED' ? elapsed > HALF_TIME_MINUTE : match.status !== 'LIVE_1H';
  const items: TimelineItem[] = events.map((event) => ({ kind: 'event', key: event.id, event }));

  function insertBreakMarker(name: string, minute: number): void {
    const earlierEvents = events.filter((event) => event.minute <= minute);
    const label = `${name} ${formatEventCounts(match, earlierEvents.filter(isValidGoal))}`;
    items.splice(earlierEvents.length, 0, { kind: 'marker', key: name, label });
  }

  // The later marker goes in first, so that the earlier one's index stays valid.
  if (hasExtraTime) insertBreakMarker(markers.END_OF_REGULAR_TIME, REGULAR_TIME_MINUTES);
  if (isPastFirstHalf) insertBreakMarker(markers.HALF_TIME, HALF_TIME_MINUTE);
  items.unshift({ kind: 'marker', key: markers.KICKOFF, label: markers.KICKOFF });
  if (isFinished(match) || match.status === 'PEN') {
    const name = hasExtraTime ? markers.END_OF_EXTRA_TIME : markers.FULL_TIME;
    const label = `${name} ${formatScore(match.homeGoals, match.awayGoals)}`;
    items.push({ kind: 'marker', key: name, label });
  }
  return items.reverse();
}

/** In the order taken. */
export function listShootoutKicks(match: Match, events: readonly MatchEvent[]): ShootoutKick[] {
  return events.filter(isShootoutKick).map((event, kickIndex, kicks) => {
    const scoredKicks = kicks
      .slice(0, kickIndex + 1)
      .filter(({ type }) => type === 'SHOOTOUT_GOAL');
    return { event, score: formatEventCounts(match, scoredKicks) };
  });
}

/** The lines under an event's player name. */
export function describeEvent(event: MatchEvent): string[] {
  const typeName = matchCentreStrings.events[event.type];
  if (event.isCancelled) return [matchCentreStrings.goalDisallowed];
  if (event.secondYellow) return [matchCentreStrings.secondYellow];
  if (event.playerOffName) return [matchCentreStrings.replaces(event.playerOffName)];
  if (event.type === 'YELLOW') return [];
  if (!isGoal(event)) return [typeName];

  const score =
    event.homeGoals === null ? '' : ` · ${formatScore(event.homeGoals, event.awayGoals)}`;
  const assistLines = event.assistName ? [matchCentreStrings.assist(event.assistName)] : [];
  return [typeName + score, ...assistLines];
}
