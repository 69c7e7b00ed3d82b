import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { squadStrings } from '@/constants/strings/squad';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Team } from '@/lib/api/types';

interface TeamScopeProps {
  teamId: number;
  children: (team: Team) => ReactNode;
}

/** Looks up a route's team, and draws the screen in that team's colours. */
export function TeamScope({ teamId, children }: TeamScopeProps) {
  const team = useTournament().findTeam(teamId);
  if (team) return <ThemeProvider team={team}>{children(team)}</ThemeProvider>;
  return (
    <Screen>
      <StackHeader />
      <EmptyState icon="flag-outline" title={squadStrings.teamMissingTitle} />
    </Screen>
  );
}
