import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Live, Match } from '@/lib/api/types';
import { isInProgress, selectNewerMatch } from '@/lib/match/status';
import type { ReceivedResponse } from '@/lib/sync/Resource';
import { liveResource } from '@/lib/sync/resources';

import { useSettings } from './useSettings';

type LiveSelector<Selected> = (response: ReceivedResponse<Live> | undefined) => Selected;

/** Renders again only when the selected value changes identity. */
export function useLiveSelector<Selected>(select: LiveSelector<Selected>): Selected {
  const { responseStore } = useServices();
  return useSyncExternalStore(responseStore.subscribe, () =>
    select(responseStore.getDisplayed(liveResource)),
  );
}

/**
 * Keeps the last record of a match that has left the live document. Without it, the clock would
 * jump back to the snapshot's until the next snapshot brings the result.
 */
function createMatchSelector(matchId: number): LiveSelector<Match | undefined> {
  let lastMatch: Match | undefined;
  return (response) => {
    lastMatch = response?.value.matches.find(({ id }) => id === matchId) ?? lastMatch;
    return lastMatch;
  };
}

/** `match` with its current score and clock. Only its own changes render the caller again. */
export function useLatestMatch(match: Match): Match {
  const liveMatch = useLiveSelector(useMemo(() => createMatchSelector(match.id), [match.id]));
  return selectNewerMatch(match, liveMatch);
}

/** The snapshot's records of the matches in progress. A clock tick does not change them. */
export function useLiveMatches(): Match[] {
  const { matches, version } = useTournament();
  const joinedIds = useLiveSelector((response) => {
    const isLiveCurrent = response && response.value.version >= version;
    const liveMatches = isLiveCurrent ? response.value.matches : matches.filter(isInProgress);
    return liveMatches.map(({ id }) => id).join();
  });
  const liveIds = joinedIds.split(',');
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
