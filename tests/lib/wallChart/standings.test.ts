import type { Standing } from '@/lib/api/types';
import {
  formatCell,
  getZone,
  listHeadToHeadLeads,
  listThirdPlaceRows,
} from '@/lib/wallChart/standings';
import { loadTeamState } from '@/tests/support/journeys';
import { TEAM_IDS } from '@/tests/support/teamIds';

const { standings } = loadTeamState('after-final', TEAM_IDS.brazil);

function createRow(fields: Partial<Standing>): Standing {
  return { ...standings[0]!, ...fields };
}

it('reports the team that is listed second but leads on head-to-head', () => {
  const rows = [
    createRow({ teamId: 2, rank: 1, officialRank: 2, points: 6, gf: 7, ga: 1 }),
    createRow({ teamId: 1, rank: 2, officialRank: 1, points: 6, gf: 2, ga: 1 }),
  ];

  expect(listHeadToHeadLeads(rows)).toEqual([{ teamId: 1, trailingTeamIds: [2] }]);
});

it('reports no head-to-head lead between rows that are level on points and goals', () => {
  const record = { points: 1, gf: 1, ga: 1 };
  const rows = [
    createRow({ teamId: 2, rank: 1, officialRank: 2, ...record }),
    createRow({ teamId: 1, rank: 2, officialRank: 1, ...record }),
  ];

  expect(listHeadToHeadLeads(rows)).toEqual([]);
});

it.each([
  [1, 'DIRECT'],
  [2, 'DIRECT'],
  [3, 'THIRD'],
  [4, undefined],
])('puts official rank %d in zone %s, whatever the row order', (officialRank, expectedZone) => {
  expect(getZone(createRow({ rank: 5 - officialRank, officialRank }))).toBe(expectedZone);
});

it.each([
  [10, 4, '+6'],
  [3, 3, '0'],
  [2, 12, '−10'],
])('formats %d goals for and %d against as %s', (gf, ga, expectedText) => {
  expect(formatCell(createRow({ gf, ga }), 'goalDifference')).toBe(expectedText);
});

it('lists the eight qualified third-placed teams first', () => {
  const groups = listThirdPlaceRows(standings).map(({ group }) => group);

  expect(groups.slice(0, 8).sort().join('')).toBe('BDEFIJKL');
});
