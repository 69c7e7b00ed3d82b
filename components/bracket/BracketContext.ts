import { createRequiredContext } from '@/contexts/createRequiredContext';
import type { PathState, ProjectedPairing } from '@/lib/wallChart/bracket';

interface BracketState {
  /** The followed team's path, by match id. */
  path: ReadonlyMap<number, PathState>;
  /** Empty while "As it stands" is off. */
  pairings: readonly ProjectedPairing[];
}

export const [BracketContext, useBracket] = createRequiredContext<BracketState>('BracketContext');
