import { screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { pressButton, pressSwitch, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const OFFER_TITLE = 'Never miss a goal';

it('registers for all three alerts when accepted', async () => {
  const { backend } = await renderApp({ teamId: TEAM_IDS.algeria });

  await pressButton('Turn on alerts');

  expect(backend.devices.listRegistrations()).toMatchObject([
    { scope: 'MY_TEAM', notifyKickoff: true, notifyGoals: true, notifyVar: true },
  ]);
});

it('says that alerts stay off when the permission is denied', async () => {
  const { gateways } = await renderApp({ teamId: TEAM_IDS.algeria });
  gateways.push.shouldGrantPermission = false;

  await pressButton('Turn on alerts');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Alerts stay off/);
});

it.each(['Turn on alerts', 'Not now'])('does not return after "%s" and a restart', async (name) => {
  const { restartApp } = await renderApp({ teamId: TEAM_IDS.algeria });

  await pressButton(name);
  await restartApp();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('does not return after an alert is turned on and off in Settings', async () => {
  await renderApp({ teamId: TEAM_IDS.algeria });
  await pressButton('Settings');

  await pressSwitch('Goals');
  await pressSwitch('Goals');
  await pressButton('Back');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it.each([
  ['team-eliminated', TEAM_IDS.brazil],
  ['after-final', TEAM_IDS.spain],
] as const)('is not shown at %s, when team %d has no match left', async (checkpoint, teamId) => {
  await renderApp({ teamId, backend: createBackendStub({ checkpoint }) });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
