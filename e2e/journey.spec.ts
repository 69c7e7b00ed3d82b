import { expect, test } from './support/fixtures';

const SCOTLAND_ID = 12;
const SPAIN_ID = 29;
const ALGERIA_ID = 38;
const ENGLAND_ID = 45;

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
