import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createMatchDetailResource } from '@/lib/sync/resources';

import { createRequestOptions } from './createRequestOptions';

const RECHECK_INTERVAL_MS = 3_000;

/** Requests again whatever the newest live document or snapshot shows to be outdated. */
export function useOutdatedRefetch(isEnabled: boolean): void {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isEnabled) return;
    const { responseStore } = services;
    let checkedState = responseStore.getReceivedState();

    function refetchOutdated({ includeFailed }: { includeFailed: boolean }): void {
      void queryClient.invalidateQueries(
        {
          predicate: ({ state, meta }) =>
            state.status === 'error'
              ? includeFailed
              : typeof state.data === 'number' &&
                meta?.isOutdated(state.data, checkedState) === true,
        },
        { cancelRefetch: false },
      );
    }

    /** A delayed timeline has to be requested before the fan opens it. */
    function prefetchDelayedMatches(): void {
      if (responseStore.delayQueue.delayMs === 0) return;
      for (const match of responseStore.getLiveMatches()) {
        const resource = createMatchDetailResource(match.id);
        void queryClient.prefetchQuery(createRequestOptions(services, resource));
      }
    }

    const unsubscribe = responseStore.subscribe(() => {
      const receivedState = responseStore.getReceivedState();
      const hasNewLive = receivedState.live !== checkedState.live;
      if (!hasNewLive && receivedState.tournament === checkedState.tournament) return;
      checkedState = receivedState;
      refetchOutdated({ includeFailed: hasNewLive });
      prefetchDelayedMatches();
    });
    // A request that was in flight, or that a proxy answered, can return an outdated response.
    const intervalId = setInterval(
      () => refetchOutdated({ includeFailed: false }),
      RECHECK_INTERVAL_MS,
    );

    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [isEnabled, services, queryClient]);
}
