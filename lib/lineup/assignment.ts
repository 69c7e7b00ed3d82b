export interface Assignment {
  totalCost: number;
  /** The column of each row. */
  columnIndexes: number[];
}

/**
 * Gives each row of `costs` its own column at the lowest total cost. The search is exponential in
 * the column count, which is at most 11 here, and needs at least as many columns as rows.
 */
export function findCheapestAssignment(costs: readonly (readonly number[])[]): Assignment {
  const bestByUsedColumns = new Map<number, Assignment>();

  function assignFromRow(rowIndex: number, usedColumnMask: number): Assignment {
    const row = costs[rowIndex];
    if (!row) return { totalCost: 0, columnIndexes: [] };
    const memoized = bestByUsedColumns.get(usedColumnMask);
    if (memoized) return memoized;

    let best: Assignment = { totalCost: Infinity, columnIndexes: [] };
    row.forEach((cost, columnIndex) => {
      const columnBit = 1 << columnIndex;
      if (usedColumnMask & columnBit) return;
      const rest = assignFromRow(rowIndex + 1, usedColumnMask | columnBit);
      const totalCost = cost + rest.totalCost;
      if (totalCost < best.totalCost) {
        best = { totalCost, columnIndexes: [columnIndex, ...rest.columnIndexes] };
      }
    });
    bestByUsedColumns.set(usedColumnMask, best);
    return best;
  }

  return assignFromRow(0, 0);
}
