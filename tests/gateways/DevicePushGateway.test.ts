import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { DevicePushGateway } from '@/gateways/push/DevicePushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const isAndroid = Platform.OS === 'android';
const GOAL_DATA = { eventId: 'event-1', matchId: 76, type: 'GOAL' };

/** A notification as each platform's native module serialises it. */
function createNotification(data: { matchId?: number; type?: string }) {
  const content = { title: 'Goal! Brazil 1–0 Japan', body: "Casemiro 56' for Brazil" };
  const request = isAndroid
    ? {
        identifier: 'fcm-message-id',
        content: { ...content, data: { ...data, matchId: data.matchId?.toString() } },
        trigger: { type: 'push', remoteMessage: { notification: { tag: 'collapse-id' } } },
      }
    : { identifier: 'collapse-id', content: { ...content, data }, trigger: { type: 'push' } };
  return { request };
}

function emitEvent(addListener: jest.Mock, event: unknown) {
  addListener.mock.calls.forEach(([listener]) => listener(event));
}

beforeEach(() => {
  Object.values(native).forEach((member) => jest.isMockFunction(member) && member.mockReset());
  native.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true }, true],
    [{ status: 'undetermined', granted: false }, false],
    [{ status: 'denied', granted: false }, false],
    [{ status: 'denied', granted: true }, false],
  ])('reads %j as %s', async (response, expected) => {
    native.getPermissionsAsync.mockResolvedValue(response);

    expect(await new DevicePushGateway().hasPermission()).toBe(expected);
  });

  it('reads the permission without a prompt', async () => {
    native.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    await new DevicePushGateway().hasPermission();

    expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('resolves to the answer of the prompt', async () => {
    native.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await new DevicePushGateway().requestPermission()).toBe(false);
  });

  it('creates a channel per alert type before the prompt, on Android only', async () => {
    let channelIds: string[] | undefined;
    native.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = native.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
      return { status: 'granted' };
    });

    await new DevicePushGateway().requestPermission();

    expect(channelIds).toEqual(isAndroid ? ['KICKOFF', 'GOAL', 'CORRECTION'] : []);
  });
});

describe('token', () => {
  it('returns the native token', async () => {
    native.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

    expect(await new DevicePushGateway().getToken()).toBe('native-token');
  });

  it('reports a rotated token', () => {
    const handler = jest.fn();
    new DevicePushGateway().onToken(handler);

    emitEvent(native.addPushTokenListener, { type: Platform.OS, data: 'rotated-token' });

    expect(handler).toHaveBeenCalledWith('rotated-token');
  });
});

describe('foreground message', () => {
  it('is not presented by the system', async () => {
    new DevicePushGateway();

    const [{ handleNotification }] = native.setNotificationHandler.mock.calls[0];

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
    });
  });

  it('reaches the handler with a numeric matchId', () => {
    const handler = jest.fn();
    new DevicePushGateway().onMessage(handler);

    emitEvent(native.addNotificationReceivedListener, createNotification(GOAL_DATA));

    expect(handler).toHaveBeenCalledWith({
      title: 'Goal! Brazil 1–0 Japan',
      body: "Casemiro 56' for Brazil",
      data: GOAL_DATA,
    });
  });

  it('is ignored when it is not a match alert', () => {
    const handler = jest.fn();
    new DevicePushGateway().onMessage(handler);

    emitEvent(native.addNotificationReceivedListener, createNotification({}));

    expect(handler).not.toHaveBeenCalled();
  });

  it('removes the goal from the tray when it is a correction', () => {
    new DevicePushGateway().onMessage(jest.fn());

    const correction = createNotification({ ...GOAL_DATA, type: 'CORRECTION' });
    emitEvent(native.addNotificationReceivedListener, correction);

    expect(native.dismissNotificationAsync).toHaveBeenCalledWith('collapse-id');
  });
});

describe('tap', () => {
  const response = { notification: createNotification(GOAL_DATA) };

  it('is reported while the app runs', () => {
    const handler = jest.fn();
    new DevicePushGateway().onOpen(handler);

    emitEvent(native.addNotificationResponseReceivedListener, response);

    expect(handler.mock.calls).toEqual([[GOAL_DATA]]);
  });

  it('is reported once when it launched the app', () => {
    native.getLastNotificationResponse.mockReturnValue(response);
    native.clearLastNotificationResponse.mockImplementation(() =>
      native.getLastNotificationResponse.mockReturnValue(null),
    );
    const gateway = new DevicePushGateway();
    const handler = jest.fn();

    gateway.onOpen(handler);
    gateway.onOpen(handler);

    expect(handler.mock.calls).toEqual([[GOAL_DATA]]);
  });
});
