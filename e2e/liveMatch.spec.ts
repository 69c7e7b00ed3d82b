import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { blockLiveSocket } from './support/navigateToApp';

const MOROCCO_ID = 10;
const HAKIMI_ID = 1002;
const MATCH_ID = 75;
const POLLING_TIMEOUT_MS = 30_000;

test.use({ checkpoint: 'knockout-added-time' });

function getLiveBar(page: Page) {
  return page.getByTestId('live-bar').filter({ visible: true }).last();
}

async function openLiveMatch(page: Page) {
  await getLiveBar(page).click();
  await expect(page.getByTestId('scoreboard')).toContainText('1 – 0');
}

test('a goal at the source shows in the open Match centre and the live bar', async ({
  openApp,
  page,
  stack,
}) => {
  await openApp({ teamId: MOROCCO_ID });
  await openLiveMatch(page);
  // With polls left unanswered, only the socket can announce the goal.
  await page.route('**/api/v1/live', () => undefined);

  await stack.control.appendGoal({ matchId: MATCH_ID, teamId: MOROCCO_ID, playerId: HAKIMI_ID });

  await expect(page.getByTestId('scoreboard')).toContainText('1 – 1');
  await expect(page.getByTestId('scoreboard')).toContainText('Hakimi');
  await expect(getLiveBar(page)).toContainText('1 – 1');
});

test('polling shows the goal when the socket is blocked', async ({ openApp, page, stack }) => {
  await blockLiveSocket(page);
  await openApp({ teamId: MOROCCO_ID });
  await openLiveMatch(page);

  await stack.control.appendGoal({ matchId: MATCH_ID, teamId: MOROCCO_ID });

  await expect(page.getByTestId('scoreboard')).toContainText('1 – 1', {
    timeout: POLLING_TIMEOUT_MS,
  });
  await expect(getLiveBar(page)).toContainText('1 – 1');
});
