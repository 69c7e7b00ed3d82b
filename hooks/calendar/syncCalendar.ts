import type { CalendarGateway } from '@/gateways/calendar/CalendarGateway';
import { getSearchRange, listFixtureEvents } from '@/lib/calendar/fixtureEvents';
import { type EventIds, planCalendarSync } from '@/lib/calendar/planCalendarSync';
import type { IndexedTournament } from '@/lib/team/indexTournament';

const ALARM_LEAD_MINUTES = 15;

interface SyncOptions {
  tournament: IndexedTournament;
  /** Null removes the synced events. */
  teamId: number | null;
  storedEventIds: EventIds;
  shouldRestoreDeleted: boolean;
}

/** Returns the ids to store. After a failure, the next run finds the new events by their marker. */
export async function syncCalendar(
  calendar: CalendarGateway,
  { tournament, teamId, ...options }: SyncOptions,
): Promise<EventIds> {
  const plan = planCalendarSync({
    ...options,
    fixtures: teamId === null ? [] : listFixtureEvents(tournament, teamId),
    events: await calendar.listEvents(getSearchRange(tournament.matches)),
  });

  const eventIds = { ...plan.eventIds };
  for (const { matchId, details } of plan.creates) {
    eventIds[matchId] = await calendar.createEvent(details, ALARM_LEAD_MINUTES);
  }
  for (const { event, details } of plan.updates) await calendar.updateEvent(event, details);
  // Deletes come last, so that a failed replacement leaves the previous nation's events.
  for (const event of plan.deletes) await calendar.deleteEvent(event);
  return eventIds;
}
