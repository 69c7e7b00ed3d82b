import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { createNewsItem, listHeadlines } from '@/tests/support/news';
import {
  advanceTime,
  pressElement,
  pressButton,
  pressTab,
  renderApp,
} from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const UNAVAILABLE_TEXT = 'News unavailable, pull to retry';
const brazilStory = createNewsItem('Brazil win', { teamTags: [12, TEAM_IDS.brazil] });
const tournamentStory = createNewsItem('Ticket prices fall');

function createBackend(items = [tournamentStory, brazilStory]) {
  const backend = createBackendStub();
  backend.data.newsItems = items;
  return backend;
}

async function openNews(backend = createBackend()) {
  const app = await renderApp({ teamId: TEAM_IDS.brazil, backend });
  await pressTab('News');
  return app;
}

async function pullToRefresh() {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await advanceTime();
}

describe('News tab', () => {
  it("lists the nation's stories, then the tournament's", async () => {
    await openNews();

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['News', 'Brazil', 'Tournament']);
    expect(listHeadlines()).toEqual(['Brazil win', 'Ticket prices fall']);
  });

  it("shows five of the nation's stories until the fan asks for more", async () => {
    const items = [...'ABCDEFG'].map((title) =>
      createNewsItem(title, { teamTags: [TEAM_IDS.brazil] }),
    );
    await openNews(createBackend(items));
    expect(listHeadlines()).toEqual([...'ABCDE']);

    await pressButton('Show 2 more');

    expect(listHeadlines()).toEqual([...'ABCDEFG']);
  });

  it("shows a story's outlet and age", async () => {
    await openNews(createBackend([brazilStory]));

    expect(screen.getByText('The Far Post · 12 min ago')).toBeOnTheScreen();
  });

  it("loads a thumbnail from the app's own server", async () => {
    await openNews(createBackend([{ ...brazilStory, imageUrl: '/media/images/a.jpg' }]));

    const sources = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);
    expect(sources).toContain('https://api.pennant.test/media/images/a.jpg');
  });

  it('opens a story in the in-app browser', async () => {
    const { gateways } = await openNews();

    await pressElement(screen.getByRole('link', { name: /^Brazil win/ }));

    expect(gateways.browser.openedUrls).toEqual([brazilStory.url]);
  });

  it('shows a toast when the browser cannot open', async () => {
    const { gateways } = await openNews();
    jest.spyOn(gateways.browser, 'openArticle').mockRejectedValue(new Error('No browser'));

    await pressElement(screen.getByRole('link', { name: /^Brazil win/ }));

    expect(screen.getByText('Couldn’t open that story. Try again.')).toBeOnTheScreen();
  });

  it('says so when no story is about the nation', async () => {
    await openNews(createBackend([tournamentStory]));

    expect(screen.getByText(/^No stories about Brazil/)).toBeOnTheScreen();
    expect(listHeadlines()).toEqual(['Ticket prices fall']);
  });

  it('shows the empty state when there is no story', async () => {
    await openNews(createBackend([]));

    expect(screen.getByText('No stories yet')).toBeOnTheScreen();
  });

  it('shows the failure of all feeds above the stored stories', async () => {
    await openNews(Object.assign(createBackend(), { allFeedsFailed: true }));

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(listHeadlines()).toHaveLength(2);
  });

  it('shows the failure when the request fails and nothing is cached', async () => {
    const backend = createBackend();
    backend.overrideResponse('/news', { status: 500, body: {} });

    await openNews(backend);

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  it('recovers on pull to refresh', async () => {
    const { backend } = await openNews(Object.assign(createBackend([]), { allFeedsFailed: true }));
    backend.allFeedsFailed = false;
    backend.data.newsItems = [brazilStory];

    await pullToRefresh();

    expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
    expect(listHeadlines()).toEqual(['Brazil win']);
  });

  it('rejects a response with a link that is not http(s)', async () => {
    await openNews(createBackend([{ ...brazilStory, url: 'javascript:alert(1)' }]));

    expect(listHeadlines()).toEqual([]);
  });

  it('shows cached stories with "Last updated" after an offline restart', async () => {
    const { backend, restartApp } = await openNews();
    backend.setFault('offline');

    await restartApp();
    await pressTab('News');

    expect(screen.getByText('Last updated 03:26')).toBeOnTheScreen();
    expect(listHeadlines()).toHaveLength(2);
  });

  it('requests newer stories when the fan returns to the tab later', async () => {
    const { backend } = await openNews(createBackend([]));
    await pressTab('Matches');
    backend.data.newsItems = [brazilStory];
    await advanceTime(3 * 60_000);

    await pressTab('News');

    expect(listHeadlines()).toEqual(['Brazil win']);
  });
});

describe("Home's top stories", () => {
  it("are the first three, with the nation's first", async () => {
    const items = ['First', 'Second', 'Third'].map((title) => createNewsItem(title));

    await renderApp({ teamId: TEAM_IDS.brazil, backend: createBackend([...items, brazilStory]) });

    expect(listHeadlines()).toEqual(['Brazil win', 'First', 'Second']);
  });

  it('lead to the News tab', async () => {
    await renderApp({ teamId: TEAM_IDS.brazil, backend: createBackend() });

    await pressButton('All news');

    expect(screen.getByRole('tab', { name: 'News', selected: true })).toBeOnTheScreen();
  });

  it('show the failure of all feeds', async () => {
    const backend = Object.assign(createBackend([]), { allFeedsFailed: true });

    await renderApp({ teamId: TEAM_IDS.brazil, backend });

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });
});
