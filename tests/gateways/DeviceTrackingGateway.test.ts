import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { DeviceTrackingGateway } from '@/gateways/tracking/DeviceTrackingGateway';

// Only the native module is a mock, so the library's own platform logic runs.
const nativeModule = requireNativeModule('ExpoTrackingTransparency');
const gateway = new DeviceTrackingGateway();

function setSystemPermission(granted: boolean) {
  nativeModule.getPermissionsAsync = jest.fn().mockResolvedValue({ granted });
  nativeModule.requestPermissionsAsync = jest.fn().mockResolvedValue({ granted });
}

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
