import type { Schema } from 'yup';

import type { SendRequest } from '@/lib/api/ApiClient';
import type { Live, Match, Tournament } from '@/lib/api/types';

/** The newest live document and snapshot that were received, whether or not they show yet. */
export interface ReceivedState {
  live: Live | undefined;
  tournament: Tournament | undefined;
}

/** The newest tournament version that is known; 0 before any response. */
export function getLatestVersion({ live, tournament }: ReceivedState): number {
  return Math.max(live?.version ?? 0, tournament?.version ?? 0);
}

/** One GET response of the API, and how it is ordered, refreshed and delayed. */
export interface Resource<Value> {
  key: string;
  schema: Schema<Value>;
  sendRequest: SendRequest<Value>;
  /** The age after which opening a screen requests it again. Without it, only `isOutdated` does. */
  maxAgeMs?: number;
  /** Combines a response with the previous one, so that an older one never wins. */
  merge?(previous: Value, next: Value): Value;
  /** Whether the server has a newer response than `value`, requested at tournament `version`. */
  isOutdated?(response: { value: Value; version: number }, received: ReceivedState): boolean;
  /** Whether `value` can reveal what happens in `liveMatch`. */
  canReveal?(liveMatch: Match, value: Value): boolean;
  /** What may show during the spoiler delay when there is no earlier response, if anything. */
  conceal?(value: Value, liveMatches: readonly Match[]): Value | undefined;
}

export interface ReceivedResponse<Value> {
  value: Value;
  receivedAtMs: number;
}
