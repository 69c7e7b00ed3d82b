import { screen } from '@testing-library/react-native';

import { buildLastEleven, openBuilder, renderEngland } from '@/tests/support/lineupBuilder';
import { createLineup } from '@/tests/support/lineups';
import { pressButton, seedStoredValue } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const englandLineup = createLineup({
  id: 'england',
  teamId: TEAM_IDS.england,
  title: 'Three Lions',
});
const brazilLineup = createLineup({
  id: 'brazil',
  teamId: TEAM_IDS.brazil,
  title: 'Seleção',
  slots: [{ slotIndex: 0, playerId: 901 }],
});

async function openSavedLineups(saved, drafts = []) {
  await seedStoredValue('lineups', { saved, drafts, predictions: [] });
  await renderEngland();
  await openBuilder();
  await pressButton('Saved lineups');
}

it('lists the followed team first, then earlier teams', async () => {
  await openSavedLineups([brazilLineup, englandLineup]);

  const texts = screen.getAllByText(/^(England|Three Lions|Brazil|Seleção)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'England',
    'Three Lions',
    'Brazil',
    'Seleção',
  ]);
});

it('reopens a lineup of an earlier team with the squad of that team', async () => {
  await openSavedLineups([brazilLineup]);

  await pressButton(/^Seleção/);

  expect(screen.getByRole('button', { name: 'Alisson, in goal' })).toBeOnTheScreen();
});

it('deletes a lineup after confirmation', async () => {
  await openSavedLineups([englandLineup]);

  await pressButton('Delete Three Lions');
  await pressButton('Delete');

  expect(screen.getByText('No lineups yet')).toBeOnTheScreen();
});

it('discards unsaved changes and keeps the saved lineup', async () => {
  await openSavedLineups([englandLineup], [{ ...englandLineup, title: 'Changed' }]);

  await pressButton('Delete Changed');
  await pressButton('Discard unsaved changes only');

  expect(screen.getByText('Three Lions')).toBeOnTheScreen();
});

it('starts a new lineup without losing the unsaved one', async () => {
  await renderEngland();
  await buildLastEleven();
  await pressButton('Saved lineups');

  await pressButton('New lineup');
  expect(screen.getByText('0 / 11')).toBeOnTheScreen();

  await pressButton('Saved lineups');
  expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
});
