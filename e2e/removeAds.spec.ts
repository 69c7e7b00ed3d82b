import { expect, test } from './support/fixtures';

const BRAZIL_ID = 9;

test('the purchase outlives a restart, and is restored on a new install', async ({
  openApp,
  page,
}) => {
  const ad = page.getByRole('link', { name: /^Advertisement/ });
  const settingsButton = page.getByRole('button', { name: 'Settings' });
  await openApp({ teamId: BRAZIL_ID });

  await page.getByRole('button', { name: 'Remove ads' }).click();
  await expect(page.getByText('Ads removed for good')).toBeVisible();
  await page.reload();
  await expect(settingsButton).toBeVisible();
  await expect(ad).toBeHidden();

  await page.evaluate(() => localStorage.removeItem('pennant.settings'));
  await page.reload();
  await expect(ad).toBeVisible();
  await settingsButton.click();
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(settingsButton).toBeVisible();
  await expect(ad).toBeHidden();
});
