import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';
import { uninstallApp } from '@/tests/support/uninstallApp';

function queryAd() {
  return screen.queryByRole('link', { name: /^Advertisement/ });
}

it('check 11: ads are gone after the purchase and a restart', async () => {
  await renderApp({ teamId: TEAM_IDS.brazil });
  expect(queryAd()).toBeOnTheScreen();

  await pressButton('Remove ads');
  screen.unmount();
  // New gateways hold no receipt, so only the stored setting can hide the ads.
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(queryAd()).toBeNull();
});

it('check 11: Restore removes the ads on a new install', async () => {
  await renderApp({ teamId: TEAM_IDS.brazil });
  await pressButton('Remove ads');
  await uninstallApp();
  await renderApp({ teamId: TEAM_IDS.brazil });
  expect(queryAd()).toBeOnTheScreen();

  await pressButton('Settings');
  await pressButton('Restore purchase');
  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(queryAd()).toBeNull();
});
