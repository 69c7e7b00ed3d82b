import {
  findOpeningMatch,
  getRoundIndex,
  listBranchesByRound,
  tracePath,
} from '@/lib/wallChart/bracket';
import { formatMatchName } from '@/lib/wallChart/formatMatchName';
import { loadTeamState } from '@/tests/support/journeys';
import { TEAM_IDS } from '@/tests/support/teamIds';

const { matches: allMatches } = loadTeamState('before-opening', TEAM_IDS.brazil);

function getMatch(matchId: number) {
  return allMatches.find(({ id }) => id === matchId)!;
}

describe('listBranchesByRound', () => {
  const rounds = listBranchesByRound(allMatches);

  it('orders the round of 32 by the bracket, not by kick-off', () => {
    const matchIds = rounds[0]?.flatMap(({ feeders }) => feeders.map(({ id }) => id));

    expect(matchIds).toEqual([74, 77, 73, 75, 83, 84, 81, 82, 76, 78, 79, 80, 86, 88, 85, 87]);
  });

  it("links each branch to its winner's next match", () => {
    expect(rounds[1]?.map(({ successor }) => successor?.id)).toEqual([101, 101, 102, 102]);
  });
});

describe('tracePath', () => {
  it.each([
    ['team-eliminated', 'spain', [84, 93], [98, 101, 104]],
    ['team-eliminated', 'brazil', [76, 91], []],
    ['after-final', 'england', [80, 92, 99, 102, 103], []],
    ['last-group-matchday', 'algeria', [], [85, 96, 100, 102, 104]],
    ['last-group-matchday', 'iran', [], []],
  ] as const)('at %s, %s has reached %j and can reach %j', (checkpoint, key, reached, possible) => {
    const { matches, projectedPairings, team } = loadTeamState(checkpoint, TEAM_IDS[key]);

    expect([...tracePath(matches, projectedPairings, team)]).toEqual([
      ...reached.map((matchId) => [matchId, 'REACHED']),
      ...possible.map((matchId) => [matchId, 'POSSIBLE']),
    ]);
  });
});

it.each([
  ['team-eliminated', 'spain', 93],
  ['team-eliminated', 'bosnia', 81],
  ['team-eliminated', 'scotland', 92],
  ['last-group-matchday', 'algeria', 85],
  ['after-final', 'scotland', 104],
] as const)('at %s, the bracket of %s opens at match %d', (checkpoint, teamKey, expectedId) => {
  const { matches, projectedPairings, team } = loadTeamState(checkpoint, TEAM_IDS[teamKey]);
  const path = tracePath(matches, projectedPairings, team);

  expect(findOpeningMatch(matches, path)?.id).toBe(expectedId);
});

it('puts the third-place match in the round of the final', () => {
  expect(getRoundIndex(getMatch(103))).toBe(getRoundIndex(getMatch(104)));
});

it.each([78, 93, 97, 100, 102])('names match %d as the placeholder after it does', (matchId) => {
  const successor = allMatches.find((match) => match.homeSlot === `W${matchId}`);
  const placeholder =
    successor?.homePlaceholder ??
    allMatches.find((match) => match.awaySlot === `W${matchId}`)?.awayPlaceholder;

  const name = formatMatchName(allMatches, getMatch(matchId));

  expect(placeholder).toBe(`Winner of ${name.toLowerCase()}`);
});
