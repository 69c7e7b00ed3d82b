import { findPredictedLineup, getNextMatchIndex, scorePrediction } from '@/lib/lineup/prediction';
import { deleteLineup, recordPrediction, storedLineups } from '@/lib/lineup/storedLineups';
import { createLineup, createSheet, TEAM_ID } from '@/tests/support/lineups';

const MATCH_INDEX = 1;
const target = { teamId: TEAM_ID, matchIndex: MATCH_INDEX };
const sheet = createSheet({ publishedAt: '2026-06-20T18:00:00Z' });
const morningLineup = createLineup({ id: 'morning', updatedAt: '2026-06-20T09:00:00Z' });
const noonLineup = createLineup({ id: 'noon', updatedAt: '2026-06-20T12:00:00Z' });

function recordLineups(...lineups) {
  return lineups.reduce(
    (state, lineup) => recordPrediction(state, lineup, MATCH_INDEX),
    storedLineups.defaultValue,
  );
}

describe('findPredictedLineup', () => {
  it('returns the last lineup saved before publication', () => {
    const { predictions } = recordLineups(morningLineup, noonLineup);

    expect(findPredictedLineup(predictions, target, sheet)).toBe(noonLineup);
  });

  it('returns the last saved lineup while the sheet is unpublished', () => {
    const { predictions } = recordLineups(morningLineup, noonLineup);

    expect(findPredictedLineup(predictions, target, undefined)).toBe(noonLineup);
  });

  it('ignores an edit after publication', () => {
    const edit = { ...noonLineup, updatedAt: '2026-06-20T18:00:01Z' };

    const { predictions } = recordLineups(noonLineup, edit);

    expect(findPredictedLineup(predictions, target, sheet)).toBe(noonLineup);
  });

  it.each([
    ['before', '2026-06-20T17:00:00Z', morningLineup],
    ['after', '2026-06-20T19:00:00Z', noonLineup],
  ])('honours a deletion only if it precedes publication: %s', (_order, deletedAt, expected) => {
    const state = recordLineups(morningLineup, noonLineup);

    const { predictions } = deleteLineup(state, noonLineup.id, new Date(deletedAt));

    expect(findPredictedLineup(predictions, target, sheet)).toBe(expected);
  });

  it.each([{ teamId: 2 }, { matchIndex: 2 }])('returns nothing for %j', (otherTarget) => {
    const { predictions } = recordLineups(noonLineup);

    expect(findPredictedLineup(predictions, { ...target, ...otherTarget }, sheet)).toBeUndefined();
  });
});

describe('getNextMatchIndex', () => {
  it.each([
    [['SCHEDULED', 'SCHEDULED'], 0],
    [['FT', 'SCHEDULED'], 1],
    [['FT', 'LIVE_1H', 'SCHEDULED'], 2],
    [['FT', 'FT', 'FT'], 3],
  ])('returns the index after the last started match of %j', (statuses, expected) => {
    expect(getNextMatchIndex(statuses.map((status) => ({ status })))).toBe(expected);
  });
});

describe('scorePrediction', () => {
  it('compares players regardless of slot and formation', () => {
    const starterPlayerIds = [1, 9, 8, 7, 6, 5, 4, 3, 2, 20, 21];

    const score = scorePrediction(
      noonLineup,
      createSheet({ formation: '5-4-1', starterPlayerIds }),
    );

    expect(score).toEqual({
      correctPlayerIds: [1, 2, 3, 4, 5, 6, 7, 8, 9],
      wrongPlayerIds: [10, 11],
      missedPlayerIds: [20, 21],
    });
  });
});
