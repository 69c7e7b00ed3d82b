import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import { RETRY_INTERVAL_MS } from '@/hooks/alerts/useRetriedTask';
import { renderAppWithAlerts } from '@/tests/support/alerts';
import {
  advanceTime,
  pressButton,
  pressSwitch,
  pressTab,
  setAppState,
} from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

async function openSettings() {
  const app = await renderAppWithAlerts();
  await pressButton('Settings');
  return app;
}

it('registers the token, the platform, the team and the settings', async () => {
  const { backend } = await renderAppWithAlerts();

  expect(backend.devices.listRegistrations()).toEqual([
    {
      token: 'fake-push-token',
      platform: Platform.OS.toUpperCase(),
      teamId: TEAM_IDS.algeria,
      scope: 'MY_TEAM',
      notifyKickoff: false,
      notifyGoals: true,
      notifyVar: false,
      spoilerDelaySeconds: 0,
    },
  ]);
});

it.each([
  ['a toggle', () => pressSwitch('Disallowed goals'), { notifyVar: true }],
  ['the scope', () => pressTab('All matches'), { scope: 'ALL' }],
  ['the spoiler delay', () => pressTab('1 min'), { spoilerDelaySeconds: 60 }],
])('follows a change of %s', async (_, changeSetting, expectedFields) => {
  const { backend } = await openSettings();

  await changeSetting();

  expect(backend.devices.listRegistrations()).toMatchObject([expectedFields]);
});

it('follows a change of team', async () => {
  const { backend } = await openSettings();

  await pressButton(/Follow another team/);
  await pressButton(/^Argentina/);

  expect(backend.devices.listRegistrations()).toMatchObject([{ teamId: TEAM_IDS.argentina }]);
});

it('follows a rotated token', async () => {
  const { backend, gateways } = await renderAppWithAlerts();

  act(() => gateways.push.rotateToken('rotated-token'));
  await advanceTime();

  expect(backend.devices.listRegistrations()).toMatchObject([{ token: 'rotated-token' }]);
});

it('deletes the registration when the last alert is turned off', async () => {
  const { backend } = await openSettings();

  await pressSwitch('Goals');

  expect(backend.devices.listRegistrations()).toEqual([]);
});

it('deletes the registration when the permission is revoked', async () => {
  const { backend, gateways } = await renderAppWithAlerts();
  await setAppState('background');

  gateways.push.isPermissionGranted = false;
  await setAppState('active');

  expect(backend.devices.listRegistrations()).toEqual([]);
});

it('sends no request on a restart without changes', async () => {
  const { backend, restartApp } = await renderAppWithAlerts();

  await restartApp();

  expect(backend.requests.filter(({ path }) => path.startsWith('/devices'))).toHaveLength(1);
});

describe('after a failure', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  it('retries a failed change', async () => {
    const { backend } = await openSettings();
    backend.overrideResponse('/devices/me', { status: 503 });
    await pressTab('All matches');

    backend.overrideResponse('/devices/me', null);
    await advanceTime(RETRY_INTERVAL_MS);

    expect(backend.devices.listRegistrations()).toMatchObject([{ scope: 'ALL' }]);
  });

  it('deletes on the next launch a registration that was turned off while offline', async () => {
    const { backend, restartApp } = await openSettings();
    backend.setFault('offline');
    await pressSwitch('Goals');

    backend.setFault(null);
    await restartApp();

    expect(backend.devices.listRegistrations()).toEqual([]);
  });

  it('sends the latest change after a slow request has timed out', async () => {
    const { backend } = await openSettings();
    backend.setFault('slow');
    await pressTab('30 s');
    backend.setFault(null);

    await pressTab('2 min');
    await advanceTime(10_000);

    expect(backend.devices.listRegistrations()).toMatchObject([{ spoilerDelaySeconds: 120 }]);
  });

  it('registers after a failed token request succeeds on retry', async () => {
    const backend = createBackendStub();
    const push = new FakePushGateway();
    jest.spyOn(push, 'getToken').mockRejectedValueOnce(new Error('FCM is unreachable'));
    await renderAppWithAlerts({ backend, gateways: { push } });
    expect(backend.devices.listRegistrations()).toEqual([]);

    await advanceTime(RETRY_INTERVAL_MS);

    expect(backend.devices.listRegistrations()).toHaveLength(1);
  });
});
