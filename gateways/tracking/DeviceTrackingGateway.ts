import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';

import type { TrackingGateway } from './TrackingGateway';

export class DeviceTrackingGateway implements TrackingGateway {
  async hasPermission(): Promise<boolean> {
    return (await getTrackingPermissionsAsync()).granted;
  }

  async requestPermission(): Promise<boolean> {
    return (await requestTrackingPermissionsAsync()).granted;
  }
}
