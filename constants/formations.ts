export const POSITIONS = ['GK', 'DF', 'MF', 'FW'] as const;
export const FORMATIONS = ['4-3-3', '4-4-2', '4-2-3-1', '3-5-2', '3-4-3', '5-3-2'] as const;
export const STARTER_COUNT = 11;

export type Position = (typeof POSITIONS)[number];
export type Formation = (typeof FORMATIONS)[number];
/** The positions that suit a slot. The first one labels it. */
export type SlotRole = readonly [Position, ...Position[]];

const GK: SlotRole = ['GK'];
const DF: SlotRole = ['DF'];
const MF: SlotRole = ['MF'];
const FW: SlotRole = ['FW'];
const WING_BACK: SlotRole = ['MF', 'DF'];
const ATTACKING_MF: SlotRole = ['MF', 'FW'];
const WINGER: SlotRole = ['FW', 'MF'];

/** Rows from the goalkeeper forward, each from left to right. Slot indexes follow this order. */
export const FORMATION_ROWS: Record<Formation, SlotRole[][]> = {
  '4-3-3': [[GK], [DF, DF, DF, DF], [MF, MF, MF], [WINGER, FW, WINGER]],
  '4-4-2': [[GK], [DF, DF, DF, DF], [ATTACKING_MF, MF, MF, ATTACKING_MF], [FW, FW]],
  '4-2-3-1': [[GK], [DF, DF, DF, DF], [MF, MF], [ATTACKING_MF, ATTACKING_MF, ATTACKING_MF], [FW]],
  '3-5-2': [[GK], [DF, DF, DF], [WING_BACK, MF, MF, MF, WING_BACK], [FW, FW]],
  '3-4-3': [[GK], [DF, DF, DF], [WING_BACK, MF, MF, WING_BACK], [WINGER, FW, WINGER]],
  '5-3-2': [[GK], [DF, DF, DF, DF, DF], [MF, MF, MF], [FW, FW]],
};
