import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { alertsStrings } from '@/constants/strings/alerts';
import { parsePushData, type PushData, type PushMessage } from '@/lib/alerts/pushMessage';

import type { PushGateway } from './PushGateway';

export class DevicePushGateway implements PushGateway {
  constructor() {
    // In the foreground the in-app banner is the only display.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
  }

  async hasPermission(): Promise<boolean> {
    return isGranted(await Notifications.getPermissionsAsync());
  }

  async requestPermission(): Promise<boolean> {
    // Android 13 and later shows the prompt only to an app that has a channel.
    await createAndroidChannels();
    const response = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
    return isGranted(response);
  }

  async getToken(): Promise<string> {
    // Settings restored from a backup reach this call without requestPermission.
    await createAndroidChannels();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return data;
  }

  onToken(handler: (token: string) => void) {
    const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
    return () => subscription.remove();
  }

  onMessage(handler: (message: PushMessage) => void) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      const data = parsePushData(request.content.data);
      if (data === null) {
        return;
      }
      if (data.type === 'CORRECTION') {
        // A correction that is not presented cannot replace its goal in the tray.
        void Notifications.dismissNotificationAsync(getCollapseId(request));
      }
      handler({ title: request.content.title ?? '', body: request.content.body ?? '', data });
    });
    return () => subscription.remove();
  }

  onOpen(handler: (data: PushData) => void) {
    const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
      // The library would otherwise hand the same response to the next subscriber.
      Notifications.clearLastNotificationResponse();
      const data = parsePushData(notification.request.content.data);
      if (data !== null) {
        handler(data);
      }
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse !== null) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  }
}

// On Android, `granted` stays true while notifications are switched off; `status` does not.
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

/** Creates one channel per alert type. The server sends the type as `channel_id`. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await Promise.all(
    Object.entries(alertsStrings.typeLabels).map(([alertType, name]) =>
      Notifications.setNotificationChannelAsync(alertType, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

/** The collapse id is the notification's tag on Android and the request identifier on iOS. */
function getCollapseId({ identifier, trigger }: Notifications.NotificationRequest): string {
  const remoteMessage = trigger && 'remoteMessage' in trigger ? trigger.remoteMessage : undefined;
  return remoteMessage?.notification?.tag ?? identifier;
}
