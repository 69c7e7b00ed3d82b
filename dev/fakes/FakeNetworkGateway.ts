import type { NetworkGateway } from '@/gateways/network/NetworkGateway';
import type { FetchFunction } from '@/lib/api/ApiClient';
import type { SocketHandlers } from '@/lib/sync/subscribeToLiveSocket';

/** Its sockets stay silent until a test emits a message, which is how a blocked socket behaves. */
export class FakeNetworkGateway implements NetworkGateway {
  readonly openSockets = new Set<SocketHandlers>();
  private readonly connectivityHandlers = new Set<(isConnected: boolean) => void>();

  constructor(readonly fetch: FetchFunction) {}

  openSocket = (_url: string, handlers: SocketHandlers): (() => void) => {
    this.openSockets.add(handlers);
    return () => this.openSockets.delete(handlers);
  };

  onConnectivityChange(handler: (isConnected: boolean) => void): () => void {
    this.connectivityHandlers.add(handler);
    return () => this.connectivityHandlers.delete(handler);
  }

  emitSocketMessage(text: string): void {
    this.openSockets.forEach((socket) => socket.onMessage(text));
  }

  emitConnectivity(isConnected: boolean): void {
    this.connectivityHandlers.forEach((handler) => handler(isConnected));
  }
}
