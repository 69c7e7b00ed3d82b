import { screen } from '@testing-library/react-native';

import { Screen } from '@/components/ui/Screen';
import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { createNewsItem, listHeadlines } from '@/tests/support/news';
import { pressButton, pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

async function followArgentinaFromBanner() {
  const backend = createBackendStub({ checkpoint: 'team-eliminated' });
  backend.data.newsItems = [
    createNewsItem('Brazil go home', { teamTags: [TEAM_IDS.brazil] }),
    createNewsItem('Argentina march on', { teamTags: [TEAM_IDS.argentina] }),
  ];
  await renderApp({ teamId: TEAM_IDS.brazil, backend });
  await pressButton('Knocked out — follow another team');
  await pressButton('Argentina');
  return backend;
}

describe('check 10: following another team from the knocked-out banner', () => {
  it('changes the colours', async () => {
    const backend = await followArgentinaFromBanner();

    const argentina = backend.data.tournament.teams.find(({ id }) => id === TEAM_IDS.argentina);
    expect(screen.UNSAFE_getByType(Screen).props.heroColor).toBe(
      argentina.primaryColor.toLowerCase(),
    );
  });

  it('changes the journey', async () => {
    await followArgentinaFromBanner();
    await pressTab('News');

    await pressButton('Argentina’s journey');

    expect(screen.getByText('Egypt')).toBeOnTheScreen();
    expect(screen.queryByText('Knocked out — follow another team')).toBeNull();
  });

  it('changes the news filter', async () => {
    await followArgentinaFromBanner();

    await pressTab('News');

    expect(screen.getByRole('heading', { name: 'Argentina' })).toBeOnTheScreen();
    expect(listHeadlines()).toEqual(['Argentina march on', 'Brazil go home']);
  });
});
