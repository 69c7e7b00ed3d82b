import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { clickButton, openBuilder, openTeamMatch, shareCard } from './support/lineups';
import { blockLiveSocket } from './support/navigateToApp';

const ENGLAND_ID = 45;
const OPAQUE_CARD = { width: 1080, height: 1350, isOpaque: true };

function inspectImage(page: Page, png: Buffer) {
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(bitmap, 0, 0);
    const channels = context?.getImageData(0, 0, width, height).data;
    const isOpaque = channels?.every((value, index) => index % 4 !== 3 || value === 255);
    return { width, height, isOpaque };
  }, png.toString('base64'));
}

test.use({ checkpoint: 'team-eliminated' });

test('shares the last real eleven in five taps from Home', async ({ openApp, page }) => {
  await openApp({ teamId: ENGLAND_ID });

  await page.getByRole('tab', { name: 'Squad' }).click();
  await clickButton(page, 'Pick your XI');
  await clickButton(page, /^Use the last XI/);
  await clickButton(page, 'Share');
  const png = await shareCard(page);

  expect(await inspectImage(page, png)).toEqual(OPAQUE_CARD);
});

test('shares a card offline, with initials in place of photos', async ({
  openApp,
  page,
  stack,
}) => {
  await stack.runJobs('fetch_images');
  await page.route('**/media/**', (route) => route.abort());
  await openApp({ teamId: ENGLAND_ID });
  await openBuilder(page);
  await expect(page.getByRole('button', { name: /^Use the last XI/ })).toBeVisible();
  await blockLiveSocket(page);
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();

  await openBuilder(page);
  await clickButton(page, /^Use the last XI/);
  await clickButton(page, 'Share');
  await page.getByRole('tab', { name: 'Photos' }).click();

  await expect(page.getByTestId('card').getByText('HK', { exact: true })).toBeVisible();
  expect(await inspectImage(page, await shareCard(page))).toEqual(OPAQUE_CARD);
});

test('scores a saved eleven when the team sheet is published', async ({ openApp, page, stack }) => {
  await openApp({ teamId: ENGLAND_ID });
  await openBuilder(page);
  await clickButton(page, /^Use the last XI/);
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
  await openTeamMatch(page, /^Mexico versus England/);
  await page.getByRole('tab', { name: 'Lineups' }).click();
  await expect(page.getByText('Your prediction is in')).toBeVisible();

  await stack.control.advanceTime(50);
  await stack.runJobs('poll_source');

  await expect(page.getByText('8 of 11')).toBeVisible();
  await expect(page.getByText('Quansah, Saka, Gordon')).toBeVisible();
});
