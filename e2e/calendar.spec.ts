import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const SPAIN_ID = 29;

function listEventTitles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const events = await Reflect.get(globalThis, 'pennantGateways').calendar.getAllEvents();
    return events.map(({ title }: { title: string }) => title);
  });
}

test.use({ checkpoint: 'two-live-matches' });

test('a knockout fixture joins the calendar when a result decides the pairing', async ({
  openApp,
  page,
  stack,
}) => {
  await openApp({ teamId: SPAIN_ID });
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await expect(page.getByText('3 matches in your calendar')).toBeVisible();

  await stack.control.advanceTime(10);

  await expect.poll(() => listEventTitles(page)).toContain('Spain v Austria');
});
