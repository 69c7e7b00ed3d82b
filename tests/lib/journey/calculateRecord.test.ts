import { calculateRecord } from '@/lib/journey/calculateRecord';
import { loadTeamState } from '@/tests/support/journeys';
import { TEAM_IDS } from '@/tests/support/teamIds';

it('counts a lost shoot-out as a loss, without its kicks', () => {
  const { matches } = loadTeamState('after-final', TEAM_IDS.netherlands);

  expect(calculateRecord(matches, TEAM_IDS.netherlands)).toEqual({
    W: 2,
    D: 1,
    L: 1,
    goalsFor: 11,
    goalsAgainst: 5,
  });
});

it('leaves out a match in progress', () => {
  const { matches } = loadTeamState('last-group-matchday', TEAM_IDS.argentina);

  expect(calculateRecord(matches, TEAM_IDS.argentina)).toMatchObject({ W: 2, goalsFor: 5 });
});
