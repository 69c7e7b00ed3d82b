import { createBackendStub } from '@/dev/backendStub/BackendStub';
import type { Standing } from '@/lib/api/types';
import { calculateTableMetrics, listTableFrames } from '@/lib/wallChart/tableLayout';

describe('calculateTableMetrics', () => {
  it.each([
    ['regular', 1, 46],
    ['compact', 1, 46],
    ['compact', 1.3, 51],
    ['narrow', 1.3, 62],
  ] as const)('gives a %s row at scale %d a height of %d', (density, scale, expectedHeight) => {
    expect(calculateTableMetrics({ density, scale }).rowHeight).toBe(expectedHeight);
  });
});

describe('listTableFrames', () => {
  const metrics = {
    headerHeight: 38,
    rowHeight: 50,
    noteHeight: 40,
    noteLineCount: 2,
    legendHeight: 30,
  };

  function listFrames(standings: Standing[], legendGroup: string) {
    return listTableFrames({ groups: ['B', 'C', 'D'], standings, legendGroup, metrics });
  }

  it('starts each table after the previous one and its legend', () => {
    const { standings } = createBackendStub().data.tournament;

    expect(listFrames(standings, 'C')).toEqual([
      { group: 'B', offset: 0, length: 250 },
      { group: 'C', offset: 250, length: 280 },
      { group: 'D', offset: 530, length: 250 },
    ]);
  });

  it('adds the height of a head-to-head note', () => {
    const standings = createBackendStub().data.tournament.standings.map((row) =>
      row.group === 'C' && row.rank <= 2 ? { ...row, officialRank: 3 - row.rank } : row,
    );

    expect(listFrames(standings, 'D')[1]?.length).toBe(290);
  });

  it('keeps the height of a table whose rows are held back', () => {
    expect(listFrames([], 'D')[0]?.length).toBe(250);
  });
});
