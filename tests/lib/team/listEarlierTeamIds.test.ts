import { listEarlierTeamIds } from '@/lib/team/listEarlierTeamIds';

it.each([
  ['most recent first', [2, 3], [3, 2]],
  ['each team once', [2, 3, 2], [2, 3]],
  ['without the current team', [1, 2], [2]],
])('lists earlier teams %s', (_, history, expectedIds) => {
  expect(listEarlierTeamIds({ teamId: 1, history, followedAt: '' })).toEqual(expectedIds);
});
