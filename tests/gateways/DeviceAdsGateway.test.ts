import { DeviceAdsGateway } from '@/gateways/ads/DeviceAdsGateway';

describe('DeviceAdsGateway', () => {
  it.each([
    [20, null, 'Be the manager', 'LINEUP_BUILDER'],
    [20, 'Brazil', 'Manage Brazil', 'LINEUP_BUILDER'],
    [21, null, 'The road to the final', 'JOURNEY'],
    [21, 'Brazil', 'Follow Brazil', 'JOURNEY'],
  ])('on day %i with nationName %s serves "%s"', async (day, nationName, headline, destination) => {
    jest.useFakeTimers({ now: new Date(2026, 5, day) });

    const banner = await new DeviceAdsGateway().loadBanner({ nationName });

    expect(banner).toMatchObject({ headline, destination });
  });
});
