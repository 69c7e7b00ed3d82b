import { flagAssets } from '@/constants/flags';
import { loadRecording } from '@/dev/backendStub/loadRecording';
import { searchTeams } from '@/lib/team/searchTeams';

const { teams } = loadRecording('before-opening').tournament;

it.each([
  ['cote', 'CIV'],
  ['Côte d’Ivoire', 'CIV'],
  ['ivory   coast', 'CIV'],
  ['turkiye', 'TUR'],
  ['TÜRKİYE', 'TUR'],
  ['USA', 'USA'],
  ['u.s.', 'USA'],
  [' korea ', 'KOR'],
  ['curacao', 'CUW'],
  ['bosnia & herz', 'BIH'],
  ['holland', 'NED'],
  ['aus', 'AUS'],
])('puts the right team first for %j', (query, expectedCode) => {
  expect(searchTeams(teams, query)[0]?.code).toBe(expectedCode);
});

it('lists every team by name for an empty query', () => {
  const names = searchTeams(teams, '').map(({ name }) => name);
  expect(names).toEqual(teams.map(({ name }) => name).sort(new Intl.Collator('en').compare));
});

it('finds nothing for a nation that did not qualify', () => {
  expect(searchTeams(teams, 'Italy')).toEqual([]);
});

it('bundles a flag for every team', () => {
  expect(Object.keys(flagAssets).sort()).toEqual(teams.map(({ flagCode }) => flagCode).sort());
});
