import * as fc from 'fast-check';

import { DELETED_EVENT_ID, planCalendarSync } from '@/lib/calendar/planCalendarSync';

const HOUR_MS = 3_600_000;

function createFixture(matchId: number) {
  const startMs = matchId * 24 * HOUR_MS;
  const details = {
    title: `Match ${matchId}`,
    location: 'Houston Stadium, Houston',
    notes: `Group C\n[pennant-match-${matchId}]`,
    startMs,
    endMs: startMs + 2 * HOUR_MS,
  };
  return { matchId, details };
}

function createEvent(id: string, matchId: number, changes = {}) {
  return { id, ...createFixture(matchId).details, ...changes };
}

function createPlan(input: Partial<Parameters<typeof planCalendarSync>[0]>) {
  return planCalendarSync({
    fixtures: [createFixture(7)],
    events: [],
    storedEventIds: {},
    shouldRestoreDeleted: false,
    ...input,
  });
}

const NO_CHANGES = { creates: [], updates: [], deletes: [] };

describe('planCalendarSync', () => {
  it('creates an event for a new fixture', () => {
    expect(createPlan({}).creates).toEqual([createFixture(7)]);
  });

  it('changes nothing when the event is current', () => {
    const result = createPlan({ events: [createEvent('a', 7)], storedEventIds: { 7: 'a' } });

    expect(result).toEqual({ ...NO_CHANGES, eventIds: { 7: 'a' } });
  });

  it('finds an event by its marker when its id is not stored', () => {
    expect(createPlan({ events: [createEvent('a', 7)] })).toEqual({
      ...NO_CHANGES,
      eventIds: { 7: 'a' },
    });
  });

  it('finds an event by stored id and title when the fan replaced its notes', () => {
    const events = [createEvent('a', 7, { notes: 'At the pub' })];

    const result = createPlan({ events, storedEventIds: { 7: 'a' }, shouldRestoreDeleted: true });

    expect(result).toEqual({ ...NO_CHANGES, eventIds: { 7: 'a' } });
  });

  it("moves an event to the new kick-off and keeps the fan's notes", () => {
    const event = createEvent('a', 7, { startMs: 0, notes: 'At the pub [pennant-match-7]' });

    expect(createPlan({ events: [event] }).updates).toEqual([
      { event, details: { ...createFixture(7).details, notes: event.notes } },
    ]);
  });

  it('deletes a duplicate and keeps the stored event', () => {
    const events = [createEvent('a', 7), createEvent('b', 7)];

    expect(createPlan({ events, storedEventIds: { 7: 'b' } }).deletes).toEqual([events[0]]);
  });

  it.each(['a', DELETED_EVENT_ID])('leaves a deleted event deleted (stored id "%s")', (eventId) => {
    expect(createPlan({ storedEventIds: { 7: eventId } })).toEqual({
      ...NO_CHANGES,
      eventIds: { 7: DELETED_EVENT_ID },
    });
  });

  it('restores a deleted event when shouldRestoreDeleted is true', () => {
    const result = createPlan({
      storedEventIds: { 7: DELETED_EVENT_ID },
      shouldRestoreDeleted: true,
    });

    expect(result.creates).toEqual([createFixture(7)]);
  });

  it('deletes the event of a synced match that is no longer a fixture', () => {
    const events = [createEvent('a', 7)];

    const result = createPlan({ fixtures: [], events, storedEventIds: { 7: 'a' } });

    expect(result).toEqual({ ...NO_CHANGES, deletes: events, eventIds: {} });
  });

  it('keeps an event that another phone synced to a shared calendar', () => {
    expect(createPlan({ events: [createEvent('a', 70)] }).deletes).toEqual([]);
  });

  it("never updates or deletes the fan's own events, even with a stored id", () => {
    const matchId = fc.integer({ min: 1, max: 5 });
    const eventId = fc.constantFrom('a', 'b', 'c', 'd');
    const ownEvent = fc
      .tuple(eventId, matchId, fc.string())
      .map(([id, match, notes]) => createEvent(id, match, { title: 'Dentist', notes }));
    const input = fc.record({
      fixtures: fc.uniqueArray(matchId).map((matchIds) => matchIds.map(createFixture)),
      events: fc.array(ownEvent),
      storedEventIds: fc.dictionary(matchId.map(String), eventId),
      shouldRestoreDeleted: fc.boolean(),
    });

    fc.assert(
      fc.property(input, (value) => {
        expect(createPlan(value)).toMatchObject({ updates: [], deletes: [] });
      }),
      { seed: 2026 },
    );
  });
});
