import type { FetchFunction } from '@/lib/api/ApiClient';
import type { OpenSocket } from '@/lib/sync/subscribeToLiveSocket';

export interface NetworkGateway {
  fetch: FetchFunction;
  openSocket: OpenSocket;
  /** May repeat the current state. Returns the function that unsubscribes. */
  onConnectivityChange(handler: (isConnected: boolean) => void): () => void;
}
