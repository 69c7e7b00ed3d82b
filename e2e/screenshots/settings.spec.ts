import type { Page } from '@playwright/test';

import type { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import type { PushMessage } from '@/lib/alerts/pushMessage';
import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';

type DevelopmentWindow = typeof globalThis & { pennantGateways: { push: FakePushGateway } };

const BANNERS: Record<string, PushMessage> = {
  kickoff: {
    title: 'Kick-off: Jordan v Argentina',
    body: 'Group J · Dallas',
    data: { eventId: 'kickoff', matchId: 70, type: 'KICKOFF' },
  },
  goal: {
    title: 'Goal! Jordan 0–1 Argentina',
    body: "Lautaro Martínez 26' (penalty) for Argentina",
    data: { eventId: 'goal', matchId: 70, type: 'GOAL' },
  },
  correction: {
    title: 'No goal: Bosnia and Herzegovina 0–0 Iran',
    body: "Disallowed after video review: Amirmohammad Razzaghinia 45+2' for Iran",
    data: { eventId: 'correction', matchId: 70, type: 'CORRECTION' },
  },
};

async function openSettings(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
}

test('settings', async ({ openApp, page, captureScreen }) => {
  await openApp({
    teamId: TEAM_IDS.argentina,
    settings: { notifyKickoff: true, notifyGoals: true },
  });
  await openSettings(page);
  await captureScreen('settings');

  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
});

test('settings with earlier journeys and a spoiler delay', async ({
  openApp,
  page,
  captureScreen,
}) => {
  const follow = {
    teamId: TEAM_IDS.bosnia,
    history: [TEAM_IDS.scotland, TEAM_IDS.brazil],
    followedAt: '2026-06-27',
  };
  await openApp({ storage: { 'pennant.follow': follow }, settings: { spoilerDelaySeconds: 60 } });
  await openSettings(page);
  await captureScreen('settings-earlier-journeys');

  await page.getByRole('button', { name: /Sync fixtures/ }).scrollIntoViewIfNeeded();
  await captureScreen('settings-spoiler-delay');
});

test('settings with notifications denied', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.england, settings: { notifyGoals: true } });
  await openSettings(page);
  await page.evaluate(() => {
    const { push } = (globalThis as DevelopmentWindow).pennantGateways;
    push.isPermissionGranted = false;
    // The app reads the permission again when it returns to the foreground.
    for (const value of ['hidden', 'visible']) {
      setTimeout(() => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      });
    }
  });

  await page.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-notifications-denied');
});

test('settings with an unsaved alert', async ({ openApp, page, captureScreen }) => {
  await page.route('**/api/v1/devices', (route) => route.abort());
  await openApp({ teamId: TEAM_IDS.brazil, settings: { notifyGoals: true } });
  await openSettings(page);

  await page.getByText('Not saved yet').scrollIntoViewIfNeeded();
  await captureScreen('settings-alerts-not-saved');
});

test('alerts offer', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.bosnia });

  await page.getByRole('button', { name: 'Turn on alerts' }).scrollIntoViewIfNeeded();
  await captureScreen('alerts-offer');
});

for (const [name, message] of Object.entries(BANNERS)) {
  test(`${name} banner`, async ({ openApp, page, captureScreen }) => {
    await page.clock.install();
    await openApp({ teamId: TEAM_IDS.argentina, settings: { notifyGoals: true } });
    await page.getByRole('tab', { name: 'Matches' }).click();
    await expect(page.getByText(/^Today/)).toBeVisible();
    // A paused clock keeps the banner from hiding between the two captures.
    await page.clock.pauseAt(Date.now() + 60_000);

    await page.evaluate(
      (pushMessage) =>
        (globalThis as DevelopmentWindow).pennantGateways.push.emitMessage(pushMessage),
      message,
    );

    await expect(page.getByTestId('alert-banner')).toBeVisible();
    await page.clock.runFor(1_000);
    await captureScreen(`alert-banner-${name}`);
  });
}
