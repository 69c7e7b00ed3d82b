export const GROUP_COUNT = 12;
export const QUALIFYING_THIRD_COUNT = 8;
export const TITLE_STAGES = ['GROUP', 'R32', 'R16', 'QF', 'SF', 'FINAL'] as const;
