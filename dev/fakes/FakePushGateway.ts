import type { PushGateway } from '@/gateways/push/PushGateway';
import { parsePushData, type PushData, type PushMessage } from '@/lib/alerts/pushMessage';

const RECONNECT_DELAY_MS = 1000;

/** With `stubUrl`, it also emits what the relay stub forwards for its token. */
export class FakePushGateway implements PushGateway {
  /** The current system permission. Set it to false to revoke. */
  isPermissionGranted = false;
  /** The answer to the next permission prompt. */
  shouldGrantPermission = true;
  permissionRequestCount = 0;
  token = 'fake-push-token';

  private readonly tokenHandlers = new Set<(token: string) => void>();
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly openHandlers = new Set<(data: PushData) => void>();
  private launchData: PushData | null = null;
  private socket: WebSocket | null = null;

  constructor(private readonly stubUrl?: string) {}

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    this.isPermissionGranted ||= this.shouldGrantPermission;
    return this.isPermissionGranted;
  }

  async getToken() {
    if (this.socket === null) {
      this.connectToRelay();
    }
    return this.token;
  }

  onToken(handler: (token: string) => void) {
    return addHandler(this.tokenHandlers, handler);
  }

  onMessage(handler: (message: PushMessage) => void) {
    return addHandler(this.messageHandlers, handler);
  }

  onOpen(handler: (data: PushData) => void) {
    if (this.launchData !== null) {
      handler(this.launchData);
      this.launchData = null;
    }
    return addHandler(this.openHandlers, handler);
  }

  /** Delivers a foreground message. Call it twice with one message to emit a duplicate. */
  emitMessage(message: PushMessage) {
    this.messageHandlers.forEach((handler) => handler(message));
  }

  /** Taps a notification. Before the app has subscribed, this is a cold start. */
  emitOpen(data: PushData) {
    this.launchData = this.openHandlers.size === 0 ? data : null;
    this.openHandlers.forEach((handler) => handler(data));
  }

  rotateToken(token: string) {
    this.token = token;
    this.socket?.close();
    this.tokenHandlers.forEach((handler) => handler(token));
  }

  private connectToRelay() {
    if (this.stubUrl === undefined) {
      return;
    }
    const url = `${this.stubUrl.replace(/^http/, 'ws')}/relay/devices/${this.token}`;
    this.socket = new WebSocket(url);
    this.socket.onmessage = (event) => {
      const message: PushMessage = JSON.parse(event.data);
      const data = parsePushData(message.data);
      if (data !== null) {
        this.emitMessage({ ...message, data });
      }
    };
    this.socket.onclose = () => setTimeout(() => this.connectToRelay(), RECONNECT_DELAY_MS);
  }
}

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler) {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}
