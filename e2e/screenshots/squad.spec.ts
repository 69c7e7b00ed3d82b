import type { Page } from '@playwright/test';

import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';
import {
  clickButton,
  createLineup,
  openBuilder,
  openSquad,
  openTeamMatch,
  seedLineups,
} from '../support/lineups';
import { blockLiveSocket } from '../support/navigateToApp';

const SQUAD_URL = '**/squad';

const brazilTen = createLineup({
  teamId: TEAM_IDS.brazil,
  title: 'My XI v Japan',
  formation: '4-3-3',
  shirtNumbers: [1, 16, 3, 4, 13, 20, 5, 8, 7, 9, null],
});
const englandEleven = createLineup({
  teamId: TEAM_IDS.england,
  title: 'My XI v DR Congo',
  formation: '4-2-3-1',
  shirtNumbers: [1, 3, 6, 2, 24, 4, 8, 11, 10, 7, 9],
});
const iranEleven = createLineup({
  teamId: TEAM_IDS.iran,
  title: 'Park the bus',
  formation: '5-3-2',
  shirtNumbers: [1, 26, 13, 4, 18, 7, 6, 14, 20, 9, 10],
});
const englandPredictions = [3, 4].map((matchIndex) => ({
  lineup: englandEleven,
  matchIndex,
  deletedAt: null,
}));
const englandStorage = seedLineups({
  saved: [englandEleven, iranEleven],
  drafts: [brazilTen],
  predictions: englandPredictions,
});

async function scrollToTop(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test.use({ checkpoint: 'team-eliminated' });

test('Squad and a scorer', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.spain });
  await openSquad(page);
  await expect(page.getByText('David Raya')).toBeVisible();
  await captureScreen('squad');
  await clickButton(page, /^Mikel Oyarzabal/);
  await captureScreen('player');
});

test('the squad of another nation', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: 8 });
  await page.getByRole('tab', { name: 'Matches' }).click();
  await page.getByRole('radio', { name: 'My team' }).click();
  await page.getByRole('link', { name: 'Bosnia and Herzegovina squad' }).last().click();
  await expect(page.getByText('Nikola Vasilj')).toBeVisible();
  await captureScreen('squad-other-nation');
});

test('a player without photo, rating or number', async ({ openApp, page, captureScreen }) => {
  await page.route(SQUAD_URL, async (route) => {
    const response = await route.fetch();
    const squad: object[] = await response.json();
    const missingValues = { photoUrl: null, rating: null, number: null };
    await route.fulfill({ response, json: squad.map((row) => ({ ...row, ...missingValues })) });
  });
  await openApp({ teamId: TEAM_IDS.iran });
  await openSquad(page);
  await captureScreen('squad-no-photos');
  await clickButton(page, /^Amirmohammad Razzaghinia/);
  await captureScreen('player-missing-values');
});

test('Squad loading', async ({ openApp, page, captureScreen }) => {
  await page.route(SQUAD_URL, () => {});
  await openApp({ teamId: TEAM_IDS.netherlands });
  await openSquad(page);
  await captureScreen('squad-loading');
  await clickButton(page, 'Pick your XI');
  await captureScreen('builder-loading');
});

test('Squad failed', async ({ openApp, page, captureScreen }) => {
  await page.route(SQUAD_URL, (route) => route.abort());
  await openApp({ teamId: TEAM_IDS.netherlands });
  await openSquad(page);
  await expect(page.getByText('Can’t load this right now')).toBeVisible();
  await captureScreen('squad-error');
});

test('Squad offline', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.england });
  await openSquad(page);
  await expect(page.getByText('Jordan Pickford')).toBeVisible();
  await blockLiveSocket(page);
  await page.route('**/{api/v1,media}/**', (route) => route.abort());
  await page.reload();
  await openSquad(page);
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await captureScreen('squad-offline');
});

test('an empty builder', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.mexico });
  await openBuilder(page);
  await captureScreen('builder-empty');
  await clickButton(page, /^Use the last XI/);
  await captureScreen('builder-ready');
  await clickButton(page, /edit title$/);
  await captureScreen('builder-title');
});

test('ten of eleven', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.brazil, storage: seedLineups({ drafts: [brazilTen] }) });
  await openBuilder(page);
  await captureScreen('builder-ten');
  await clickButton(page, 'Share');
  await captureScreen('builder-blocked');
  await clickButton(page, /^Casemiro/);
  await captureScreen('builder-player-sheet');
  await page.getByRole('tab', { name: 'Whole squad' }).click();
  await clickButton(page, /^Weverton/);
  await captureScreen('builder-out-of-position');
});

test('the longest names in a row of five', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.iran, storage: seedLineups({ drafts: [iranEleven] }) });
  await openBuilder(page);
  await captureScreen('builder-long-names');
});

test('no saved lineup', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.brazil });
  await openBuilder(page);
  await clickButton(page, 'Saved lineups');
  await captureScreen('saved-lineups-empty');
});

test('saved lineups by team', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.england, storage: englandStorage });
  await openBuilder(page);
  await captureScreen('builder-prediction');
  await clickButton(page, 'Saved lineups');
  await captureScreen('saved-lineups');
  await clickButton(page, 'Delete Park the bus');
  await captureScreen('saved-lineups-delete');
});

test('lineups with a scored prediction', async ({ openApp, page, captureScreen }) => {
  await openApp({ teamId: TEAM_IDS.england, storage: englandStorage });
  await openTeamMatch(page, /^England 2/);
  await page.getByRole('tab', { name: 'Lineups' }).click();
  await scrollToTop(page, 'Timeline');
  await captureScreen('match-prediction');
  await scrollToTop(page, 'Share your score');
  await captureScreen('match-lineups');
  await scrollToTop(page, 'England bench');
  await captureScreen('match-bench');
});

for (const [name, storage] of [
  ['match-lineups-pending', undefined],
  ['match-prediction-pending', englandStorage],
] as const) {
  test(name, async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.england, storage });
    await openTeamMatch(page, /^Mexico versus England/);
    await page.getByRole('tab', { name: 'Lineups' }).click();
    await captureScreen(name);
  });
}
