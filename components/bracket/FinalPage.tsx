import { ScrollView, StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TeamPattern } from '@/components/ui/TeamPattern';
import { Text } from '@/components/ui/Text';
import { matchStrings } from '@/constants/strings/match';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Team } from '@/lib/api/types';
import { findDecidedFinal } from '@/lib/match/teamMatches';

import { BracketCard } from './BracketCard';

export function FinalPage() {
  const { matches, findTeam } = useTournament();
  const champion = findTeam(findDecidedFinal(matches)?.winnerTeamId);
  return (
    <ScrollView refreshControl={<PullToRefresh />} contentContainerStyle={styles.content}>
      {champion && (
        <ThemeProvider team={champion}>
          <ChampionCard team={champion} />
        </ThemeProvider>
      )}
      <PlacementMatch stage="FINAL" />
      <PlacementMatch stage="THIRD" />
    </ScrollView>
  );
}

export function PlacementMatch({ stage }: { stage: 'FINAL' | 'THIRD' }) {
  const match = useTournament().matches.find((item) => item.stage === stage);
  if (!match) return null;
  return (
    <View style={styles.placement}>
      <SectionHeader title={matchStrings.stages[stage]} style={styles.header} />
      <BracketCard match={match} isWide />
    </View>
  );
}

function ChampionCard({ team }: { team: Team }) {
  const { colors } = useTheme();
  return (
    <Card
      accessible
      aria-label={`${wallChartStrings.bracket.champions}: ${team.name}`}
      style={[styles.champion, { backgroundColor: colors.teamPrimary }]}
    >
      <TeamPattern />
      <View style={styles.championRow}>
        <Flag team={team} size={56} hasRing />
        <View style={styles.championTexts}>
          <Text variant="label" color="textOnTeam">
            {wallChartStrings.bracket.champions}
          </Text>
          <Text variant="title" color="textOnTeam" maxFontSizeMultiplier={1}>
            {team.name}
          </Text>
        </View>
        <Icon name="star" size={28} color="textOnTeam" />
      </View>
      <View style={[styles.stripe, { backgroundColor: colors.teamSecondary }]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_MARGIN },
  placement: { paddingHorizontal: SCREEN_MARGIN },
  header: { marginTop: 0 },
  champion: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
  championRow: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  championTexts: { flex: 1 },
  stripe: { height: 6 },
});
