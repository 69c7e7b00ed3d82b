import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { lineupStrings } from '@/constants/strings/lineup';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { MatchDetail } from '@/lib/api/types';
import { findSheet } from '@/lib/lineup/teamSheet';
import { isFinished } from '@/lib/match/status';

import { MatchPrediction } from './MatchPrediction';
import { SheetBench, SheetPitch } from './TeamSheet';

/** The Match centre's Lineups tab. Its parent provides the screen margin and the scrolling. */
export function MatchLineups({ detail }: { detail: MatchDetail }) {
  const { findTeam } = useTournament();
  const { match, events } = detail;
  const teams = [match.homeTeamId, match.awayTeamId].flatMap((teamId) => findTeam(teamId) ?? []);
  const sheets = teams.flatMap((team) => {
    const sheet = findSheet(detail, team.id);
    return sheet ? [{ team, sheet }] : [];
  });

  return (
    <View>
      {teams.map((team) => (
        <ThemeProvider key={team.id} team={team}>
          <MatchPrediction detail={detail} team={team} />
        </ThemeProvider>
      ))}
      {sheets.length === 0 && (
        <EmptyState
          icon="shirt-outline"
          title={isFinished(match) ? lineupStrings.lineupsMissing : lineupStrings.lineupsPending}
        />
      )}
      {sheets.map(({ team, sheet }) => (
        <ThemeProvider key={team.id} team={team}>
          <SheetPitch team={team} sheet={sheet} events={events} />
        </ThemeProvider>
      ))}
      {sheets.map(({ team, sheet }) => (
        <ThemeProvider key={team.id} team={team}>
          <SheetBench team={team} sheet={sheet} events={events} />
        </ThemeProvider>
      ))}
    </View>
  );
}
