import { HOUR_MS } from '@/constants/durations';
import { calculatePollDelayMs } from '@/lib/sync/pollSchedule';
import { createMatch } from '@/tests/support/matchFactory';

const match = createMatch();
const KICKOFF_MS = Date.parse(match.kickoffUtc);

it.each([
  ['10 min with no live match', {}, 600_000],
  ['15 s while a match is live', { hasLiveMatch: true }, 15_000],
  ['15 s after a failure', { hasLastPollFailed: true }, 15_000],
  ['until the next kick-off', { nowMs: KICKOFF_MS - 90_000 }, 90_000],
  ['15 s while a kick-off is overdue', { nowMs: KICKOFF_MS + HOUR_MS }, 15_000],
  ['10 min when a kick-off is 4 h overdue', { nowMs: KICKOFF_MS + 4 * HOUR_MS }, 600_000],
])('waits %s', (_, overrides, expectedDelayMs) => {
  const conditions = {
    hasLiveMatch: false,
    hasLastPollFailed: false,
    matches: [match],
    nowMs: KICKOFF_MS - HOUR_MS,
  };
  expect(calculatePollDelayMs({ ...conditions, ...overrides })).toBe(expectedDelayMs);
});
