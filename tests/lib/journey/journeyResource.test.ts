import { createJourneyResource } from '@/lib/journey/journeyResource';
import { loadTeamState } from '@/tests/support/journeys';
import { TEAM_IDS } from '@/tests/support/teamIds';

const resource = createJourneyResource(TEAM_IDS.algeria);
const { journey } = loadTeamState('last-group-matchday', TEAM_IDS.algeria);

it('keeps the journey with the higher version', () => {
  const olderJourney = { ...journey, version: journey.version - 1 };

  expect(resource.merge?.(journey, olderJourney)).toBe(journey);
});

it.each([
  [0, false],
  [1, true],
])('with the live version %d ahead, isOutdated is %s', (versionOffset, expectedResult) => {
  const live = { version: journey.version + versionOffset, sourceStaleSince: null, matches: [] };
  const response = { value: journey, version: journey.version };

  expect(resource.isOutdated?.(response, { live, tournament: undefined })).toBe(expectedResult);
});

it('rejects a journey with an unknown status', () => {
  expect(() => resource.schema.validateSync({ ...journey, status: 'OUT' })).toThrow(/status/);
});
