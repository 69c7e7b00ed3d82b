import type { Page } from '@playwright/test';

import type { Formation } from '@/constants/formations';
import type { Lineup, LineupState } from '@/lib/lineup/storedLineups';

const LONG_AGO = '2026-01-10T12:00:00Z';

export interface LineupSeed {
  teamId: number;
  title: string;
  formation: Formation;
  /** By slot index; null leaves the slot empty. */
  shirtNumbers: (number | null)[];
}

export function createLineup({ teamId, title, formation, shirtNumbers }: LineupSeed): Lineup {
  const slots = shirtNumbers.map((shirtNumber, slotIndex) => ({
    slotIndex,
    playerId: shirtNumber && teamId * 100 + shirtNumber,
  }));
  return { id: title, teamId, title, formation, slots, updatedAt: LONG_AGO };
}

/** The `storage` option of `openApp`. */
export function seedLineups(state: Partial<LineupState>): Record<string, LineupState> {
  return { 'pennant.lineups': { saved: [], drafts: [], predictions: [], ...state } };
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openSquad(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Squad' }).click();
}

export async function openBuilder(page: Page): Promise<void> {
  await openSquad(page);
  await clickButton(page, 'Pick your XI');
}

/** Opens one of the followed nation's matches. */
export async function openTeamMatch(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Matches' }).click();
  await page.getByRole('radio', { name: 'My team' }).click();
  await clickButton(page, name);
}

/** Shares the previewed card, closes the share sheet and returns the PNG that it received. */
export async function shareCard(page: Page): Promise<Buffer> {
  await clickButton(page, 'Share image');
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const dataUri = await shareSheet.getByRole('img').getAttribute('src');
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  return Buffer.from(dataUri?.split(',')[1] ?? '', 'base64');
}
