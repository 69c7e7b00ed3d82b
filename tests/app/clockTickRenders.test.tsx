import { useMatchSummary } from '@/hooks/useMatchSummary';
import { pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

// Every match row and the live bar call this hook once per render.
jest.mock('@/hooks/useMatchSummary', () => ({
  useMatchSummary: jest.fn(jest.requireActual('@/hooks/useMatchSummary').useMatchSummary),
}));

it("renders only that match's row and the live bar on a clock tick", async () => {
  const { backend, emitLive } = await renderApp({ teamId: TEAM_IDS.brazil });
  await pressTab('Matches');
  jest.mocked(useMatchSummary).mockClear();
  backend.updateMatch(69, { elapsed: 28 });

  await emitLive();

  const renderedMatchIds = jest.mocked(useMatchSummary).mock.calls.map(([match]) => match.id);
  expect(renderedMatchIds).toEqual([69, 69]);
});
