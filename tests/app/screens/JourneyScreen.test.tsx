import { screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { createBackendAfterSemiFinals } from '@/tests/support/journeys';
import { advanceTime, pressButton, pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const BANNER = 'Knocked out — follow another team';

async function openJourney(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton(/’s journey/);
  return app;
}

it.each([
  ['after-final', 'brazil', 'Group C versus Scotland, won, 3 to 0, full time'],
  ['after-final', 'spain', /^Final versus Argentina, won/],
  ['team-eliminated', 'spain', /^Semi-final versus France or Morocco, Tue 14 July .*, Dallas$/],
  ['last-group-matchday', 'spain', /versus Runner-up of Group J, Austria, as it stands/],
  ['last-group-matchday', 'argentina', 'Group J versus Jordan, 1 to 0, 27 minutes'],
] as const)('at %s, %s has the step %s', async (checkpoint, teamKey, expectedName) => {
  await openJourney({ teamId: TEAM_IDS[teamKey], backend: createBackendStub({ checkpoint }) });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('opens a step in the Match centre', async () => {
  await openJourney({ teamId: TEAM_IDS.brazil });

  await pressButton(/^Group C versus Scotland/);

  expect(screen.getByTestId('scoreboard')).toHaveTextContent(/0 – 3/);
});

describe('during the group stage', () => {
  it('shows the route from the current position as it stands', async () => {
    await openJourney({ teamId: TEAM_IDS.algeria });

    expect(screen.getByRole('heading', { name: 'As it stands' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Round of 32 versus Switzerland/)).toBeOnTheScreen();
  });

  it('switches to the route of another position', async () => {
    await openJourney({ teamId: TEAM_IDS.algeria });

    await pressTab('2nd');

    expect(screen.getByRole('heading', { name: 'If they finish second' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Round of 32 versus Spain/)).toBeOnTheScreen();
  });

  it('says when a position is no longer possible', async () => {
    await openJourney({ teamId: TEAM_IDS.algeria });

    await pressTab('1st');

    expect(screen.getByText('They can no longer go through in first.')).toBeOnTheScreen();
  });

  it('follows the table when a live score changes the position', async () => {
    const { backend, emitLive } = await openJourney({ teamId: TEAM_IDS.algeria });

    backend.loadCheckpoint('two-live-matches');
    await emitLive();

    expect(screen.getByRole('tab', { name: '2nd' })).toBeSelected();
  });
});

it('shows the third-place match together with the banner', async () => {
  await openJourney({ teamId: TEAM_IDS.england, backend: createBackendAfterSemiFinals() });

  expect(screen.getByLabelText(/^Third-place match versus France/)).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

it("names the champions on another team's journey", async () => {
  const backend = createBackendStub({ checkpoint: 'after-final' });

  await openJourney({ teamId: TEAM_IDS.scotland, backend });

  expect(screen.getByText('Final · Won by Spain')).toBeOnTheScreen();
});

it('shows an earlier journey without the banner', async () => {
  await openJourney({ teamId: TEAM_IDS.scotland });
  await pressButton(BANNER);
  await pressButton(/^Brazil/);
  await pressButton('Settings');

  await pressButton(/Scotland/);

  expect(screen.getByText('Out in the group stage')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

it('loads on retry after a failed request', async () => {
  const backend = createBackendStub();
  backend.overrideResponse('/teams/9/journey', { status: 500, body: {} });
  await openJourney({ teamId: TEAM_IDS.brazil, backend });
  backend.overrideResponse('/teams/9/journey', null);

  await pressButton('Try again');

  expect(screen.getByText('Five wins from the title')).toBeOnTheScreen();
});

it("opens the followed team's journey offline without an earlier visit", async () => {
  const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
  backend.setFault('offline');
  await restartApp();

  await pressButton(/’s journey/);

  expect(screen.getByText('Five wins from the title')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it('holds the journey back until the spoiler delay has passed', async () => {
  await openJourney({ teamId: TEAM_IDS.algeria, settings: { spoilerDelaySeconds: 30 } });
  expect(screen.getByText('Holding back, so nothing is spoiled')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByRole('heading', { name: 'As it stands' })).toBeOnTheScreen();
});
