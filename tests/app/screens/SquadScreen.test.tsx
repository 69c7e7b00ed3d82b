import { fireEvent, screen } from '@testing-library/react-native';

import { createEnglandBackend, renderEngland } from '@/tests/support/lineupBuilder';
import {
  advanceTime,
  pressElement,
  pressButton,
  pressTab,
  renderApp,
} from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const HIDDEN = { includeHiddenElements: true };

async function openSquadWithKane(changes = {}) {
  const backend = createEnglandBackend();
  const kane = backend.data.squads[TEAM_IDS.england].find(({ name }) => name === 'Harry Kane');
  backend.data.squads[TEAM_IDS.england] = [Object.assign(kane, changes)];
  await renderEngland(backend);
  await pressTab('Squad');
}

describe('Squad', () => {
  it('groups the players GK, DF, MF, FW', async () => {
    await renderEngland();

    await pressTab('Squad');

    const headings = screen.getAllByText(/^(Goalkeepers|Defenders|Midfielders|Forwards)$/);
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Goalkeepers',
      'Defenders',
      'Midfielders',
      'Forwards',
    ]);
  });

  it('keeps the followed nation after another squad is opened', async () => {
    await renderApp({ teamId: TEAM_IDS.brazil, backend: createEnglandBackend() });
    await pressTab('Matches');
    await pressElement(screen.getByRole('radio', { name: 'My team' }));
    await pressElement(screen.getByRole('link', { name: 'Norway squad' }));

    await pressButton('Back');
    await pressTab('Squad');

    expect(screen.getByText('Alisson')).toBeOnTheScreen();
  });

  it('replaces the initials only once the photo has loaded', async () => {
    await openSquadWithKane({ photoUrl: '/media/images/kane.jpg' });
    expect(screen.getByText('HK', HIDDEN)).toBeOnTheScreen();

    fireEvent(screen.getByTestId('player-photo', HIDDEN), 'load', { nativeEvent: {} });

    expect(screen.queryByText('HK', HIDDEN)).toBeNull();
  });

  it('loads after a retry when the first request failed', async () => {
    const backend = createEnglandBackend();
    backend.overrideResponse(`/teams/${TEAM_IDS.england}/squad`, { status: 500, body: {} });
    await renderEngland(backend);
    await pressTab('Squad');
    await advanceTime(5_000);
    backend.overrideResponse(`/teams/${TEAM_IDS.england}/squad`, null);

    await pressButton('Try again');

    expect(screen.getByText('Harry Kane')).toBeOnTheScreen();
  });
});

describe('Player profile', () => {
  it('shows the position, age, club and totals', async () => {
    const totals = { appearances: 4, goals: 5, assists: 1, rating: 7.84, yellow: 2, red: 0 };
    await openSquadWithKane(totals);

    await pressButton(/^Harry Kane/);

    expect(screen.getByText('Forward · Age 32 · Bayern Munich')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/: [\d.]+$/).map((tile) => tile.props['aria-label'])).toEqual([
      'Appearances: 4',
      'Goals: 5',
      'Assists: 1',
      'Average rating: 7.8',
      'Yellow cards: 2',
      'Red cards: 0',
    ]);
  });

  it('shows a dash when there is no rating', async () => {
    await openSquadWithKane({ rating: null });

    await pressButton(/^Harry Kane/);

    expect(screen.getByLabelText('Average rating: –')).toBeOnTheScreen();
  });

  it('opens a match in which he scored', async () => {
    await openSquadWithKane();
    await pressButton(/^Harry Kane/);

    await pressButton(/DR Congo/);

    expect(screen.getByTestId('scoreboard')).toHaveTextContent(/DR Congo/);
  });
});
