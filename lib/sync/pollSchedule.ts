import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import type { Match } from '@/lib/api/types';

const LIVE_POLL_INTERVAL_MS = 15_000;
const IDLE_POLL_INTERVAL_MS = 10 * MINUTE_MS;
/** How long a match that is still scheduled after its kick-off time keeps the fast interval. */
const LATE_KICKOFF_WINDOW_MS = 3 * HOUR_MS;

interface PollConditions {
  hasLiveMatch: boolean;
  hasLastPollFailed: boolean;
  matches: readonly Match[];
  nowMs: number;
}

/** The time until the next poll of the live document. */
export function calculatePollDelayMs(conditions: PollConditions): number {
  const { hasLiveMatch, hasLastPollFailed, matches, nowMs } = conditions;
  const kickoffOffsetsMs = matches
    .filter((match) => match.status === 'SCHEDULED')
    .map((match) => Date.parse(match.kickoffUtc) - nowMs);
  const isKickoffOverdue = kickoffOffsetsMs.some(
    (offsetMs) => offsetMs <= 0 && offsetMs > -LATE_KICKOFF_WINDOW_MS,
  );
  const intervalMs =
    hasLiveMatch || isKickoffOverdue || hasLastPollFailed
      ? LIVE_POLL_INTERVAL_MS
      : IDLE_POLL_INTERVAL_MS;
  return Math.min(intervalMs, ...kickoffOffsetsMs.filter((offsetMs) => offsetMs > 0));
}
