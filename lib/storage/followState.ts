import { array, type InferType, number, object, string } from 'yup';

import type { StoredValue } from './StateStore';

const followStateSchema = object({
  teamId: number().integer().required(),
  /** The teams followed earlier, oldest first. */
  history: array(number().integer().required()).required(),
  followedAt: string().required(),
});

export type FollowState = InferType<typeof followStateSchema>;

export const storedFollowState: StoredValue<FollowState | null> = {
  name: 'follow',
  schema: followStateSchema.nullable(),
  defaultValue: null,
};

export function changeFollowedTeam(
  current: FollowState | null,
  teamId: number,
  now: Date,
): FollowState {
  if (current?.teamId === teamId) return current;
  const history = current ? [...current.history, current.teamId] : [];
  return { teamId, history, followedAt: now.toISOString() };
}
