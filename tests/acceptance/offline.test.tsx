import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/durations';
import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { advanceTime, pressButton, pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

// The recording's time, 02:26 UTC, in the tests' time zone.
const LAST_UPDATED = /^Last updated 03:26/;

function expectOfflineLiveBar() {
  expect(within(screen.getByTestId('live-bar')).getByText('Offline')).toBeOnTheScreen();
}

it.each(['Home', 'Matches', 'Wall Chart', 'Squad', 'News'])(
  'check 12: %s opens from the cache with "Last updated"',
  async (tabName) => {
    const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.setFault('offline');

    await restartApp();
    await pressTab(tabName);

    expect(screen.getByText(LAST_UPDATED)).toBeOnTheScreen();
  },
);

it('opens a cached Match centre a month later', async () => {
  const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
  await pressButton(/^Live bar/);
  backend.setFault('offline');
  jest.setSystemTime(Date.now() + 30 * DAY_MS);

  await restartApp();
  await pressButton(/^Offline: /);

  expect(screen.getByText('Kick-off')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 03:26, Sun 28 June')).toBeOnTheScreen();
});

it('shows the cache without waiting for a slow server', async () => {
  const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
  backend.setFault('slow');
  await restartApp();
  expect(screen.getByRole('button', { name: /^Live bar: Algeria 0/ })).toBeOnTheScreen();
});

it.each(['offline', 'error', 'invalidJson', 'slow'])(
  'says Offline on the fault %s',
  async (fault) => {
    const { backend } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.setFault(fault);
    await advanceTime(25_000);
    expectOfflineLiveBar();
  },
);

it('says Offline for a response that does not match the schema', async () => {
  const { backend } = await renderApp({ teamId: TEAM_IDS.brazil });
  backend.overrideResponse('/live', { body: { version: 'new', matches: null } });
  await advanceTime(15_000);
  expectOfflineLiveBar();
});

it('says Offline as soon as the phone loses its network', async () => {
  const { gateways } = await renderApp({ teamId: TEAM_IDS.brazil });
  act(() => gateways.network.emitConnectivity(false));
  expectOfflineLiveBar();
});

it('recovers at the next poll', async () => {
  const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
  backend.setFault('error');
  await restartApp();

  backend.setFault(null);
  await advanceTime(15_000);

  expect(screen.queryByText('Offline')).toBeNull();
});

it('recovers at once when the network returns', async () => {
  const { backend, gateways, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
  backend.setFault('offline');
  await restartApp();

  backend.setFault(null);
  act(() => gateways.network.emitConnectivity(true));
  await advanceTime();

  expect(screen.queryByText('Offline')).toBeNull();
});

it('recovers when a poll succeeds although the phone reported no network', async () => {
  const { gateways } = await renderApp({ teamId: TEAM_IDS.brazil });
  act(() => gateways.network.emitConnectivity(false));

  await advanceTime(15_000);

  expect(screen.queryByText('Offline')).toBeNull();
});

it('retries a failed snapshot after 15 s when nothing is live', async () => {
  const backend = createBackendStub({ checkpoint: 'after-final' });
  const { restartApp } = await renderApp({ teamId: TEAM_IDS.brazil, backend });
  backend.overrideResponse('/tournament', { status: 503, body: {} });
  await restartApp();

  backend.overrideResponse('/tournament', null);
  await advanceTime(15_000);

  expect(screen.queryByText('Offline')).toBeNull();
});

it('says "Last updated" when the server has lost its source', async () => {
  const backend = createBackendStub();
  backend.sourceStaleSince = '2026-06-28T02:10:00Z';
  await renderApp({ teamId: TEAM_IDS.brazil, backend });
  expect(screen.getByText('Last updated 03:10')).toBeOnTheScreen();
});

it('keeps the nation when the cache is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
  await AsyncStorage.setItem('pennant-cache.tournament', '{"version":1,"value":{"value":[');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Brazil' })).toBeOnTheScreen();
});

it('offers a retry on a first launch with no network', async () => {
  const backend = createBackendStub();
  backend.setFault('offline');
  await renderApp({ backend });

  backend.setFault(null);
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Brazil' })).toBeOnTheScreen();
});
