import { liveSchema } from '@/lib/api/schemas/tournament';
import type { Live } from '@/lib/api/types';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export interface SocketHandlers {
  onMessage: (text: string) => void;
  onClose: () => void;
}

/** Returns the function that closes the socket. */
export type OpenSocket = (url: string, handlers: SocketHandlers) => () => void;

/** Keeps the live socket open until the returned function is called. */
export function subscribeToLiveSocket(
  openSocket: OpenSocket,
  url: string,
  onLive: (live: Live) => void,
): () => void {
  let isSubscribed = true;
  let failureCount = 0;
  let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function handleMessage(text: string): void {
    failureCount = 0;
    try {
      onLive(liveSchema.validateSync(JSON.parse(text), { strict: true }));
    } catch (error) {
      console.warn(`Ignoring invalid live socket message: ${String(error)}`);
    }
  }

  function scheduleReconnect(): void {
    if (!isSubscribed) return;
    const delayMs = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // Jitter keeps every phone from reconnecting in the same second after a server restart.
    reconnectTimeoutId = setTimeout(
      () => (closeSocket = openSocket(url, handlers)),
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  const handlers = { onMessage: handleMessage, onClose: scheduleReconnect };
  let closeSocket = openSocket(url, handlers);

  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimeoutId);
    closeSocket();
  };
}
