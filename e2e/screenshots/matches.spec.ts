import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { blockLiveSocket } from '../support/navigateToApp';

async function openMatches(page: Page, filter?: string): Promise<void> {
  await page.getByRole('tab', { name: 'Matches' }).click();
  if (filter) await page.getByRole('radio', { name: filter }).click();
}

async function openMatch(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
  await expect(page.getByTestId('scoreboard')).toBeVisible();
}

test.describe('with two matches live', () => {
  test.use({ checkpoint: 'two-live-matches' });

  test('Matches and the Match centre', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 37 });
    await openMatches(page);
    await captureScreen('matches-live');
    await openMatch(page, /^Algeria 3/);
    await captureScreen('match-live-timeline');
    await page.getByRole('tab', { name: 'Stats' }).click();
    await captureScreen('match-live-stats');
  });

  test('a match that has not started', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 6 });
    await openMatches(page, 'My team');
    await captureScreen('matches-my-team');
    await openMatch(page, /versus Bosnia/);
    await captureScreen('match-not-started');
    await page.getByRole('tab', { name: 'Stats' }).click();
    await captureScreen('match-no-stats');
  });

  test('offline', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 9 });
    await openMatches(page);
    await expect(page.getByTestId('live-bar')).toBeVisible();
    await blockLiveSocket(page);
    await page.route('**/api/v1/**', (route) => route.abort());
    await page.reload();
    await openMatches(page);
    await expect(page.getByText(/Last updated/).last()).toBeVisible();
    await captureScreen('matches-offline');
    await openMatch(page, /^Algeria 3/);
    await captureScreen('match-offline');
  });

  test('spoiler delay', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 37, settings: { spoilerDelaySeconds: 120 } });
    await openMatches(page);
    await captureScreen('matches-held');
    await page.getByRole('button', { name: /^Spoiler delay/ }).click();
    await openMatch(page, /^Algeria 3/);
    await captureScreen('match-delayed');
  });

  test('a goal and its review', async ({ openApp, page, stack, captureScreen }) => {
    await openApp({ teamId: 37 });
    await openMatches(page);
    await openMatch(page, /^Jordan 1/);
    await stack.control.appendGoal({ matchId: 70, teamId: 37 });
    await expect(page.getByTestId('live-bar').last().getByText('Goal')).toBeVisible();
    await captureScreen('live-bar-goal');
    await stack.control.disallowGoal(70);
    await expect(page.getByText('Goal disallowed')).toBeVisible();
    await captureScreen('match-disallowed-goal');
  });

  test('suspended and postponed', async ({ openApp, page, stack, captureScreen }) => {
    await stack.control.setMatchClock(69, { status: 'SUSPENDED' });
    await stack.control.setMatchClock(73, { status: 'POSTPONED' });
    await openApp({ teamId: 45 });
    await openMatches(page);
    await expect(page.getByText('Postponed')).toBeVisible();
    await captureScreen('matches-suspended');
    await openMatch(page, /postponed$/);
    await captureScreen('match-postponed');
  });
});

test.describe('during a shoot-out', () => {
  test.use({ checkpoint: 'penalty-shootout' });

  test('kick by kick', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 17 });
    await openMatches(page);
    await captureScreen('matches-knockout');
    await openMatch(page, /^Germany 1/);
    await captureScreen('match-shootout');
  });

  test('placeholders', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 12 });
    await openMatches(page);
    await page.getByRole('button', { name: /^Germany 1/ }).hover();
    await page.mouse.wheel(0, 1400);
    await captureScreen('matches-placeholders');
  });
});

test.describe('after the final', () => {
  test.use({ checkpoint: 'after-final' });

  test('finished matches', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 29 });
    await openMatches(page);
    await captureScreen('matches-finished');
    await openMatch(page, /^France 4/);
    await captureScreen('match-finished');
  });

  test('nothing live', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: 29 });
    await openMatches(page, 'Live');
    await expect(page.getByText('Nothing is live right now')).toBeVisible();
    await captureScreen('matches-nothing-live');
  });
});
