import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSettings } from '@/hooks/useSettings';
import type { Tournament } from '@/lib/api/types';
import { calculatePollDelayMs } from '@/lib/sync/pollSchedule';
import { liveResource } from '@/lib/sync/resources';
import { subscribeToLiveSocket } from '@/lib/sync/subscribeToLiveSocket';

import { createRequestOptions } from './createRequestOptions';
import { useIsConnected } from './useIsConnected';
import { useOutdatedRefetch } from './useOutdatedRefetch';
import type { ResourceState } from './useResource';

/** Keeps the live document current in the foreground, by polling and over the socket. */
export function useLiveSync(snapshotState: ResourceState<Tournament>): { isOffline: boolean } {
  const services = useServices();
  const { api, gateways, responseStore } = services;
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const { spoilerDelaySeconds } = useSettings().settings;
  const isConnected = useIsConnected();

  const { isError, refetch } = useQuery({
    ...createRequestOptions(services, liveResource),
    refetchOnWindowFocus: 'always',
    refetchInterval: (query) =>
      calculatePollDelayMs({
        hasLiveMatch: responseStore.getLiveMatches().length > 0,
        hasLastPollFailed: query.state.status === 'error' || snapshotState.isError,
        matches: snapshotState.data?.matches ?? [],
        nowMs: Date.now(),
      }),
  });

  const isOffline = isError || snapshotState.isError || !isConnected;

  useOutdatedRefetch(isForeground);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    responseStore.delayQueue.setDelay(spoilerDelaySeconds * 1000);
  }, [responseStore, spoilerDelaySeconds]);

  useEffect(() => {
    // Only while offline, because Android also reports every change of signal strength.
    if (!isOffline || !isForeground) return;
    return gateways.network.onConnectivityChange((isNowConnected) => {
      if (isNowConnected) void refetch({ cancelRefetch: false });
    });
  }, [isOffline, isForeground, gateways, refetch]);

  useEffect(() => {
    if (!isForeground || !isConnected) return;
    return subscribeToLiveSocket(gateways.network.openSocket, api.liveSocketUrl, async (live) => {
      await responseStore.receive(liveResource, live);
      // Counts as a successful poll: it clears a failure and restarts the interval.
      queryClient.setQueryData([liveResource.key], live.version);
    });
  }, [isForeground, isConnected, gateways, api, responseStore, queryClient]);

  return { isOffline };
}
