import { useMemo } from 'react';

import type { Journey, Team } from '@/lib/api/types';
import { createJourneyResource, isJourneyConsistent } from '@/lib/journey/journeyResource';

import { type ResourceState, useResource } from './sync/useResource';

/** `data` is undefined while the stored journey contradicts the snapshot. */
export function useJourney(team: Team): ResourceState<Journey> {
  const state = useResource(useMemo(() => createJourneyResource(team.id), [team.id]));
  const isUsable = state.data !== undefined && isJourneyConsistent(state.data, team);
  return isUsable ? state : { ...state, data: undefined, receivedAtMs: undefined };
}
