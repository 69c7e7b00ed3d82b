import { screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { createBackendAfterSemiFinals, loadTeamState } from '@/tests/support/journeys';
import { advanceTime, pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const BANNER = 'Knocked out — follow another team';

function failJourneyRequests(backend: ReturnType<typeof createBackendStub>, teamId: number) {
  backend.overrideResponse(`/teams/${teamId}/journey`, { status: 500, body: {} });
}

describe('the hero', () => {
  it.each([
    ['before-opening', 'brazil', /^Next · Group C: v Morocco/],
    ['last-group-matchday', 'spain', /^Next · Round of 32: v Runner-up of Group J/],
    ['last-group-matchday', 'iran', /Waiting on other groups\. The eight best/],
    ['last-group-matchday', 'argentina', /^Live: Jordan 0, Argentina 1, 27 minutes/],
    ['team-eliminated', 'brazil', BANNER],
    ['after-final', 'spain', /^Journey complete: Champions\. They beat Argentina/],
    ['after-final', 'scotland', /^Tournament over: Spain are champions/],
  ] as const)('at %s for %s reads %s', async (checkpoint, teamKey, expectedName) => {
    await renderApp({ teamId: TEAM_IDS[teamKey], backend: createBackendStub({ checkpoint }) });

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('counts down to the kick-off', async () => {
    await renderApp({
      teamId: TEAM_IDS.mexico,
      backend: createBackendStub({ checkpoint: 'before-opening' }),
    });

    await advanceTime(90_000);

    expect(screen.getByText('23h 59m')).toBeOnTheScreen();
  });

  it("puts the team's goals first as its away match changes", async () => {
    const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.argentina });

    backend.appendGoal({ matchId: 70, teamId: TEAM_IDS.argentina });
    await emitLive();

    expect(screen.getByText('ARG 2 – 0 JOR')).toBeOnTheScreen();
  });

  it('counts the kicks of a shoot-out when it says who leads', async () => {
    const backend = createBackendStub({ checkpoint: 'penalty-shootout' });
    backend.updateMatch(74, { homePens: 2, awayPens: 3 });

    await renderApp({ teamId: TEAM_IDS.germany, backend });

    expect(screen.getByText('Trailing Paraguay · Boston')).toBeOnTheScreen();
  });

  it('keeps a postponed match as the next fixture', async () => {
    const backend = createBackendStub();
    backend.updateMatch(76, { status: 'POSTPONED' });

    await renderApp({ teamId: TEAM_IDS.brazil, backend });

    expect(screen.getByText('Postponed · Houston')).toBeOnTheScreen();
  });

  it('says that the opponent is undecided for a team that is through with no slot', async () => {
    const backend = createBackendStub();
    backend.updateMatch(81, { awayTeamId: null });

    await renderApp({ teamId: TEAM_IDS.bosnia, backend });

    expect(screen.getByText('Opponent to be decided')).toBeOnTheScreen();
  });

  it('shows the third-place match together with the banner', async () => {
    await renderApp({ teamId: TEAM_IDS.england, backend: createBackendAfterSemiFinals() });

    expect(screen.getByLabelText(/^Next · Third-place match: v France/)).toBeOnTheScreen();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  it('shows no banner to a team that waits in third', async () => {
    await renderApp({ teamId: TEAM_IDS.iran });

    expect(screen.queryByText(BANNER)).toBeNull();
  });
});

describe('without a usable journey', () => {
  it('shows the next fixture', async () => {
    const backend = createBackendStub();
    failJourneyRequests(backend, TEAM_IDS.brazil);

    await renderApp({ teamId: TEAM_IDS.brazil, backend });

    expect(screen.getByText('v Japan')).toBeOnTheScreen();
  });

  it('shows the banner', async () => {
    const backend = createBackendStub();
    failJourneyRequests(backend, TEAM_IDS.scotland);

    await renderApp({ teamId: TEAM_IDS.scotland, backend });

    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  it('ignores a journey that says out when the snapshot does not', async () => {
    const backend = createBackendStub();
    const { journey } = loadTeamState('team-eliminated', TEAM_IDS.brazil);
    backend.data.journeys[TEAM_IDS.brazil] = journey;

    await renderApp({ teamId: TEAM_IDS.brazil, backend });

    expect(screen.queryByText(/Knocked out|Out in/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Brazil’s journey' })).toBeOnTheScreen();
  });

  it('shows the fixture with no score or outlook during the spoiler delay', async () => {
    await renderApp({ teamId: TEAM_IDS.argentina, settings: { spoilerDelaySeconds: 30 } });

    expect(screen.getByText('v Jordan')).toBeOnTheScreen();
    expect(screen.queryByText('What do we need?')).toBeNull();
  });
});

describe('"What do we need?"', () => {
  it('says what a win, a draw and a defeat mean', async () => {
    await renderApp({ teamId: TEAM_IDS.algeria });

    const rows = screen.getAllByLabelText(/^(Win|Draw|Lose): /);

    expect(rows.map((row) => row.props['aria-label'])).toEqual([
      'Win: Through as runners-up',
      'Draw: Through as one of the best third-placed teams',
      'Lose: Out',
    ]);
  });

  it('has one line when every result means the same', async () => {
    await renderApp({ teamId: TEAM_IDS.argentina });

    expect(screen.getByLabelText('Any result: Through as group winners')).toBeOnTheScreen();
  });

  it('gives a team in third its rank and the groups that it depends on', async () => {
    await renderApp({ teamId: TEAM_IDS.iran });

    expect(screen.getByText(/^9th of the 12 third-placed teams/)).toBeOnTheScreen();
    expect(screen.getByText(/^Through if Group J ends/)).toBeOnTheScreen();
  });

  it('disappears at full time, before the journey is updated', async () => {
    const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.algeria });
    failJourneyRequests(backend, TEAM_IDS.algeria);

    backend.updateMatch(69, { status: 'FT' });
    await emitLive();

    expect(screen.queryByText('What do we need?')).toBeNull();
  });
});

it('opens the latest result in the Match centre', async () => {
  await renderApp({ teamId: TEAM_IDS.brazil });

  await pressButton('Scotland 0, Brazil 3, full time');

  expect(screen.getByTestId('scoreboard')).toHaveTextContent(/0 – 3/);
});

it('offers no calendar or lineup to a team with no match left', async () => {
  await renderApp({ teamId: TEAM_IDS.scotland });

  expect(screen.queryByRole('button', { name: /Add to calendar|Pick your XI/ })).toBeNull();
});
