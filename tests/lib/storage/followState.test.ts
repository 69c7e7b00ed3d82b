import { changeFollowedTeam } from '@/lib/storage/followState';

const FOLLOW_STATE = { teamId: 9, history: [12], followedAt: '2026-06-11T00:00:00.000Z' };
const NOW = new Date('2026-07-05T22:00:00Z');

it('starts with an empty history', () => {
  expect(changeFollowedTeam(null, 9, NOW).history).toEqual([]);
});

it('appends the earlier team to the history', () => {
  expect(changeFollowedTeam(FOLLOW_STATE, 29, NOW).history).toEqual([12, 9]);
});

it('records the time of the change', () => {
  expect(changeFollowedTeam(FOLLOW_STATE, 29, NOW).followedAt).toBe('2026-07-05T22:00:00.000Z');
});

it('returns the same state when the same team is picked', () => {
  expect(changeFollowedTeam(FOLLOW_STATE, 9, NOW)).toBe(FOLLOW_STATE);
});
