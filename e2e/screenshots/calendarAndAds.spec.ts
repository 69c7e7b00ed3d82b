import type { Page } from '@playwright/test';

import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/lineups';
import { setFakeFields } from '../support/setFakeFields';

async function openSettings(page: Page): Promise<void> {
  await clickButton(page, 'Settings');
  await page
    .getByRole('button', { name: /^Your data/ })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

test('calendar on Home', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.bosnia, settings: { trackingConsent: true } });
  await clickButton(page, 'Add to calendar');
  await expect(page.getByText(/matches in your calendar/)).toBeVisible();
  await captureScreen('calendar-added');

  await clickButton(page, 'Settings');
  await clickButton(page, /Follow another team/);
  await clickButton(page, /^Spain$/);
  await expect(page.getByText('Update your calendar?')).toBeVisible();
  await captureScreen('calendar-replace');
});

test('calendar in Settings', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.argentina });
  await openSettings(page);
  await setFakeFields(page, 'calendar', { allowsPermission: false });
  await clickButton(page, /^Sync fixtures/);
  await captureScreen('calendar-denied');

  await clickButton(page, 'Not now');
  await setFakeFields(page, 'calendar', { allowsPermission: true });
  await clickButton(page, /^Sync fixtures/);
  await captureScreen('calendar-synced');

  await clickButton(page, /^Stop syncing/);
  await captureScreen('calendar-stop');
});

for (const purchaseOutcome of ['PENDING', 'CANCELLED', 'FAILED', 'PURCHASED']) {
  test(`purchase ${purchaseOutcome}`, async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.argentina });
    await openSettings(page);
    await setFakeFields(page, 'billing', { purchaseOutcome });
    await clickButton(page, /^Remove ads/);
    await captureScreen(`purchase-${purchaseOutcome.toLowerCase()}`);
  });
}

test('restore, tracking and privacy', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.argentina });
  await openSettings(page);
  await setFakeFields(page, 'tracking', { allowsPermission: false });
  await page.getByRole('switch', { name: 'Allow tracking' }).click();
  await captureScreen('tracking-denied');

  await clickButton(page, 'Not now');
  await clickButton(page, /^Your data/);
  await captureScreen('privacy');

  await clickButton(page, 'Back');
  await clickButton(page, 'Restore purchase');
  await captureScreen('purchase-nothing-to-restore');
});
