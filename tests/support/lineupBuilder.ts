import { screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';

import { pressElement, pressButton, pressTab, renderApp } from './renderApp';
import { TEAM_IDS } from './teamIds';

export const NEXT_MATCH_ID = 92;

/** England have played match 80, and the team sheets of match 92 against Mexico are not out. */
export function createEnglandBackend() {
  return createBackendStub({ checkpoint: 'team-eliminated' });
}

export function renderEngland(backend = createEnglandBackend()) {
  return renderApp({ teamId: TEAM_IDS.england, backend });
}

export async function openBuilder() {
  await pressTab('Squad');
  await pressButton('Pick your XI');
}

export async function buildLastEleven() {
  await openBuilder();
  await pressButton('Use the last XI, against DR Congo');
}

/** Opens one of the followed nation's matches. */
export async function openTeamMatch(name: RegExp) {
  await pressTab('Matches');
  await pressElement(screen.getByRole('radio', { name: 'My team' }));
  await pressButton(name);
}

/** The Match centre has this button twice: in its header and after its content. */
export async function pressShareResult() {
  await pressElement(screen.getAllByRole('button', { name: 'Share result' })[0]);
}
