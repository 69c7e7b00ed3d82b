import type { Page } from '@playwright/test';

import type { Tournament } from '@/lib/api/types';
import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';
import { blockLiveSocket } from '../support/navigateToApp';

const MINUTES_PER_DAY = 1_440;

type CaptureScreen = (name: string) => Promise<void>;

async function selectTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

async function captureHomeAndJourney(page: Page, captureScreen: CaptureScreen, state: string) {
  const journeyButton = page.getByRole('button', { name: /journey: / });
  await expect(journeyButton).toBeVisible();
  await captureScreen(`home-${state}`);
  await journeyButton.click();
  await captureScreen(`journey-${state}`);
  await page.getByRole('button', { name: 'Back' }).click();
}

async function captureWallChart(page: Page, captureScreen: CaptureScreen, state: string) {
  await selectTab(page, 'Wall Chart');
  await captureScreen(`groups-${state}`);
  await selectTab(page, /^Third/);
  await captureScreen(`third-place-${state}`);
  await selectTab(page, 'Knockout');
  await captureScreen(`bracket-${state}`);
}

test.describe('before the opening', () => {
  test.use({ checkpoint: 'before-opening' });

  test('nothing played', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.england });
    await captureHomeAndJourney(page, captureScreen, 'before-opening');
    await captureWallChart(page, captureScreen, 'before-opening');
  });

  test('before the last group match', async ({ openApp, page, stack, captureScreen }) => {
    await stack.control.advanceTime(14 * MINUTES_PER_DAY - 120);
    await stack.runJobs('poll_source');
    await openApp({ teamId: TEAM_IDS.scotland });
    await captureHomeAndJourney(page, captureScreen, 'outlook');
    await captureWallChart(page, captureScreen, 'group-stage');
  });
});

test.describe('on the last group matchday', () => {
  const teamIdByState = {
    'next-fixture': TEAM_IDS.brazil,
    'opponent-unknown': TEAM_IDS.spain,
    'out-in-group': TEAM_IDS.scotland,
    'out-and-playing': TEAM_IDS.jordan,
    waiting: TEAM_IDS.iran,
  };
  for (const [state, teamId] of Object.entries(teamIdByState)) {
    test(state, async ({ openApp, page, captureScreen }) => {
      await openApp({ teamId });
      await captureHomeAndJourney(page, captureScreen, state);
    });
  }

  test('playing now', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.algeria });
    await captureHomeAndJourney(page, captureScreen, 'live');
    await captureWallChart(page, captureScreen, 'live');
  });

  test('the longest name', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.bosnia });
    await captureHomeAndJourney(page, captureScreen, 'long-name');
    await captureWallChart(page, captureScreen, 'long-name');
  });

  test('a lead on head-to-head', async ({ openApp, page, captureScreen }) => {
    await page.route('**/api/v1/tournament', async (route) => {
      const response = await route.fetch();
      const tournament: Tournament = await response.json();
      for (const row of tournament.standings) {
        if (row.group === 'F' && row.rank <= 2) row.officialRank = 3 - row.rank;
      }
      await route.fulfill({ response, json: tournament });
    });
    await openApp({ teamId: TEAM_IDS.netherlands });
    await selectTab(page, 'Wall Chart');
    await expect(page.getByText(/the Netherlands on head-to-head$/)).toBeVisible();
    await captureScreen('groups-head-to-head');
    await page.getByTestId('group-F').hover();
    await page.mouse.wheel(0, 200);
    await captureScreen('groups-legend');
  });

  test('spoiler delay', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.algeria, settings: { spoilerDelaySeconds: 120 } });
    await page.getByRole('button', { name: /journey$/ }).waitFor();
    await captureScreen('home-held');
    await page.getByRole('button', { name: /journey$/ }).click();
    await captureScreen('journey-held');
    await page.getByRole('button', { name: 'Back' }).click();
    await captureWallChart(page, captureScreen, 'held');
  });

  test('a journey that loads and fails', async ({ openApp, page, captureScreen }) => {
    await page.route('**/journey', () => undefined);
    await openApp({ teamId: TEAM_IDS.england });
    await page.getByRole('button', { name: /journey$/ }).click();
    await captureScreen('journey-loading');
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen('journey-error');
  });

  test('offline', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.england });
    await page.getByRole('button', { name: /journey: / }).waitFor();
    await blockLiveSocket(page);
    await page.route('**/api/v1/**', (route) => route.abort());
    await page.reload();
    await captureHomeAndJourney(page, captureScreen, 'offline');
    await selectTab(page, 'Wall Chart');
    await captureScreen('groups-offline');
  });
});

test.describe('during a shoot-out', () => {
  test.use({ checkpoint: 'penalty-shootout' });

  test('penalties', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.germany });
    await captureHomeAndJourney(page, captureScreen, 'shootout');
    await selectTab(page, 'Wall Chart');
    await selectTab(page, 'Knockout');
    await captureScreen('bracket-shootout');
  });
});

test.describe('in the knockout rounds', () => {
  test.use({ checkpoint: 'team-eliminated' });

  test('knocked out', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.brazil });
    await captureHomeAndJourney(page, captureScreen, 'knocked-out');
    await captureWallChart(page, captureScreen, 'knocked-out');
  });

  test('third-place match to come', async ({ openApp, page, stack, captureScreen }) => {
    await stack.control.advanceTime(11 * MINUTES_PER_DAY);
    await stack.runJobs('poll_source');
    await openApp({ teamId: TEAM_IDS.england });
    await captureHomeAndJourney(page, captureScreen, 'third-place-match');
    await selectTab(page, 'Wall Chart');
    await selectTab(page, 'Knockout');
    await captureScreen('bracket-third-place-match');
    await selectTab(page, 'Semi-final');
    await captureScreen('bracket-semi-finals');
  });
});

test.describe('after the final', () => {
  test.use({ checkpoint: 'after-final' });

  test('champions', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.spain });
    await captureHomeAndJourney(page, captureScreen, 'champions');
    await selectTab(page, 'Wall Chart');
    await selectTab(page, 'Knockout');
    await captureScreen('bracket-champions');
    await selectTab(page, 'Round of 16');
    await captureScreen('bracket-finished');
  });

  test('tournament over', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.scotland });
    await captureHomeAndJourney(page, captureScreen, 'tournament-over');
  });
});
