import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';
import { blockLiveSocket } from '../support/navigateToApp';

test.use({ checkpoint: 'team-eliminated' });

test('nation picker', async ({ openApp, page, captureScreen }) => {
  await openApp({});
  await expect(page.getByRole('button', { name: 'Brazil' })).toBeVisible();
  await captureScreen('picker');

  await page.getByRole('searchbox').fill('Italy');
  await captureScreen('picker-no-match');
});

test('nation picker while loading', async ({ openApp, page, captureScreen }) => {
  await page.route('**/api/v1/tournament', () => undefined);
  await openApp({});
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('picker-loading');
});

test('first launch with no network', async ({ openApp, page, captureScreen }) => {
  await blockLiveSocket(page);
  await page.route('**/api/v1/**', (route) => route.abort());
  await openApp({});
  await expect(page.getByText('Connect to get started')).toBeVisible();
  await captureScreen('picker-offline');
});

test('nation picker in switch mode', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.england });
  await page.getByRole('tab', { name: 'Matches' }).click();
  await page.getByRole('button', { name: 'Settings' }).last().click();
  await page.getByRole('button', { name: /Follow another team/ }).click();
  await expect(page.getByText('Still in')).toBeVisible();
  await captureScreen('picker-switch');
});

test('crash screen', async ({ openApp, page, captureScreen }) => {
  await openApp({});
  const searchField = page.getByRole('searchbox');
  await searchField.waitFor();
  // The search calls `normalize` while rendering, so the error reaches the error boundary.
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await searchField.fill('Spain');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('crash');
});
