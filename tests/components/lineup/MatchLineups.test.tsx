import { screen } from '@testing-library/react-native';

import {
  buildLastEleven,
  createEnglandBackend,
  NEXT_MATCH_ID,
  openBuilder,
  openTeamMatch,
  renderEngland,
} from '@/tests/support/lineupBuilder';
import { createSheet } from '@/tests/support/lineups';
import { advanceTime, pressButton, pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

/** England's last eleven, with Saka and Gordon for Rashford and Madueke. */
const STARTER_IDS = [4501, 4502, 4503, 4506, 4525, 4504, 4508, 4510, 4509, 4507, 4518];

async function openLineups(matchName: RegExp) {
  await openTeamMatch(matchName);
  await pressTab('Lineups');
}

async function publishSheet({ backend, emitLive }) {
  await advanceTime(1_000);
  const sheet = createSheet({
    matchId: NEXT_MATCH_ID,
    teamId: TEAM_IDS.england,
    starterPlayerIds: STARTER_IDS,
    publishedAt: new Date().toISOString(),
  });
  backend.getMatchDetail(NEXT_MATCH_ID).lineups.push(sheet);
  backend.updateMatch(NEXT_MATCH_ID, { status: 'SCHEDULED' });
  await emitLive();
  await advanceTime(1_000);
}

async function saveLastElevenBeforeSheet() {
  const app = await renderEngland();
  await buildLastEleven();
  await pressButton('Save');
  await pressButton('Back');
  await publishSheet(app);
  return app;
}

describe('team sheets', () => {
  it('says when lineups appear while they are not out', async () => {
    await renderEngland();

    await openLineups(/^Mexico versus England/);

    expect(
      screen.getByText('Lineups usually appear about an hour before kick-off'),
    ).toBeOnTheScreen();
  });

  it('marks a scorer on the pitch, and opens his profile', async () => {
    await renderApp({ teamId: TEAM_IDS.brazil, backend: createEnglandBackend() });
    await openLineups(/^Brazil 1, Norway 2/);

    await pressButton(/^Erling Haaland, scored/);

    expect(screen.getByText(/^Forward · .* Manchester City$/)).toBeOnTheScreen();
  });

  it('lists a substitute with the minute in which he came on', async () => {
    await renderApp({ teamId: TEAM_IDS.brazil, backend: createEnglandBackend() });

    await openLineups(/^Brazil 1, Norway 2/);

    expect(screen.getByRole('button', { name: /^Neymar, .*came on \d+'$/ })).toBeOnTheScreen();
  });
});

describe('prediction', () => {
  it('shows the score and the missed players once the sheet is out', async () => {
    await saveLastElevenBeforeSheet();

    await openLineups(/^Mexico versus England/);

    expect(screen.getByText('9 of 11')).toBeOnTheScreen();
    expect(screen.getByText('Saka, Gordon')).toBeOnTheScreen();
  });

  it('keeps the score of the saved lineup after a later edit', async () => {
    await saveLastElevenBeforeSheet();
    await openBuilder();

    await pressButton(/^Marcus Rashford/);
    await pressButton(/^Bukayo Saka/);
    await pressButton('Save');

    expect(screen.getByText('9 of 11 v Mexico')).toBeOnTheScreen();
  });

  it('does not score a lineup that was first saved after the sheet', async () => {
    await publishSheet(await renderEngland());
    await buildLastEleven();

    await pressButton('Save');

    expect(screen.getByText('Lineup saved')).toBeOnTheScreen();
    expect(screen.queryByText(/of 11|Your prediction/)).toBeNull();
  });

  it('does not score a lineup that was saved with an empty slot', async () => {
    const app = await renderEngland();
    await buildLastEleven();
    await pressButton(/^Harry Kane/);
    await pressButton('Leave this position empty');
    await pressButton('Save');
    await pressButton('Back');
    await publishSheet(app);

    await openLineups(/^Mexico versus England/);

    expect(screen.queryByText(/ of 11$/)).toBeNull();
  });

  it('shares the score as a card', async () => {
    const { gateways } = await saveLastElevenBeforeSheet();
    await openLineups(/^Mexico versus England/);

    await pressButton('Share your score');
    await pressButton('Share image');

    expect(screen.getByTestId('card')).toHaveTextContent(/I got 9 of 11.*Missed: Saka, Gordon/);
    expect(gateways.share.sharedImageUris).toHaveLength(1);
  });
});
