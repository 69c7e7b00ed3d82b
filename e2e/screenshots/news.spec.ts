import type { Page } from '@playwright/test';

import type { News } from '@/lib/api/types';
import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';
import { blockLiveSocket } from '../support/navigateToApp';

const NEWS_URL = '**/api/v1/news*';

async function editNews(page: Page, edit: (news: News) => News): Promise<void> {
  await page.route(NEWS_URL, async (route) => {
    const response = await route.fetch();
    const headers = { 'access-control-allow-origin': '*' };
    await route.fulfill({ headers, json: edit(await response.json()) });
  });
}

async function openNewsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'News' }).click();
}

const editedStates: { name: string; teamId: number; edit: (news: News) => News; text: string }[] = [
  { name: 'news', teamId: TEAM_IDS.brazil, edit: (news) => news, text: 'Brazil' },
  {
    name: 'news-no-thumbnails',
    teamId: TEAM_IDS.england,
    edit: (news) => ({
      ...news,
      items: news.items
        .filter((_, index) => index < 2 || index % 5 === 0)
        .map((item, index) => ({
          ...item,
          imageUrl: null,
          teamTags: index === 3 ? [] : item.teamTags,
        })),
    }),
    text: 'England',
  },
  {
    name: 'news-no-nation-story',
    teamId: TEAM_IDS.bosnia,
    edit: (news) => ({
      ...news,
      items: news.items.filter((item) => !item.teamTags.includes(TEAM_IDS.bosnia)),
    }),
    text: 'No stories about',
  },
  {
    name: 'news-feeds-failed',
    teamId: TEAM_IDS.brazil,
    edit: (news) => ({ ...news, allFeedsFailed: true }),
    text: 'News unavailable',
  },
  {
    name: 'news-unavailable',
    teamId: TEAM_IDS.brazil,
    edit: () => ({ items: [], allFeedsFailed: true }),
    text: 'Try again',
  },
  {
    name: 'news-empty',
    teamId: TEAM_IDS.brazil,
    edit: () => ({ items: [], allFeedsFailed: false }),
    text: 'No stories yet',
  },
];

for (const { name, teamId, edit, text } of editedStates) {
  test(name, async ({ openApp, page, captureScreen }) => {
    await editNews(page, edit);
    await openApp({ teamId });
    await openNewsTab(page);
    await expect(page.getByText(text).last()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(name);
  });
}

test('top-stories', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.bosnia, settings: { trackingConsent: true } });
  await page
    .getByText(/ ago$/)
    .last()
    .evaluate((byline) => byline.scrollIntoView());
  await captureScreen('top-stories');
});

test('news-show-more', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.brazil });
  await openNewsTab(page);
  await page
    .getByRole('button', { name: /^Show \d+ more$/ })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen('news-show-more');
});

test('news-loading', async ({ openApp, page, captureScreen }) => {
  await page.route(NEWS_URL, () => {});
  await openApp({ teamId: TEAM_IDS.brazil });
  await openNewsTab(page);
  await captureScreen('news-loading');
});

test('news-offline', async ({ openApp, page, captureScreen }) => {
  await blockLiveSocket(page);
  await openApp({ teamId: TEAM_IDS.brazil });
  await openNewsTab(page);
  await expect(page.getByText(/ ago$/).last()).toBeVisible();
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  await openNewsTab(page);
  await expect(page.getByText(/^Last updated/).last()).toBeVisible();
  await captureScreen('news-offline');
});
