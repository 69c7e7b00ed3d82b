import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { calendarStrings } from '@/constants/strings/calendar';
import type { Match } from '@/lib/api/types';
import { formatStageName } from '@/lib/match/format';
import { listTeamMatches } from '@/lib/match/teamMatches';
import type { IndexedTournament } from '@/lib/team/indexTournament';

import type { CalendarEventDetails, TimeRange } from './calendarEvent';

const EVENT_DURATION_MS = 2 * HOUR_MS;
/** Covers an event that still has a kick-off time from before a change of schedule. */
const SEARCH_MARGIN_MS = 30 * DAY_MS;
const MATCH_MARKER_PATTERN = /\[pennant-match-(\d+)\]/;

export interface FixtureEvent {
  matchId: number;
  details: CalendarEventDetails;
}

/** One event for each match of the team whose pairing is known. */
export function listFixtureEvents(tournament: IndexedTournament, teamId: number): FixtureEvent[] {
  return listTeamMatches(tournament.matches, teamId).flatMap(
    (match) => buildFixtureEvent(tournament, match) ?? [],
  );
}

/** Returns the match id in an event's notes, which marks the event as one that the app created. */
export function parseMatchMarker(notes: string): number | undefined {
  const digits = MATCH_MARKER_PATTERN.exec(notes)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

export function getSearchRange(matches: readonly Match[]): TimeRange {
  const kickoffsMs = matches.map((match) => Date.parse(match.kickoffUtc));
  return {
    startMs: Math.min(...kickoffsMs) - SEARCH_MARGIN_MS,
    endMs: Math.max(...kickoffsMs) + SEARCH_MARGIN_MS,
  };
}

function buildFixtureEvent(tournament: IndexedTournament, match: Match): FixtureEvent | undefined {
  const homeTeam = tournament.findTeam(match.homeTeamId);
  const awayTeam = tournament.findTeam(match.awayTeamId);
  if (!homeTeam || !awayTeam) return undefined;

  const title = calendarStrings.eventTitle(homeTeam.name, awayTeam.name);
  const startMs = Date.parse(match.kickoffUtc);
  return {
    matchId: match.id,
    details: {
      title: match.status === 'POSTPONED' ? calendarStrings.postponedTitle(title) : title,
      location: `${match.venue}, ${match.city}`,
      notes: `${calendarStrings.eventNotes(formatStageName(match))}\n[pennant-match-${match.id}]`,
      startMs,
      endMs: startMs + EVENT_DURATION_MS,
    },
  };
}
