import { screen, within } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { advanceTime, pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

it("check 2: the Match centre and the live bar read 90+4'", async () => {
  const backend = createBackendStub();
  backend.updateMatch(69, { status: 'LIVE_2H', elapsed: 90, extra: 4 });
  await renderApp({ teamId: TEAM_IDS.brazil, backend });

  await pressButton(/^Live bar: Algeria/);

  expect(within(screen.getByTestId('scoreboard')).getByText("90+4'")).toBeOnTheScreen();
  expect(within(screen.getByTestId('live-bar')).getByText("90+4'")).toBeOnTheScreen();
});

it('check 3: the live bar appears one poll after kick-off, without a restart', async () => {
  const backend = createBackendStub({ checkpoint: 'before-opening' });
  const kickoffUtc = new Date(backend.recordedAt.getTime() + 60_000).toISOString();
  backend.updateMatch(1, { kickoffUtc });
  await renderApp({ teamId: TEAM_IDS.brazil, backend });
  await advanceTime(61_000);
  expect(screen.queryByTestId('live-bar')).toBeNull();

  backend.updateMatch(1, { status: 'LIVE_1H', elapsed: 1, homeGoals: 0, awayGoals: 0 });
  await advanceTime(15_000);

  expect(
    screen.getByRole('button', { name: /^Live bar: Mexico 0, South Africa 0/ }),
  ).toBeOnTheScreen();
});
