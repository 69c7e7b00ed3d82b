import type { FollowState } from '@/lib/storage/followState';

/** Most recent first, each once, without the current team. */
export function listEarlierTeamIds({ teamId, history }: FollowState): number[] {
  return [...new Set([...history].reverse())].filter((earlierId) => earlierId !== teamId);
}
