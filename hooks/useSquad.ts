import { useMemo } from 'react';

import type { Player } from '@/lib/api/types';
import { createSquadResource } from '@/lib/squad/squadResource';

import { type ResourceState, useResource } from './sync/useResource';

export function useSquad(teamId: number): ResourceState<Player[]> {
  return useResource(useMemo(() => createSquadResource(teamId), [teamId]));
}
