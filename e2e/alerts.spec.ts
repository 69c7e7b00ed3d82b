import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const ALGERIA_ID = 38;
const MATCH_ID = 69;
const ALL_ALERTS = { notifyKickoff: true, notifyGoals: true, notifyVar: true };

function waitForRegistration(page: Page) {
  // The wait can span the page load, so only the test's timeout bounds it.
  return page.waitForResponse((response) => response.url().endsWith('/devices') && response.ok(), {
    timeout: 0,
  });
}

test('a goal and its correction travel from the source to the banner', async ({
  openApp,
  page,
  stack,
}) => {
  await openApp({ teamId: ALGERIA_ID });
  await Promise.all([
    waitForRegistration(page),
    page.getByRole('button', { name: 'Turn on alerts' }).click(),
  ]);
  const banner = page.getByTestId('alert-banner');

  const { playerName } = await stack.control.appendGoal({ matchId: MATCH_ID });
  await expect(banner).toContainText(`Goal! Algeria 1–0 Austria${playerName}`);
  await banner.getByRole('button', { name: /Goal!/ }).click();
  await expect(page.getByTestId('scoreboard')).toContainText('1 – 0');

  await stack.control.disallowGoal(MATCH_ID);
  await expect(banner).toContainText('No goal: Algeria 0–0 Austria');
  await expect(page.getByTestId('scoreboard')).toContainText('0 – 0');

  const messages = await stack.control.listPushMessages();
  expect(messages.map(({ data }) => data.type)).toEqual(['GOAL', 'CORRECTION']);
  expect(messages[1]?.collapseId).toBe(messages[0]?.collapseId);
});

test('an alert arrives once after the relay recovers', async ({ openApp, page, stack }) => {
  await Promise.all([
    waitForRegistration(page),
    openApp({ teamId: ALGERIA_ID, settings: ALL_ALERTS }),
  ]);
  await stack.control.setFault('relay', 'error');
  await stack.control.appendGoal({ matchId: MATCH_ID });
  await expect(page.getByRole('button', { name: /^Live bar: Algeria 1/ })).toBeVisible();

  await stack.control.setFault('relay', null);

  await expect(page.getByTestId('alert-banner')).toContainText('Goal! Algeria 1–0 Austria');
  expect(await stack.control.listPushMessages()).toHaveLength(1);
});

test('turning the last alert off deletes the registration', async ({ openApp, page }) => {
  await Promise.all([
    waitForRegistration(page),
    openApp({ teamId: ALGERIA_ID, settings: { notifyGoals: true } }),
  ]);
  await page.getByRole('button', { name: 'Settings' }).click();

  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.request().method() === 'DELETE'),
    page.getByRole('switch', { name: 'Goals', exact: true }).click(),
  ]);

  expect(response.status()).toBe(204);
});
