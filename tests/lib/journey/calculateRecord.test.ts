import { calculateRecord } from '@/lib/journey/calculateRecord';
import { loadTeamState, TEAM_IDS } from '@/tests/support/journeys';

const NETHERLANDS_ID = 21;

it('counts a lost shoot-out as a loss, without its kicks', () => {
  const { matches } = loadTeamState('after-final', NETHERLANDS_ID);

  expect(calculateRecord(matches, NETHERLANDS_ID)).toEqual({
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
