import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { rootDirectory } from '@/dev/stack/paths';
import { TEAM_IDS } from '@/tests/support/teamIds';

import { expect, test } from '../support/fixtures';
import {
  clickButton,
  createLineup,
  type LineupSeed,
  openBuilder,
  openTeamMatch,
  seedLineups,
  shareCard,
} from '../support/lineups';

const OUTPUT_DIRECTORY = path.join(rootDirectory, 'screenshots', 'cards');

/** Every formation; yellow, white, navy and green nations; the longest names and title. */
const LINEUP_SEEDS: LineupSeed[] = [
  {
    teamId: TEAM_IDS.brazil,
    title: 'My XI v Japan',
    formation: '4-3-3',
    shirtNumbers: [1, 16, 3, 4, 13, 20, 5, 8, 7, 9, 26],
  },
  {
    teamId: TEAM_IDS.england,
    title: 'It’s coming home',
    formation: '4-2-3-1',
    shirtNumbers: [1, 3, 6, 2, 24, 4, 8, 18, 10, 7, 9],
  },
  {
    teamId: TEAM_IDS.scotland,
    title: 'My XI v Bosnia and Herzegovina',
    formation: '4-4-2',
    shirtNumbers: [1, 3, 13, 5, 2, 7, 4, 19, 17, 10, 20],
  },
  {
    teamId: TEAM_IDS.bosnia,
    title: 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
    formation: '3-5-2',
    shirtNumbers: [22, 4, 3, 5, 19, 16, 6, 8, 20, 10, 11],
  },
  {
    teamId: TEAM_IDS.mexico,
    title: 'Vamos México',
    formation: '3-4-3',
    shirtNumbers: [1, 5, 4, 3, 23, 24, 6, 2, 16, 9, 11],
  },
  {
    teamId: TEAM_IDS.iran,
    title: 'Park the bus',
    formation: '5-3-2',
    shirtNumbers: [1, 26, 13, 4, 18, 7, 6, 14, 20, 9, 10],
  },
];

const RESULTS = [
  { name: 'ten-goals', teamId: TEAM_IDS.england, match: /^France 4, England 6/ },
  { name: 'extra-time', teamId: 25, match: /^Belgium 3, Senegal 2/ },
  { name: 'penalties', teamId: 14, match: /^Germany 1, Paraguay 1/ },
  { name: 'long-name', teamId: TEAM_IDS.bosnia, match: /^Switzerland 4, Bosnia/ },
  { name: 'seven-goals', teamId: 18, match: /^Germany 7/ },
];

const PREDICTIONS = [
  { name: 'nine', shirtNumbers: [1, 3, 6, 2, 24, 4, 8, 11, 10, 7, 9] },
  { name: 'none', shirtNumbers: [13, 5, 12, 15, 25, 14, 16, 17, 21, 20, 19] },
];

/** Three to eight matches; white, yellow, navy and red nations; the longest name. */
const JOURNEYS = [
  { name: 'nothing-played', checkpoint: 'before-opening', teamId: TEAM_IDS.england },
  { name: 'next-match', checkpoint: 'last-group-matchday', teamId: TEAM_IDS.brazil },
  { name: 'opponent-unknown', checkpoint: 'last-group-matchday', teamId: TEAM_IDS.spain },
  { name: 'live', checkpoint: 'last-group-matchday', teamId: TEAM_IDS.algeria },
  { name: 'out-in-group', checkpoint: 'after-final', teamId: TEAM_IDS.scotland },
  { name: 'long-name', checkpoint: 'after-final', teamId: TEAM_IDS.bosnia },
  { name: 'penalties', checkpoint: 'after-final', teamId: TEAM_IDS.germany },
  { name: 'third-place', checkpoint: 'after-final', teamId: TEAM_IDS.england },
  { name: 'champions', checkpoint: 'after-final', teamId: TEAM_IDS.spain },
] as const;

async function saveCard(page: Page, name: string): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), await shareCard(page));
}

test.describe('after the final', () => {
  test.use({ checkpoint: 'after-final' });

  for (const seed of LINEUP_SEEDS) {
    test(`lineup card in ${seed.formation}`, async ({ openApp, page }) => {
      await openApp({
        teamId: seed.teamId,
        storage: seedLineups({ drafts: [createLineup(seed)] }),
      });
      await openBuilder(page);
      await clickButton(page, 'Share');
      await saveCard(page, `lineup-${seed.formation}`);
    });
  }

  test('lineup card with photos', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.spain });
    await openBuilder(page);
    await clickButton(page, /^Use the last XI/);
    await clickButton(page, 'Share');
    await captureScreen('card-lineup');
    await page.getByRole('tab', { name: 'Photos' }).click();
    await captureScreen('card-lineup-photos');
    await saveCard(page, 'lineup-photos');
  });

  for (const { name, teamId, match } of RESULTS) {
    test(`result card: ${name}`, async ({ openApp, page, captureScreen }) => {
      await openApp({ teamId });
      await openTeamMatch(page, match);
      await clickButton(page, 'Share result');
      await expect(page.getByTestId('card').getByText(/\d'/).first()).toBeVisible();
      await captureScreen(`card-result-${name}`);
      await saveCard(page, `result-${name}`);
    });
  }

  for (const { name, shirtNumbers } of PREDICTIONS) {
    test(`prediction card: ${name} right`, async ({ openApp, page, captureScreen }) => {
      const lineup = createLineup({
        teamId: TEAM_IDS.england,
        title: 'XI',
        formation: '4-2-3-1',
        shirtNumbers,
      });
      const predictions = [{ lineup, matchIndex: 4, deletedAt: null }];
      await openApp({
        teamId: TEAM_IDS.england,
        storage: seedLineups({ saved: [lineup], predictions }),
      });
      await openTeamMatch(page, /^Mexico 2, England 3/);
      await page.getByRole('tab', { name: 'Lineups' }).click();
      await clickButton(page, 'Share your score');
      await captureScreen(`card-prediction-${name}`);
      await saveCard(page, `prediction-${name}`);
    });
  }
});

test.describe('with two matches live', () => {
  test.use({ checkpoint: 'two-live-matches' });

  test('result card: live', async ({ openApp, page, captureScreen }) => {
    await openApp({ teamId: TEAM_IDS.argentina });
    await openTeamMatch(page, /^Jordan 1/);
    await clickButton(page, 'Share result');
    await captureScreen('card-result-live');
    await saveCard(page, 'result-live');
  });
});

for (const { name, checkpoint, teamId } of JOURNEYS) {
  test.describe(`at ${checkpoint}`, () => {
    test.use({ checkpoint });

    test(`journey card: ${name}`, async ({ openApp, page, captureScreen }) => {
      await openApp({ teamId });
      await clickButton(page, /journey: /);
      await clickButton(page, 'Share journey');
      await captureScreen(`card-journey-${name}`);
      await saveCard(page, `journey-${name}`);
    });
  });
}
