import type { Page } from '@playwright/test';

import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/lineups';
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
    await openApp({ teamId: TEAM_IDS.argentina });
    await openMatches(page);
    await captureScreen('matches-live');
    await openMatch(page, /^Algeria 3/);
    await captureScreen('match-live-timeline');
    await page.getByText('Kick-off').last().scrollIntoViewIfNeeded();
    await expect(page.getByTestId('compact-score')).toBeVisible();
    await captureScreen('match-scrolled');
    await page.getByRole('tab', { name: 'Stats' }).click();
    await captureScreen('match-live-stats');
  });

  test('a match that has not started', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.bosnia });
    await openMatches(page, 'My team');
    await captureScreen('matches-my-team');
    await openMatch(page, /versus Bosnia/);
    await captureScreen('match-not-started');
    await page.getByRole('tab', { name: 'Stats' }).click();
    await captureScreen('match-no-stats');
  });

  test('offline', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.brazil });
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
    await openApp({ teamId: TEAM_IDS.argentina, settings: { spoilerDelaySeconds: 120 } });
    await openMatches(page);
    await captureScreen('matches-held');
    await page.getByRole('button', { name: /^Spoiler delay/ }).click();
    await openMatch(page, /^Algeria 3/);
    await captureScreen('match-delayed');
  });

  test('a goal and its review', async ({ openApp, page, stack, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.argentina });
    await openMatches(page);
    await openMatch(page, /^Jordan 1/);
    await stack.control.appendGoal({ matchId: 70, teamId: TEAM_IDS.argentina });
    await expect(page.getByTestId('live-bar').last().getByText('Goal')).toBeVisible();
    await captureScreen('live-bar-goal');
    await stack.control.disallowGoal(70);
    await expect(page.getByText('Goal disallowed')).toBeVisible();
    await captureScreen('match-disallowed-goal');
  });

  test('suspended and postponed', async ({ openApp, page, stack, captureScreen }) => {
    await stack.control.setMatchClock(69, { status: 'SUSPENDED' });
    await stack.control.setMatchClock(76, { status: 'POSTPONED' });
    await openApp({ teamId: TEAM_IDS.brazil });
    await expect(page.getByText(/^Postponed · /)).toBeVisible();
    await captureScreen('home-postponed');
    await openMatches(page);
    await expect(page.getByText('Suspended').first()).toBeVisible();
    await captureScreen('matches-suspended');
    await openMatch(page, /postponed$/);
    await captureScreen('match-postponed');
  });
});

test.describe('on the last group matchday', () => {
  test('half-time', async ({ openApp, page, stack, captureScreen }) => {
    await stack.control.setMatchClock(70, { status: 'HT', elapsed: 45 });
    await openApp({ teamId: TEAM_IDS.argentina });
    await clickButton(page, /^Live: Jordan .* half-time$/);
    await captureScreen('match-half-time');
  });
});

test.describe('in a knockout match', () => {
  test.use({ checkpoint: 'knockout-added-time' });

  test('extra time', async ({ openApp, page, stack, captureScreen }) => {
    await stack.control.advanceTime(25);
    await openApp({ teamId: TEAM_IDS.netherlands });
    const liveFixture = page.getByRole('button', { name: /^Live: Netherlands 1, Morocco 1/ });
    await expect(liveFixture).toBeVisible();
    await captureScreen('home-extra-time');
    await liveFixture.click();
    await captureScreen('match-extra-time');
  });
});

test.describe('during a shoot-out', () => {
  test.use({ checkpoint: 'penalty-shootout' });

  test('kick by kick', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.germany });
    await openMatches(page);
    await captureScreen('matches-knockout');
    await openMatch(page, /^Germany 1/);
    await captureScreen('match-shootout');
  });

  test('placeholders', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.scotland });
    await openMatches(page);
    await page.getByRole('button', { name: /^Germany 1/ }).hover();
    await page.mouse.wheel(0, 1400);
    await captureScreen('matches-placeholders');
  });
});

test.describe('after the final', () => {
  test.use({ checkpoint: 'after-final' });

  test('finished matches', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.spain });
    await openMatches(page);
    await captureScreen('matches-finished');
    await openMatch(page, /^France 4/);
    await captureScreen('match-finished');
  });

  test('nothing live', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.spain });
    await openMatches(page, 'Live');
    await expect(page.getByText('Nothing is live right now')).toBeVisible();
    await captureScreen('matches-nothing-live');
  });
});
