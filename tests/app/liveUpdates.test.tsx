import { act, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { MINUTE_MS } from '@/constants/durations';
import { createBackendStub } from '@/dev/backendStub/BackendStub';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
  setAppState,
} from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

function countRequests(backend, path: string) {
  return backend.requests.filter((request) => request.path === path).length;
}

function queryGoalFlash() {
  return within(screen.getByTestId('live-bar')).queryByText('Goal');
}

describe('polling', () => {
  it('runs every 15 s while a match is live', async () => {
    const { backend } = await renderApp({ teamId: TEAM_IDS.brazil });
    await advanceTime(46_000);
    expect(countRequests(backend, '/live')).toBe(4);
  });

  it('does not refetch the snapshot for a clock tick', async () => {
    const { backend } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.updateMatch(69, { elapsed: 30 });
    await advanceTime(20_000);
    expect(countRequests(backend, '/tournament')).toBe(1);
  });

  it('runs every 10 min while no match is live', async () => {
    const backend = createBackendStub({ checkpoint: 'after-final' });
    await renderApp({ teamId: TEAM_IDS.brazil, backend });

    await advanceTime(11 * MINUTE_MS);

    expect(countRequests(backend, '/live')).toBe(2);
  });

  it('stops, with the socket, in the background', async () => {
    const { backend, gateways } = await renderApp({ teamId: TEAM_IDS.brazil });
    await setAppState('background');
    const requestCount = backend.requests.length;

    await advanceTime(120_000);

    expect(backend.requests).toHaveLength(requestCount);
    expect(gateways.network.openSockets.size).toBe(0);
  });

  it('runs at once on return to the foreground', async () => {
    const { backend } = await renderApp({ teamId: TEAM_IDS.brazil });
    await setAppState('background');
    backend.appendGoal({ matchId: 69 });

    await setAppState('active');

    expect(screen.getByRole('button', { name: /^Live bar: Algeria 1/ })).toBeOnTheScreen();
  });

  it('does not run when Android repeats that the phone is connected', async () => {
    const { backend, gateways } = await renderApp({ teamId: TEAM_IDS.brazil });

    act(() => gateways.network.emitConnectivity(true));
    await advanceTime();

    expect(countRequests(backend, '/live')).toBe(1);
  });

  it('does not repeat a squad request while the live document fails', async () => {
    const backend = createBackendStub();
    backend.overrideResponse('/live', { status: 503, body: {} });
    await renderApp({ teamId: TEAM_IDS.brazil, backend });

    await advanceTime(10_000);

    expect(countRequests(backend, `/teams/${TEAM_IDS.brazil}/squad`)).toBe(1);
  });

  it('requests a snapshot again when a proxy served it stale', async () => {
    const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.overrideResponse('/tournament', { body: structuredClone(backend.data.tournament) });
    backend.appendGoal({ matchId: 69 });
    await emitLive();
    backend.overrideResponse('/tournament', null);

    await advanceTime(10_000);

    expect(countRequests(backend, '/tournament')).toBe(3);
  });
});

it('adds a goal from the socket to the open timeline', async () => {
  const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
  await pressButton(/^Live bar: Algeria/);
  backend.appendGoal({ matchId: 69, playerName: 'Riyad Mahrez' });

  await emitLive();

  expect(screen.getByText('Riyad Mahrez')).toBeOnTheScreen();
});

it("keeps a finished match's last clock until the snapshot has its result", async () => {
  const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
  await pressTab('Matches');
  backend.updateMatch(69, { elapsed: 90, extra: 4 });
  await emitLive();
  backend.overrideResponse('/tournament', { status: 503, body: {} });
  backend.updateMatch(69, { status: 'FT' });

  await emitLive();

  expect(screen.getByText("90+4'")).toBeOnTheScreen();
});

describe('the live bar', () => {
  beforeEach(() => jest.mocked(notificationAsync).mockClear());

  it('moves to the next match after 5 s', async () => {
    await renderApp({ teamId: TEAM_IDS.brazil });
    await advanceTime(5_000);
    expect(screen.getByRole('button', { name: /^Live bar: Jordan/ })).toBeOnTheScreen();
  });

  it('is absent when nothing is live', async () => {
    const backend = createBackendStub({ checkpoint: 'after-final' });
    await renderApp({ teamId: TEAM_IDS.brazil, backend });
    expect(screen.queryByTestId('live-bar')).toBeNull();
  });

  it('follows the snapshot when the cached live document is older', async () => {
    const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.updateMatch(69, { status: 'FT' });
    backend.overrideResponse('/live', { status: 503, body: {} });

    await restartApp();

    expect(screen.getByRole('button', { name: /^Offline: Jordan/ })).toBeOnTheScreen();
  });

  it('jumps to the match with a goal and celebrates it', async () => {
    const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.appendGoal({ matchId: 70 });

    await emitLive();

    expect(screen.getByRole('button', { name: /^Live bar: Jordan 1/ })).toBeOnTheScreen();
    expect(queryGoalFlash()).toBeOnTheScreen();
  });

  it('gives one haptic when a stack screen is open over the tabs', async () => {
    const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
    await pressButton(/^Live bar/);
    backend.appendGoal({ matchId: 70 });

    await emitLive();

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('does not celebrate a reversal', async () => {
    const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.appendDisallowedGoal(70);
    await emitLive();
    expect(queryGoalFlash()).toBeNull();
  });

  it('does not celebrate a goal scored during minutes in the background', async () => {
    const { backend } = await renderApp({ teamId: TEAM_IDS.brazil });
    await setAppState('background');
    backend.appendGoal({ matchId: 69 });
    await advanceTime(120_000);

    await setAppState('active');

    expect(queryGoalFlash()).toBeNull();
  });

  it('does not celebrate a goal scored while the app was closed', async () => {
    const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.appendGoal({ matchId: 69 });
    await restartApp();
    expect(queryGoalFlash()).toBeNull();
  });
});
