import { screen } from '@testing-library/react-native';

import { renderAppWithAlerts } from '@/tests/support/alerts';
import { leaveAndReturn, pressButton, pressSwitch, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const EXPLANATION = 'Notifications are turned off';

async function openSettings() {
  const app = await renderApp({ teamId: TEAM_IDS.algeria });
  await pressButton('Settings');
  return app;
}

async function denyPermission() {
  const app = await openSettings();
  app.gateways.push.shouldGrantPermission = false;
  await pressSwitch('Goals');
  return app;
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
