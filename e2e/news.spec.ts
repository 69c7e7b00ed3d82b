import { expect, test } from './support/fixtures';

const BRAZIL_ID = 9;
const STORY_LABEL = / ago$|Just now$/;

test("the first story is the nation's, and opens its article", async ({ openApp, page }) => {
  await openApp({ teamId: BRAZIL_ID });
  await page.getByRole('tab', { name: 'News' }).click();
  const story = page.getByRole('link', { name: STORY_LABEL }).first();
  await expect(story).toContainText('Brazil');

  const [article] = await Promise.all([page.waitForEvent('popup'), story.click()]);

  await expect(article.getByRole('heading')).toContainText('Brazil');
});

test('stored stories stay under the notice when every feed fails', async ({
  openApp,
  page,
  stack,
}) => {
  await stack.control.setFault('feeds', 'error');
  await stack.runJobs('fetch_news');

  await openApp({ teamId: BRAZIL_ID });

  await expect(page.getByText('News unavailable, pull to retry')).toBeVisible();
  await expect(page.getByRole('link', { name: STORY_LABEL })).toHaveCount(3);
});
