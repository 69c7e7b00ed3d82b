import { Platform } from 'react-native';

const nativeModule = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };

/** Only the native module is a mock, so the library's own platform logic runs. */
function loadGateway() {
  jest
    .spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule')
    .mockReturnValue(nativeModule);
  const { DeviceTrackingGateway } = jest.requireActual('@/gateways/tracking/DeviceTrackingGateway');
  return new DeviceTrackingGateway();
}

function setSystemPermission(granted: boolean) {
  nativeModule.getPermissionsAsync.mockReset().mockResolvedValue({ granted });
  nativeModule.requestPermissionsAsync.mockReset().mockResolvedValue({ granted });
}

const gateway = loadGateway();

describe('DeviceTrackingGateway', () => {
  if (Platform.OS === 'ios') {
    it.each([true, false])("returns the system prompt's answer on iOS: %s", async (isGranted) => {
      setSystemPermission(isGranted);

      expect(await gateway.requestPermission()).toBe(isGranted);
    });

    it('reads the permission on iOS without a prompt', async () => {
      setSystemPermission(false);

      expect(await gateway.hasPermission()).toBe(false);
      expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
    });
  }

  if (Platform.OS === 'android') {
    it('always grants the permission on Android, which has no prompt', async () => {
      setSystemPermission(false);

      expect(await gateway.requestPermission()).toBe(true);
      expect(await gateway.hasPermission()).toBe(true);
    });
  }
});
