import {
  formatCountdown,
  formatGroupSummary,
  formatJourneyHeadline,
  formatRouteNote,
  formatTeamStatus,
} from '@/lib/journey/format';
import { loadTeamState } from '@/tests/support/journeys';
import { TEAM_IDS } from '@/tests/support/teamIds';

const MINUTE_MS = 60_000;

describe.each([
  ['before-opening', 'brazil', 'It starts in Group C', 'Group C · World no. 6'],
  ['last-group-matchday', 'algeria', '3rd in Group J', '3rd in Group J'],
  ['last-group-matchday', 'argentina', 'Through to the round of 32', 'Through to the round of 32'],
  ['last-group-matchday', 'iran', 'Waiting on other groups', '3rd in Group G'],
  ['last-group-matchday', 'brazil', 'Five wins from the title', 'Group C winners'],
  ['last-group-matchday', 'bosnia', 'Five wins from the title', 'Through to the round of 32'],
  ['last-group-matchday', 'scotland', 'Out in the group stage', 'Out in the group stage'],
  ['team-eliminated', 'spain', 'Four wins from the title', 'Through to the round of 16'],
  ['team-eliminated', 'brazil', 'Out in the round of 16', 'Out in the round of 16'],
  ['after-final', 'england', 'Third place', 'Third place'],
  ['after-final', 'argentina', 'Runners-up', 'Runners-up'],
  ['after-final', 'spain', 'Champions', '2026 winners'],
] as const)('at %s, %s', (checkpoint, teamKey, expectedHeadline, expectedStatus) => {
  const { journey, team } = loadTeamState(checkpoint, TEAM_IDS[teamKey]);

  it(`has the headline "${expectedHeadline}"`, () => {
    expect(formatJourneyHeadline(journey, team)).toBe(expectedHeadline);
  });

  it(`has the status "${expectedStatus}"`, () => {
    expect(formatTeamStatus(journey, team)).toBe(expectedStatus);
  });
});

it('does not name a team group winners while its rank can change', () => {
  const { journey, team } = loadTeamState('last-group-matchday', TEAM_IDS.brazil);

  const status = formatTeamStatus({ ...journey, isGroupRankCertain: false }, team);

  expect(status).toBe('Through to the round of 32');
});

it.each([
  [-5, 'Due now'],
  [0, 'Due now'],
  [0.5, '1 min'],
  [59, '59 min'],
  [60, '1h 0m'],
  [20 * 60 + 42, '20h 42m'],
  [76 * 60, '3d 4h'],
])('formats a countdown of %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatCountdown(minutes * MINUTE_MS)).toBe(expectedText);
});

it.each([
  ['before-opening', 'Group H'],
  ['after-final', 'Group H · 1st · 7 pts'],
] as const)("summarises Spain's group at %s as %s", (checkpoint, expectedText) => {
  const { standings } = loadTeamState(checkpoint, TEAM_IDS.spain);
  const standing = standings.find(({ teamId }) => teamId === TEAM_IDS.spain);

  expect(formatGroupSummary('H', standing)).toBe(expectedText);
});

it('says that third place can lead to several matches', () => {
  const { journey } = loadTeamState('before-opening', TEAM_IDS.brazil);

  expect(formatRouteNote(journey.projectedRoutes[2]!)).toMatch(/can lead to 3 different matches/);
});
