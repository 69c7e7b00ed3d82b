import { useMemo } from 'react';

import type { MatchDetail } from '@/lib/api/types';
import { createMatchDetailResource } from '@/lib/sync/resources';

import { type ResourceState, useResource } from './sync/useResource';

export function useMatchDetail(matchId: number): ResourceState<MatchDetail> {
  return useResource(useMemo(() => createMatchDetailResource(matchId), [matchId]));
}
