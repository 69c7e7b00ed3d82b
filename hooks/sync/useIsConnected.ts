import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { liveResource } from '@/lib/sync/resources';

/** False from the system's report of a lost network until its next report or a live document. */
export function useIsConnected(): boolean {
  const { gateways, responseStore } = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => gateways.network.onConnectivityChange(setIsConnected), [gateways]);

  // Android reports no network while it blocks a background app, and no recovery afterwards.
  useEffect(() => {
    if (isConnected) return;
    const previousLive = responseStore.getReceived(liveResource);
    return responseStore.subscribe(() => {
      if (responseStore.getReceived(liveResource) !== previousLive) setIsConnected(true);
    });
  }, [isConnected, responseStore]);

  return isConnected;
}
