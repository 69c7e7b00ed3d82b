import { fireEvent, screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

it('offers the 48 nations and nothing else on first launch', async () => {
  await renderApp();
  expect(screen.getAllByRole('button')).toHaveLength(48);
});

it('says when no nation matches the search', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Search nations'), ' Italy ');
  expect(screen.getByText('No nation matches “Italy”')).toBeOnTheScreen();
});

it('remembers the nation after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('Brazil');
  await restartApp();
  expect(screen.getByRole('heading', { name: 'Brazil' })).toBeOnTheScreen();
});

it('lists the teams that are still in first in switch mode', async () => {
  await renderApp({
    teamId: TEAM_IDS.brazil,
    backend: createBackendStub({ checkpoint: 'after-final' }),
  });
  await pressButton('Settings');
  await pressButton(/Follow another team/);

  const [, firstTile] = screen.getAllByRole('button');

  expect(firstTile).toHaveAccessibleName('Spain');
});
