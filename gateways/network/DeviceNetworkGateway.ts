import { addNetworkStateListener } from 'expo-network';

import type { SocketHandlers } from '@/lib/sync/subscribeToLiveSocket';

import type { NetworkGateway } from './NetworkGateway';

export class DeviceNetworkGateway implements NetworkGateway {
  fetch = (request: Request): Promise<Response> => fetch(request);

  openSocket = (url: string, { onMessage, onClose }: SocketHandlers): (() => void) => {
    const socket = new WebSocket(url);
    socket.onmessage = (event) => onMessage(String(event.data));
    socket.onclose = onClose;
    return () => socket.close();
  };

  onConnectivityChange(handler: (isConnected: boolean) => void): () => void {
    // `isConnected` is undefined while the system has not reported yet.
    const subscription = addNetworkStateListener((state) => handler(state.isConnected !== false));
    return () => subscription.remove();
  }
}
