import { screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { pressElement, pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const MATCH_ROW_NAME = /^(?!Live bar).*(\d, .* \d, | versus )/;

async function openMatches(checkpoint, filterName?: string | RegExp) {
  await renderApp({ teamId: TEAM_IDS.brazil, backend: createBackendStub({ checkpoint }) });
  await pressTab('Matches');
  if (filterName) await pressElement(screen.getByRole('radio', { name: filterName }));
}

function listRowLabels() {
  return screen
    .getAllByRole('button', { name: MATCH_ROW_NAME })
    .map((row) => row.props.accessibilityLabel);
}

it('opens at today', async () => {
  await openMatches('last-group-matchday');
  expect(screen.getByRole('heading', { name: 'Today · Sun 28 June' })).toBeOnTheScreen();
});

it("lists only the nation's matches under My team", async () => {
  await openMatches('team-eliminated', 'My team');
  expect(listRowLabels()).toEqual(Array(5).fill(expect.stringContaining('Brazil')));
});

it('lists only the matches in progress under Live', async () => {
  await openMatches('last-group-matchday', 'Live 2');
  expect(listRowLabels()).toEqual([
    'Algeria 0, Austria 0, 27 minutes',
    'Jordan 0, Argentina 1, 27 minutes',
  ]);
});

it('names the next kick-off when nothing is live', async () => {
  await openMatches('before-opening', 'Live');
  expect(screen.getByText('Next kick-off: Tomorrow 20:00')).toBeOnTheScreen();
});
