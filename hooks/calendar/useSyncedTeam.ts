import { useTournament } from '@/contexts/TournamentContext';
import { useSettings } from '@/hooks/useSettings';
import type { Team } from '@/lib/api/types';

/** The nation whose fixtures are in the calendar, which need not be the followed one. */
export function useSyncedTeam(): Team | undefined {
  return useTournament().findTeam(useSettings().settings.calendarTeamId);
}
