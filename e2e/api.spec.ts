import recordedMatches from '@/dev/replay/data/matches.json';
import type { Match, Tournament } from '@/lib/api/types';

import { expect, test } from './support/fixtures';

const RESULT_KEYS = [
  'homeTeamId',
  'awayTeamId',
  'homeGoals',
  'awayGoals',
  'homePens',
  'awayPens',
  'winnerTeamId',
] as const;

function indexResults(matches: Pick<Match, 'id' | 'elapsed' | (typeof RESULT_KEYS)[number]>[]) {
  return Object.fromEntries(
    matches.map((match) => [match.id, [match.elapsed, ...RESULT_KEYS.map((key) => match[key])]]),
  );
}

test.use({ checkpoint: 'after-final' });

test('the API has the real result of all 104 matches after the final', async ({
  stack,
  request,
}) => {
  const expectedResults = indexResults(
    recordedMatches.map((match) => ({ ...match, elapsed: match.extraTimeScore ? 120 : 90 })),
  );

  const response = await request.get(`${stack.apiUrl}/api/v1/tournament`);

  const tournament: Tournament = await response.json();
  expect(indexResults(tournament.matches)).toEqual(expectedResults);
});
