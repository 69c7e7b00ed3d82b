import { screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { FakeNetworkGateway } from '@/dev/fakes/FakeNetworkGateway';
import { advanceTime, pressButton, pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const settings = { spoilerDelaySeconds: 30 };

async function renderAppInSyncWithStream() {
  const app = await renderApp({ teamId: TEAM_IDS.brazil, settings });
  await advanceTime(30_000);
  return app;
}

async function appendGoal({ backend, emitLive }) {
  backend.appendGoal({ matchId: 69, playerName: 'Riyad Mahrez' });
  await emitLive();
}

function queryScore() {
  return screen.queryAllByLabelText(/Algeria 1, Austria 0/);
}

it('shows the fixture without a score until the first delay has passed', async () => {
  await renderApp({ teamId: TEAM_IDS.brazil, settings });
  await pressTab('Matches');
  expect(screen.getByRole('button', { name: /^Jordan versus Argentina/ })).toBeOnTheScreen();
});

it('says in the live bar that the delay is on', async () => {
  await renderAppInSyncWithStream();
  expect(screen.getByRole('button', { name: /^Spoiler delay of 30 s is on/ })).toBeOnTheScreen();
});

it('shows a goal in the score and the timeline together, after the delay', async () => {
  const app = await renderAppInSyncWithStream();
  await pressTab('Matches');
  await pressButton(/^Algeria 0/);
  await appendGoal(app);

  await advanceTime(29_000);
  expect([queryScore(), screen.queryByText('Riyad Mahrez')]).toEqual([[], null]);

  await advanceTime(1_000);
  expect(queryScore()).not.toEqual([]);
  expect(screen.getByText('Riyad Mahrez')).toBeOnTheScreen();
});

it('does not reveal a goal in a Match centre that opens during the delay', async () => {
  const app = await renderAppInSyncWithStream();
  await appendGoal(app);
  await pressTab('Matches');

  await pressButton(/^Algeria 0/);

  expect([queryScore(), screen.queryByText('Riyad Mahrez')]).toEqual([[], null]);
});

it('does not reveal a goal after a restart', async () => {
  const app = await renderAppInSyncWithStream();
  await appendGoal(app);

  await app.restartApp();
  await pressTab('Matches');

  expect(queryScore()).toEqual([]);
});

it('does not reveal a goal when the snapshot arrives before the live document', async () => {
  const backend = createBackendStub();
  backend.appendGoal({ matchId: 69 });
  const network = new FakeNetworkGateway(async (request) => {
    if (request.url.endsWith('/live')) await new Promise((resolve) => setTimeout(resolve, 1_000));
    return backend.fetch(request);
  });
  await renderApp({ teamId: TEAM_IDS.algeria, settings, backend, gateways: { network } });
  await advanceTime(1_000);

  await pressTab('Matches');

  expect(queryScore()).toEqual([]);
});

it('has the timeline ready in a Match centre that first opens after the delay', async () => {
  const app = await renderApp({ teamId: TEAM_IDS.brazil, settings });
  await appendGoal(app);
  await advanceTime(30_000);
  await pressTab('Matches');

  await pressButton(/^Algeria 1/);

  expect(screen.getByText('Riyad Mahrez')).toBeOnTheScreen();
});

it("does not reveal a goal in the scorer's squad row", async () => {
  const backend = createBackendStub();
  const [player] = backend.data.squads[TEAM_IDS.algeria];
  const goalEvents = [{ matchId: 69, minute: 20, extra: null, type: 'GOAL' }];
  backend.data.squads[TEAM_IDS.algeria] = [{ ...player, goals: 1, goalEvents }];
  await renderApp({ teamId: TEAM_IDS.algeria, settings, backend });

  await pressTab('Squad');

  expect(screen.getByRole('button', { name: new RegExp(player.name) })).not.toHaveAccessibleName(
    /1 goal/,
  );
});

it("does not reveal a red card in the player's totals until the delay has passed", async () => {
  const backend = createBackendStub();
  const [player] = backend.data.squads[TEAM_IDS.algeria];
  const matchIds = { ...player.matchIds, red: [69] };
  backend.data.squads[TEAM_IDS.algeria] = [{ ...player, red: 1, matchIds }];
  await renderApp({ teamId: TEAM_IDS.algeria, settings, backend });
  await pressTab('Squad');

  await pressButton(new RegExp(player.name));
  expect(screen.getByLabelText('Red cards: 0')).toBeOnTheScreen();

  await advanceTime(30_000);
  expect(screen.getByLabelText('Red cards: 1')).toBeOnTheScreen();
});

it('reveals the latest with one tap', async () => {
  const app = await renderAppInSyncWithStream();
  await appendGoal(app);

  await pressButton(/^Spoiler delay of 30 s/);

  expect(queryScore()).not.toEqual([]);
});

it('holds back a headline that was published after kick-off', async () => {
  const backend = createBackendStub();
  Object.assign(backend.data.newsItems[0]!, {
    title: 'Mahrez strikes first',
    publishedAt: backend.recordedAt.toISOString(),
    teamTags: [TEAM_IDS.brazil],
  });

  await renderApp({ teamId: TEAM_IDS.brazil, settings, backend });
  expect(screen.queryByText('Mahrez strikes first')).toBeNull();

  await advanceTime(30_000);
  expect(screen.getByText('Mahrez strikes first')).toBeOnTheScreen();
});
