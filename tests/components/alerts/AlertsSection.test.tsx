import { screen } from '@testing-library/react-native';

import { ALGERIA_ID, pressSwitch, renderAppWithAlerts } from '@/tests/support/alerts';
import { pressButton, renderApp, setAppState } from '@/tests/support/renderApp';

const EXPLANATION = 'Notifications are turned off';

async function openSettings() {
  const app = await renderApp({ teamId: ALGERIA_ID });
  await pressButton('Settings');
  return app;
}

async function denyPermission() {
  const app = await openSettings();
  app.gateways.push.shouldGrantPermission = false;
  await pressSwitch('Goals');
  return app;
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

it('does not request the permission before an alert is turned on', async () => {
  const { gateways } = await openSettings();

  expect(gateways.push.permissionRequestCount).toBe(0);
});

it('requests the permission for the first alert only', async () => {
  const { gateways } = await openSettings();

  await pressSwitch('Goals');
  await pressSwitch('Kick-off');

  expect(gateways.push.permissionRequestCount).toBe(1);
});

it('turns on only the pressed toggle', async () => {
  await openSettings();

  await pressSwitch('Goals');

  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Goals');
});

it('shows the toggle off with an explanation when the permission is denied', async () => {
  await denyPermission();

  expect(screen.getByRole('switch', { name: 'Goals' })).not.toBeChecked();
  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

it('registers nothing when the permission is denied', async () => {
  const { backend } = await denyPermission();

  expect(backend.devices.listRegistrations()).toEqual([]);
});

it('links to system settings when the permission is denied', async () => {
  const { gateways } = await denyPermission();
  const openSystemSettings = jest.spyOn(gateways.browser, 'openSystemSettings');

  await pressButton('Open phone settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('turns the requested alert on once the permission is granted in system settings', async () => {
  const { gateways } = await denyPermission();

  gateways.push.isPermissionGranted = true;
  await leaveAndReturn();

  expect(screen.getByRole('switch', { name: 'Goals' })).toBeChecked();
  expect(screen.queryByText(EXPLANATION)).toBeNull();
});

it('shows the toggle off with an explanation when the permission is revoked', async () => {
  const { gateways } = await renderAppWithAlerts();
  await pressButton('Settings');

  gateways.push.isPermissionGranted = false;
  await leaveAndReturn();

  expect(screen.getByRole('switch', { name: 'Goals' })).not.toBeChecked();
  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

it('says that a change is not saved while the server is unreachable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { backend } = await openSettings();
  backend.setFault('offline');

  await pressSwitch('Goals');

  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
});
