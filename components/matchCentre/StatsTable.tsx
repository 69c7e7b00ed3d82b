import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { matchCentreStrings } from '@/constants/strings/matchCentre';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { MatchDetail } from '@/lib/api/types';
import { selectOpponentColors } from '@/lib/theme/createTheme';

const STAT_NAMES = ['possession', 'shots', 'shotsOnTarget', 'corners', 'fouls'] as const;

export function StatsTable({ detail: { match, stats } }: { detail: MatchDetail }) {
  const { scheme } = useTheme();
  const tournament = useTournament();
  const homeTeam = tournament.findTeam(match.homeTeamId);
  const awayTeam = tournament.findTeam(match.awayTeamId);
  const homeStats = stats.find(({ teamId }) => teamId === match.homeTeamId);
  const awayStats = stats.find(({ teamId }) => teamId === match.awayTeamId);

  if (!homeTeam || !awayTeam || !homeStats || !awayStats) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={matchCentreStrings.noStatsTitle}
        message={matchCentreStrings.noStatsMessage}
      />
    );
  }

  const barColors = selectOpponentColors(scheme, homeTeam, awayTeam);
  return (
    <Card style={styles.card}>
      {STAT_NAMES.map((statName) => {
        const label = matchCentreStrings.stats[statName];
        const unit = statName === 'possession' ? '%' : '';
        const homeText = `${homeStats[statName]}${unit}`;
        const awayText = `${awayStats[statName]}${unit}`;
        const total = homeStats[statName] + awayStats[statName] || 1;
        return (
          <View
            key={statName}
            accessible
            aria-label={`${label}: ${homeTeam.name} ${homeText}, ${awayTeam.name} ${awayText}`}
            style={styles.stat}
          >
            <View style={styles.row}>
              <Text variant="score" style={styles.value}>
                {homeText}
              </Text>
              <Text color="textSecondary" isCentered style={styles.label}>
                {label}
              </Text>
              <Text variant="score" style={[styles.value, styles.awayValue]}>
                {awayText}
              </Text>
            </View>
            <View style={styles.row}>
              <StatBar ratio={homeStats[statName] / total} color={barColors.home} isHome />
              <StatBar ratio={awayStats[statName] / total} color={barColors.away} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

function StatBar({ ratio, color, isHome }: { ratio: number; color: string; isHome?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.track, isHome && styles.homeTrack, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
  stat: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { minWidth: 52 },
  awayValue: { textAlign: 'right' },
  label: { flex: 1 },
  track: { flex: 1, borderRadius: 4 },
  homeTrack: { alignItems: 'flex-end' },
  bar: { height: 7, borderRadius: 4 },
});
