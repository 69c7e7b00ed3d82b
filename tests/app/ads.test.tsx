import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { FakeAdsGateway } from '@/dev/fakes/FakeAdsGateway';
import { FakeTrackingGateway } from '@/dev/fakes/FakeTrackingGateway';
import {
  advanceTime,
  leaveAndReturn,
  pressElement,
  pressButton,
  renderApp,
} from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

function startApp(options = {}) {
  return renderApp({ teamId: TEAM_IDS.brazil, ...options });
}

/** Home stays mounted, though hidden, under Settings. */
function queryAdStrip() {
  return screen.queryByTestId('ad-strip', { includeHiddenElements: true });
}

function getTrackingSwitch() {
  return screen.getByRole('switch', { name: 'Allow tracking' });
}

async function restorePurchase() {
  await pressButton('Settings');
  await pressButton('Restore purchase');
}

describe('banner', () => {
  it('keeps its height when there is no ad', async () => {
    const { gateways, restartApp } = await startApp();
    const { height } = StyleSheet.flatten(queryAdStrip().props.style);

    gateways.ads.hasInventory = false;
    await restartApp();

    expect(screen.getByText('Ads keep Pennant free')).toBeOnTheScreen();
    expect(queryAdStrip()).toHaveStyle({ height });
  });

  it('opens the screen that it advertises', async () => {
    const ads = new FakeAdsGateway();
    const banner = { headline: 'Headline', detail: 'Detail', destination: 'JOURNEY' };
    jest.spyOn(ads, 'loadBanner').mockResolvedValue(banner);
    await startApp({ gateways: { ads } });

    await pressElement(screen.getByRole('link', { name: 'Advertisement. Headline. Detail' }));

    expect(screen.getByRole('heading', { name: 'Brazil’s journey' })).toBeOnTheScreen();
  });

  it('requests no ad once ads are removed', async () => {
    const { gateways } = await startApp({ settings: { adsRemoved: true } });

    expect(gateways.ads.requests).toEqual([]);
  });
});

describe('purchase', () => {
  it.each([
    ['CANCELLED', 'Purchase cancelled. You were not charged.'],
    ['FAILED', 'The purchase failed. Please try again.'],
    ['PENDING', 'Purchase pending. Ads go once it is approved.'],
    ['UNAVAILABLE', 'The store isn’t available right now.'],
  ])('keeps the ads and shows a toast when the outcome is %s', async (outcome, expectedText) => {
    const { gateways } = await startApp();
    gateways.billing.purchaseOutcome = outcome;

    await pressButton('Remove ads');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryAdStrip()).toBeOnTheScreen();
  });

  it('treats a rejected call as a failure', async () => {
    const { gateways } = await startApp();
    jest.spyOn(gateways.billing, 'purchase').mockRejectedValue(new Error('Disconnected'));

    await pressButton('Remove ads');

    expect(screen.getByText('The purchase failed. Please try again.')).toBeOnTheScreen();
  });

  it('sends one request on a double tap, and shows that it waits', async () => {
    const { gateways } = await startApp();
    jest.spyOn(gateways.billing, 'purchase').mockReturnValue(new Promise(() => {}));
    await pressButton('Settings');
    const row = screen.getByRole('button', { name: /^Remove ads/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await advanceTime();

    expect(gateways.billing.purchase).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
  });

  it('removes the ads when a pending purchase was approved in the background', async () => {
    const { gateways } = await startApp();

    await gateways.billing.completePurchase();
    await leaveAndReturn();

    expect(queryAdStrip()).toBeNull();
  });
});

describe('restore', () => {
  it('says so when there is nothing to restore', async () => {
    await startApp();

    await restorePurchase();

    expect(screen.getByText('No purchase found for this store account.')).toBeOnTheScreen();
    expect(queryAdStrip()).toBeOnTheScreen();
  });

  it('brings the ads back when the store reports a refund', async () => {
    const { gateways } = await startApp();
    await pressButton('Remove ads');
    await gateways.billing.setAccountOwnership(false);

    await restorePurchase();

    expect(queryAdStrip()).toBeOnTheScreen();
  });

  it('keeps the purchase when the store is unreachable', async () => {
    const { gateways } = await startApp({ settings: { adsRemoved: true } });
    gateways.billing.purchaseOutcome = 'UNAVAILABLE';

    await restorePurchase();

    expect(screen.getByText(/Nothing has changed/)).toBeOnTheScreen();
    expect(queryAdStrip()).toBeNull();
  });
});

describe('tracking consent', () => {
  it('is off by default, with no prompt and no nation in the ad request', async () => {
    const { gateways } = await startApp();

    expect(gateways.tracking.requestCount).toBe(0);
    expect(gateways.ads.requests).toEqual([{ nationName: null }]);
  });

  it('personalises the ad once it is granted', async () => {
    const { gateways } = await startApp();
    await pressButton('Settings');

    await pressElement(getTrackingSwitch());

    expect(gateways.ads.requests.at(-1)).toEqual({ nationName: 'Brazil' });
  });

  it('stops personalising once it is withdrawn', async () => {
    const { gateways } = await startApp({ settings: { trackingConsent: true } });
    await pressButton('Settings');

    await pressElement(getTrackingSwitch());

    expect(gateways.ads.requests.at(-1)).toEqual({ nationName: null });
  });

  it('stays off, with an explanation, when the system denies it', async () => {
    const { gateways } = await startApp();
    gateways.tracking.allowsPermission = false;
    await pressButton('Settings');

    await pressElement(getTrackingSwitch());
    expect(screen.getByText('Tracking is off for Pennant')).toBeOnTheScreen();
    await pressButton('Not now');

    expect(getTrackingSwitch()).not.toBeChecked();
  });

  it('ends, before any ad request, when the system permission was revoked', async () => {
    const ads = new FakeAdsGateway();
    const tracking = Object.assign(new FakeTrackingGateway(), { allowsPermission: false });

    await startApp({ settings: { trackingConsent: true }, gateways: { ads, tracking } });
    await pressButton('Settings');

    expect(ads.requests).not.toContainEqual({ nationName: 'Brazil' });
    expect(getTrackingSwitch()).not.toBeChecked();
  });
});

it('Settings leads to the page on what is stored and sent', async () => {
  await startApp();
  await pressButton('Settings');

  await pressButton(/^Your data/);

  expect(screen.getByRole('heading', { name: 'Sent to Pennant' })).toBeOnTheScreen();
});
