import type { CalendarEvent, CalendarEventDetails } from './calendarEvent';
import { type FixtureEvent, parseMatchMarker } from './fixtureEvents';

/** Calendar event id by match id. */
export type EventIds = Record<string, string>;

/** Stored in place of an id, so that an automatic sync does not create the event again. */
export const DELETED_EVENT_ID = '';

export interface CalendarSyncInput {
  fixtures: readonly FixtureEvent[];
  /** Everything in the calendar, the fan's own events included. */
  events: readonly CalendarEvent[];
  storedEventIds: EventIds;
  shouldRestoreDeleted: boolean;
}

export interface CalendarSyncPlan {
  creates: FixtureEvent[];
  updates: { event: CalendarEvent; details: CalendarEventDetails }[];
  deletes: CalendarEvent[];
  /** The ids to store, without those of `creates`. */
  eventIds: EventIds;
}

export function planCalendarSync(input: CalendarSyncInput): CalendarSyncPlan {
  const { fixtures, events, storedEventIds, shouldRestoreDeleted } = input;
  const plan: CalendarSyncPlan = { creates: [], updates: [], deletes: [], eventIds: {} };

  for (const fixture of fixtures) {
    const storedEventId = storedEventIds[fixture.matchId];
    const [event, ...duplicates] = findFixtureEvents(fixture, events, storedEventId);
    plan.deletes.push(...duplicates);

    if (event) {
      plan.eventIds[fixture.matchId] = event.id;
      if (isOutdated(event, fixture.details)) {
        plan.updates.push({ event, details: { ...fixture.details, notes: event.notes } });
      }
    } else if (storedEventId === undefined || shouldRestoreDeleted) {
      plan.creates.push(fixture);
    } else {
      plan.eventIds[fixture.matchId] = DELETED_EVENT_ID;
    }
  }

  plan.deletes.push(...events.filter((event) => isObsolete(event, input)));
  return plan;
}

export function countSyncedEvents(eventIds: EventIds): number {
  return Object.values(eventIds).filter((eventId) => eventId !== DELETED_EVENT_ID).length;
}

/**
 * Returns the stored event first. An id alone proves nothing, because settings restored to another
 * phone can hold the id of one of the fan's own events.
 */
function findFixtureEvents(
  { matchId, details }: FixtureEvent,
  events: readonly CalendarEvent[],
  storedEventId: string | undefined,
): CalendarEvent[] {
  const isMarked = (event: CalendarEvent) => parseMatchMarker(event.notes) === matchId;
  const storedEvents = events.filter(
    (event) => event.id === storedEventId && (isMarked(event) || event.title === details.title),
  );
  const otherEvents = events.filter((event) => event.id !== storedEventId && isMarked(event));
  return [...storedEvents, ...otherEvents];
}

/** Notes are not compared, so that what the fan adds to them stays. */
function isOutdated(event: CalendarEvent, details: CalendarEventDetails): boolean {
  return (['title', 'location', 'startMs', 'endMs'] as const).some(
    (field) => event[field] !== details[field],
  );
}

/** Requires a stored match: in a shared calendar, another phone may sync another nation. */
function isObsolete(event: CalendarEvent, input: CalendarSyncInput): boolean {
  const matchId = parseMatchMarker(event.notes);
  return (
    matchId !== undefined &&
    matchId in input.storedEventIds &&
    !input.fixtures.some((fixture) => fixture.matchId === matchId)
  );
}
