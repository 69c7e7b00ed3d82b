import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const MEXICO_ID = 1;
const SCOTLAND_ID = 12;
const SPAIN_ID = 29;
const ALGERIA_ID = 38;
const ENGLAND_ID = 45;

/** The distance from the top of the list to the top of the group's table. */
async function measureTableOffset(page: Page, group: string): Promise<number> {
  const listBox = await page.getByTestId('group-list').boundingBox();
  const tableBox = await page.getByTestId(`group-${group}`).boundingBox();
  if (!listBox || !tableBox) throw new Error(`The table of group ${group} is not displayed`);
  return Math.round(tableBox.y - listBox.y);
}

test('the banner switches team, and the earlier journey stays viewable', async ({
  openApp,
  page,
}) => {
  await openApp({ teamId: SCOTLAND_ID });

  await page.getByRole('button', { name: 'Knocked out — follow another team' }).click();
  await page.getByRole('button', { name: /^England/ }).click();

  await expect(page.getByText('v DR Congo')).toBeVisible();
  await expect(page.getByRole('button', { name: /^England’s journey: Five wins/ })).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Scotland/ }).click();
  await expect(page.getByText('Out in the group stage')).toBeVisible();
});

test("the Wall Chart opens at the followed team's group and match", async ({ openApp, page }) => {
  await openApp({ teamId: ENGLAND_ID });

  await page.getByRole('tab', { name: 'Wall Chart' }).click();
  await expect(page.getByRole('button', { name: /^1st, England/ })).toBeInViewport();

  await page.getByRole('tab', { name: 'Knockout' }).click();
  await expect(page.getByRole('button', { name: /^Match 80/ })).toBeInViewport();
});

for (const [group, teamId] of Object.entries({ A: MEXICO_ID, H: SPAIN_ID })) {
  test(`the Wall Chart opens with group ${group} at the top`, async ({ openApp, page }) => {
    await openApp({ teamId });

    await page.getByRole('tab', { name: 'Wall Chart' }).click();

    await expect.poll(() => measureTableOffset(page, group)).toBe(0);
  });
}

test('the index bar jumps to the top of a table', async ({ openApp, page }) => {
  await openApp({ teamId: MEXICO_ID });
  await page.getByRole('tab', { name: 'Wall Chart' }).click();

  await page.getByRole('tab', { name: 'Group G' }).click();

  await expect.poll(() => measureTableOffset(page, 'G')).toBe(0);
});

test('scrolling the tables selects the group at the top', async ({ openApp, page }) => {
  await openApp({ teamId: SPAIN_ID });
  await page.getByRole('tab', { name: 'Wall Chart' }).click();
  await expect.poll(() => measureTableOffset(page, 'H')).toBe(0);

  await page.getByTestId('group-H').hover();
  await page.mouse.wheel(0, await measureTableOffset(page, 'F'));

  await expect(page.getByRole('tab', { name: 'Group F', selected: true })).toBeVisible();
});

test('panning the bracket selects the next round', async ({ openApp, page }) => {
  await openApp({ teamId: ENGLAND_ID });
  await page.getByRole('tab', { name: 'Wall Chart' }).click();
  await page.getByRole('tab', { name: 'Knockout' }).click();

  await page.getByRole('button', { name: /^Match 80/ }).hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('tab', { name: 'Round of 16', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Quarter-final 3/ })).toBeInViewport();
});

test('a live goal moves the table and the bracket as it stands', async ({
  openApp,
  page,
  stack,
}) => {
  await openApp({ teamId: SPAIN_ID });
  await page.getByRole('tab', { name: 'Wall Chart' }).click();
  await page.getByRole('tab', { name: 'Knockout' }).click();
  const spainMatch = page.getByRole('button', { name: /^Match 84/ });
  await expect(spainMatch).toContainText('Austria');

  await stack.control.appendGoal({ matchId: 69, teamId: ALGERIA_ID });

  await expect(spainMatch).toContainText('Algeria');
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(page.getByRole('button', { name: /^2nd, Algeria, playing now/ })).toBeVisible();
});
