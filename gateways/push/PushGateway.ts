import type { PushData, PushMessage } from '@/lib/alerts/pushMessage';

type Unsubscribe = () => void;

export interface PushGateway {
  /** Reads the notification permission without showing a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the native APNs or FCM token. */
  getToken(): Promise<string>;
  /** Reports each token that the system issues, which may equal the current one. */
  onToken(handler: (token: string) => void): Unsubscribe;
  /** Reports alerts that arrive in the foreground, duplicates included. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tapped notification once, including the one that launched the app. */
  onOpen(handler: (data: PushData) => void): Unsubscribe;
}
