export const GROUP_COUNT = 12;
export const QUALIFYING_THIRD_COUNT = 8;
export const KNOCKOUT_STAGES = ['R32', 'R16', 'QF', 'SF', 'FINAL'] as const;
export const TITLE_STAGES = ['GROUP', ...KNOCKOUT_STAGES] as const;
