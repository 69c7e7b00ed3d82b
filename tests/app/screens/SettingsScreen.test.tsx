import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp, seedStoredValue } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openSettings(history: number[] = []) {
  await seedStoredValue('follow', { teamId: TEAM_IDS.brazil, history, followedAt: '2026-06-11' });
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

it.each(['Dark', 'All matches', '2 min'])('keeps "%s" selected after a restart', async (name) => {
  const { restartApp } = await openSettings();

  await pressTab(name);
  await restartApp();
  await pressButton('Settings');

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

it('applies the chosen theme to what the system draws', async () => {
  const { gateways } = await openSettings();

  await pressTab('Dark');

  expect(gateways.appearance.theme).toBe('DARK');
});

it('has no earlier journeys before a change of team', async () => {
  await openSettings();

  expect(screen.queryByText('Earlier journeys')).toBeNull();
});

it('opens the journey of an earlier team', async () => {
  await openSettings([TEAM_IDS.scotland]);

  await pressButton(/Scotland/);

  expect(screen.getByRole('heading', { name: /Scotland/ })).toBeOnTheScreen();
});

it('says that the app is independent', async () => {
  await openSettings();

  expect(screen.getByText(/not affiliated with/)).toBeOnTheScreen();
});

it('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});
