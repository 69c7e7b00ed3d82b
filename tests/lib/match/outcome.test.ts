import { getTeamPerspective } from '@/lib/match/outcome';
import { AWAY_TEAM_ID, createMatch } from '@/tests/support/matchFactory';

it.each([
  ['W', { status: 'FT', homeGoals: 0, awayGoals: 1 }],
  ['D', { status: 'FT', homeGoals: 1, awayGoals: 1 }],
  ['L', { status: 'FT', homeGoals: 2, awayGoals: 1 }],
  ['W', { status: 'FT', homeGoals: 1, awayGoals: 1, winnerTeamId: AWAY_TEAM_ID }],
  [null, { status: 'LIVE_2H', homeGoals: 2, awayGoals: 1 }],
])('gives the away team %s for %j', (expected, fields) => {
  expect(getTeamPerspective(createMatch(fields), AWAY_TEAM_ID).outcome).toBe(expected);
});
