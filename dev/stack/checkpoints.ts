export const CHECKPOINTS = [
  'before-opening',
  'last-group-matchday',
  'two-live-matches',
  'penalty-shootout',
  'knockout-added-time',
  'team-eliminated',
  'after-final',
] as const;

export type Checkpoint = (typeof CHECKPOINTS)[number];

export const DEFAULT_CHECKPOINT: Checkpoint = 'last-group-matchday';
