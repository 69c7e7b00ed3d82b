import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Live, Match } from '@/lib/api/types';
import { selectNewerMatch } from '@/lib/match/status';
import type { ReceivedResponse } from '@/lib/sync/Resource';
import { liveResource } from '@/lib/sync/resources';

import { useSettings } from './useSettings';

/** Renders again only when the selected value changes identity. */
export function useLiveSelector<Selected>(
  select: (response: ReceivedResponse<Live> | undefined) => Selected,
): Selected {
  const { responseStore } = useServices();
  return useSyncExternalStore(responseStore.subscribe, () =>
    select(responseStore.getDisplayed(liveResource)),
  );
}

/** `match` with its current score and clock. Only its own changes render the caller again. */
export function useLatestMatch(match: Match): Match {
  const liveMatch = useLiveSelector((response) =>
    response?.value.matches.find(({ id }) => id === match.id),
  );
  return selectNewerMatch(match, liveMatch);
}

/** The snapshot's records of the matches in progress. A clock tick does not change them. */
export function useLiveMatches(): Match[] {
  const { matches } = useTournament();
  const joinedIds = useLiveSelector((response) =>
    response?.value.matches.map(({ id }) => id).join(),
  );
  const liveIds = joinedIds?.split(',') ?? [];
  return matches.filter(({ id }) => liveIds.includes(String(id)));
}

export function useSpoilerDelay(): {
  /** The delay while it is holding back a live match, otherwise 0. */
  activeDelaySeconds: number;
  revealLatest: () => void;
} {
  const { responseStore } = useServices();
  const { spoilerDelaySeconds } = useSettings().settings;
  const hasLiveMatch = useSyncExternalStore(
    responseStore.subscribe,
    () => responseStore.getLiveMatches().length > 0,
  );
  return {
    activeDelaySeconds: hasLiveMatch ? spoilerDelaySeconds : 0,
    revealLatest: () => responseStore.delayQueue.flush(),
  };
}
