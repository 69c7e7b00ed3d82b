import { listSections, selectRoute } from '@/lib/journey/sections';
import { loadTeamState } from '@/tests/support/journeys';
import { TEAM_IDS } from '@/tests/support/teamIds';

describe('selectRoute', () => {
  const { projectedRoutes } = loadTeamState('last-group-matchday', TEAM_IDS.algeria).journey;

  it('returns the route of the current rank by default', () => {
    expect(selectRoute(projectedRoutes, undefined)?.groupRank).toBe(3);
  });

  it('returns the chosen route', () => {
    expect(selectRoute(projectedRoutes, 1)?.groupRank).toBe(1);
  });

  it('returns the best possible route when none is current', () => {
    const routes = projectedRoutes.map((route) => ({ ...route, isCurrent: false }));

    expect(selectRoute(routes, undefined)?.groupRank).toBe(2);
  });
});

describe('listSections', () => {
  it("continues the group matches with the route's steps", () => {
    const { journey } = loadTeamState('before-opening', TEAM_IDS.brazil);

    const sections = listSections(journey, journey.projectedRoutes[0]);

    expect(sections.map(({ steps }) => steps.map(({ matchId }) => matchId))).toEqual([
      [7, 29, 49],
      [76],
      [91],
      [99],
      [102],
      [104],
    ]);
  });

  it('ends with the third-place match for a losing semi-finalist', () => {
    const { journey } = loadTeamState('after-final', TEAM_IDS.england);

    expect(listSections(journey, undefined).slice(-2)).toMatchObject([
      { stage: 'SF', state: 'ELIMINATED' },
      { stage: 'THIRD', state: 'PASSED', steps: [{ matchId: 103 }] },
    ]);
  });
});
