import { screen, within } from '@testing-library/react-native';

import { createEnglandBackend, openTeamMatch } from '@/tests/support/lineupBuilder';
import { pressElement, pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

it('check 7: a result opens the Match centre, and a team name opens its squad', async () => {
  await renderApp({ teamId: TEAM_IDS.brazil, backend: createEnglandBackend() });

  await openTeamMatch(/^Brazil 1, Norway 2/);
  expect(within(screen.getByTestId('scoreboard')).getByText('1 – 2')).toBeOnTheScreen();

  await pressButton('Back');
  await pressElement(screen.getByRole('link', { name: 'Norway squad' }));
  expect(screen.getByRole('button', { name: /^Erling Haaland, number 9/ })).toBeOnTheScreen();
});
