import type { TrackingGateway } from '@/gateways/tracking/TrackingGateway';

export class FakeTrackingGateway implements TrackingGateway {
  /** False denies the system prompt and revokes a permission that was granted before. */
  allowsPermission = true;
  requestCount = 0;

  async hasPermission(): Promise<boolean> {
    return this.allowsPermission;
  }

  async requestPermission(): Promise<boolean> {
    this.requestCount += 1;
    return this.allowsPermission;
  }
}
