import { screen, within } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { createTheme } from '@/lib/theme/createTheme';
import { scrollGroupList } from '@/tests/support/groupTables';
import { pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

async function openWallChart() {
  const backend = createBackendStub({ checkpoint: 'after-final' });
  backend.data.tournament.standings.reverse();
  await renderApp({ teamId: TEAM_IDS.brazil, backend, settings: { theme: 'DARK' } });
  await pressTab('Wall Chart');
  await scrollGroupList(0);
  return backend.data.tournament;
}

it('check 6: each group is sorted by points, goal difference and goals for', async () => {
  const { standings, teams } = await openWallChart();

  for (const group of 'ABCDEFGHIJKL') {
    const expectedNames = standings
      .filter((row) => row.group === group)
      .sort((a, b) => b.points - a.points || b.gf - b.ga - (a.gf - a.ga) || b.gf - a.gf)
      .map((row) => teams.find(({ id }) => id === row.teamId)?.name);
    const rows = within(screen.getByTestId(`group-${group}`)).getAllByRole('button');
    expect(rows.map((row) => row.props.accessibilityLabel.split(', ')[1])).toEqual(expectedNames);
  }
});

it('check 6: the followed team is highlighted', async () => {
  const { teams } = await openWallChart();

  const { teamTint } = createTheme(
    'dark',
    teams.find(({ id }) => id === TEAM_IDS.brazil),
  ).colors;
  const table = within(screen.getByTestId('group-C'));
  expect(table.getByLabelText(/^1st, Brazil/)).toHaveStyle({ backgroundColor: teamTint });
  expect(table.getByLabelText(/^2nd, Morocco/)).not.toHaveStyle({ backgroundColor: teamTint });
});
