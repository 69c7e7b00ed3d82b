import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { PushMessage } from '@/lib/alerts/pushMessage';
import { appendSeenEventId, storedSeenEventIds } from '@/lib/alerts/storedAlerts';
import { liveResource } from '@/lib/sync/resources';

/** Foreground alerts, oldest first, without those whose eventId has been seen. */
export function useAlertQueue(onOpenMatch: (matchId: number) => void): {
  message: PushMessage | undefined;
  dismissMessage: (message: PushMessage) => void;
} {
  const { gateways, stateStore } = useServices();
  const queryClient = useQueryClient();
  const [, updateSeenEventIds] = useStoredValue(storedSeenEventIds);
  const [queue, setQueue] = useState<PushMessage[]>([]);

  useEffect(() => {
    const markSeen = (eventId: string) =>
      void updateSeenEventIds((eventIds) => appendSeenEventId(eventIds, eventId));

    const unsubscribeMessage = gateways.push.onMessage((message) => {
      const { eventId, matchId } = message.data;
      // Read from the store, because a duplicate can arrive before the next render.
      if (stateStore.getValue(storedSeenEventIds).includes(eventId)) return;
      markSeen(eventId);
      // An earlier alert of the same match has an outdated score.
      setQueue((current) => [...current.filter(({ data }) => data.matchId !== matchId), message]);
      // Without a socket, the screen would contradict the banner until the next poll.
      void queryClient.refetchQueries({ queryKey: [liveResource.key] });
    });
    const unsubscribeOpen = gateways.push.onOpen(({ eventId, matchId }) => {
      markSeen(eventId);
      onOpenMatch(matchId);
    });

    return () => {
      unsubscribeMessage();
      unsubscribeOpen();
    };
  }, [gateways, stateStore, queryClient, updateSeenEventIds, onOpenMatch]);

  const dismissMessage = useCallback(
    (message: PushMessage) => setQueue((current) => current.filter((item) => item !== message)),
    [],
  );

  return { message: queue[0], dismissMessage };
}
