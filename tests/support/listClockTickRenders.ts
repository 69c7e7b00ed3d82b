import { useMatchSummary } from '@/hooks/useMatchSummary';

import { pressTab, renderApp } from './renderApp';
import { TEAM_IDS } from './teamIds';

// Every match row and the live bar call this hook once per render.
jest.mock('@/hooks/useMatchSummary', () => ({
  useMatchSummary: jest.fn(jest.requireActual('@/hooks/useMatchSummary').useMatchSummary),
}));

/** The match id of each row or live bar that renders when `matchId`'s clock ticks on Matches. */
export async function listClockTickRenders(matchId: number) {
  const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
  await pressTab('Matches');
  jest.mocked(useMatchSummary).mockClear();

  backend.updateMatch(matchId, { elapsed: 28 });
  await emitLive();

  return jest.mocked(useMatchSummary).mock.calls.map(([match]) => match.id);
}
