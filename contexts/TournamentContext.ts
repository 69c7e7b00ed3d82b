import type { IndexedTournament } from '@/lib/team/indexTournament';

import { createRequiredContext } from './createRequiredContext';

/** The snapshot. Screens mount only once there is one; it does not change with the clock. */
export const [TournamentContext, useTournament] =
  createRequiredContext<IndexedTournament>('TournamentContext');
