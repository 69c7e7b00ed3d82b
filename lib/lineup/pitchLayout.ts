import { type Formation, FORMATION_ROWS, type SlotRole } from '@/constants/formations';

/** A slot's centre and width as fractions of the pitch. `y` is 0 at the opponent's goal line. */
export interface SlotLayout {
  x: number;
  y: number;
  width: number;
}

const MAX_SLOT_WIDTH = 0.33;
/** How far an advanced slot stands ahead of its row, as a fraction of the row's height. */
const ROW_CURVE = 0.16;

/** Lays out rows of the given sizes from the goalkeeper forward. No two slots of a row overlap. */
export function calculateSlotLayouts(rowSizes: readonly number[]): SlotLayout[] {
  return rowSizes.flatMap((rowSize, rowIndex) => {
    const width = Math.min(1 / rowSize, MAX_SLOT_WIDTH);
    const isFrontRow = rowIndex === rowSizes.length - 1;
    return Array.from({ length: rowSize }, (_, columnIndex) => {
      const isOuter = columnIndex === 0 || columnIndex === rowSize - 1;
      // The striker stands ahead of the wingers; in every other row the wide players stand ahead.
      const isAdvanced = rowSize >= 3 && isOuter !== isFrontRow;
      return {
        x: 0.5 + (columnIndex - (rowSize - 1) / 2) * width,
        y: 1 - (rowIndex + 0.5 + (isAdvanced ? ROW_CURVE : 0)) / rowSizes.length,
        width,
      };
    });
  });
}

export function getRowSizes(formation: Formation): number[] {
  return FORMATION_ROWS[formation].map((row) => row.length);
}

export function getSlotRoles(formation: Formation): SlotRole[] {
  return FORMATION_ROWS[formation].flat();
}
