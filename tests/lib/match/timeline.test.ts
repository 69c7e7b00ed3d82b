import { buildTimeline, listShootoutKicks } from '@/lib/match/timeline';
import { AWAY_TEAM_ID, createEvent, createMatch } from '@/tests/support/matchFactory';

function listLabels(matchFields, events) {
  return buildTimeline(createMatch(matchFields), events).map((item) =>
    item.kind === 'marker' ? item.label : item.event.minute,
  );
}

describe('buildTimeline', () => {
  it('has no half-time marker during the first half', () => {
    const events = [createEvent({ minute: 45, extra: 2 })];
    expect(listLabels({ status: 'LIVE_1H', elapsed: 45 }, events)).toEqual([45, 'Kick-off']);
  });

  it('marks each break with the score at that time, newest first', () => {
    const events = [
      createEvent({ minute: 45, extra: 2 }),
      createEvent({ minute: 90, teamId: AWAY_TEAM_ID }),
      createEvent({ minute: 106 }),
    ];
    expect(listLabels({ status: 'FT', elapsed: 120, homeGoals: 2, awayGoals: 1 }, events)).toEqual([
      'After extra time 2 – 1',
      106,
      'After 90 minutes 1 – 1',
      90,
      'Half-time 1 – 0',
      45,
      'Kick-off',
    ]);
  });

  it('leaves a cancelled goal out of the half-time score', () => {
    const events = [createEvent({ isCancelled: true })];
    expect(listLabels({ status: 'HT', elapsed: 45 }, events)).toContain('Half-time 0 – 0');
  });
});

it('keeps the running score of a shoot-out', () => {
  const events = [
    createEvent(),
    createEvent({ type: 'SHOOTOUT_MISS' }),
    createEvent({ type: 'SHOOTOUT_GOAL', teamId: AWAY_TEAM_ID }),
    createEvent({ type: 'SHOOTOUT_GOAL' }),
  ];
  const scores = listShootoutKicks(createMatch(), events).map(({ score }) => score);
  expect(scores).toEqual(['0 – 0', '0 – 1', '1 – 1']);
});
