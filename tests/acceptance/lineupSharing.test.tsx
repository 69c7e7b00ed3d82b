import { screen, within } from '@testing-library/react-native';

import {
  buildLastEleven,
  createEnglandBackend,
  openTeamMatch,
  pressShareResult,
  renderEngland,
} from '@/tests/support/lineupBuilder';
import { pressButton, pressTab } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const CARD_URI = 'file:///cache/card.png';
const LAST_ELEVEN =
  /^(Pickford|Konsa|O'Reilly|Guéhi|Spence|Rice|Anderson|Bellingham|Kane|Rashford|Madueke)$/;

it('check 8: ten players block sharing, and the eleventh opens the share sheet', async () => {
  const { gateways } = await renderEngland();
  await buildLastEleven();
  await pressButton(/^Harry Kane/);
  await pressButton('Leave this position empty');

  await pressButton('Share');
  expect(screen.getByRole('alert')).toHaveTextContent(/Fill all 11 positions/);
  expect(screen.queryByTestId('card')).toBeNull();

  await pressButton(/^Empty position/);
  await pressButton(/^Ollie Watkins/);
  await pressButton('Share');
  await pressButton('Share image');
  expect(gateways.share.sharedImageUris).toEqual([CARD_URI]);
});

describe('check 12: after reopening the app offline', () => {
  it('shares the last eleven, although no squad screen was opened online', async () => {
    const { backend, gateways, restartApp } = await renderEngland();
    backend.setFault('offline');
    await restartApp();

    await buildLastEleven();
    await pressButton('Share');
    await pressButton('Share image');

    expect(within(screen.getByTestId('card')).getAllByText(LAST_ELEVEN)).toHaveLength(11);
    expect(gateways.share.sharedImageUris).toEqual([CARD_URI]);
  });

  it('shares a result whose timeline was never cached', async () => {
    const { backend, gateways, restartApp } = await renderEngland();
    backend.setFault('offline');
    await restartApp();

    await openTeamMatch(/^England 4, Croatia 2/);
    await pressShareResult();
    await pressButton('Share image');

    expect(within(screen.getByTestId('card')).getByText('4 – 2')).toBeOnTheScreen();
    expect(gateways.share.sharedImageUris).toEqual([CARD_URI]);
  });
});

it('shares eleven names, and initials, while the photos are still loading', async () => {
  const backend = createEnglandBackend();
  for (const player of backend.data.squads[TEAM_IDS.england])
    player.photoUrl = '/media/images/a.jpg';
  const { gateways } = await renderEngland(backend);
  await buildLastEleven();
  await pressButton('Share');

  await pressTab('Photos');
  await pressButton('Share image');

  const card = within(screen.getByTestId('card'));
  expect(card.getAllByText(LAST_ELEVEN)).toHaveLength(11);
  expect(card.getByText('HK', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(gateways.share.sharedImageUris).toEqual([CARD_URI]);
});
