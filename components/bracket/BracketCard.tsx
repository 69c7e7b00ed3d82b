import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LiveDot } from '@/components/live/LiveDot';
import { Touchable } from '@/components/ui/Touchable';
import { ChartText } from '@/components/wallChart/ChartText';
import { useChartLayout } from '@/components/wallChart/useChartLayout';
import { journeyStrings } from '@/constants/strings/journey';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useMatchSummary } from '@/hooks/useMatchSummary';
import type { Match } from '@/lib/api/types';
import { formatMatchStatus } from '@/lib/match/format';
import { hasStarted, isInProgress } from '@/lib/match/status';
import { mixColors } from '@/lib/theme/contrast';
import { findProjectedTeamId } from '@/lib/wallChart/bracket';
import { formatMatchName } from '@/lib/wallChart/formatMatchName';

import { useBracket } from './BracketContext';
import { BracketSide } from './BracketSide';

const HEIGHTS = { regular: 106, compact: 112, narrow: 140 };
const BORDER_RATIOS = { REACHED: 1, POSSIBLE: 0.45 };

/** A fixed height keeps the connectors symmetric and lets a round open at any match. */
export function useBracketCardHeight(): number {
  const { scale, density } = useChartLayout();
  return Math.round(HEIGHTS[density] * scale);
}

/** Opens the Match centre. */
export function BracketCard({ match: snapshotMatch, isWide }: { match: Match; isWide?: boolean }) {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { colors } = useTheme();
  const { matches, findTeam } = useTournament();
  const { path, pairings } = useBracket();
  const height = useBracketCardHeight();
  const { match, home, away, spokenLabel } = useMatchSummary(snapshotMatch);
  const projectedHome = findTeam(findProjectedTeamId(pairings, match, 'home'));
  const projectedAway = findTeam(findProjectedTeamId(pairings, match, 'away'));
  const pathState = path.get(match.id);
  const name = formatMatchName(matches, match);
  const day = formatter.formatDay(match.kickoffUtc);
  const isLive = isInProgress(match);
  const kickoff =
    match.status === 'POSTPONED'
      ? formatMatchStatus(match)
      : `${day} · ${formatter.formatTime(match.kickoffUtc)}`;
  const fixtureHeading = isWide ? match.venue : name;
  const projections = [projectedHome, projectedAway].flatMap((team) =>
    team ? journeyStrings.projectedOpponent(team.name) : [],
  );
  const sideProps = { hasScore: hasStarted(match), isLive, isWide };

  return (
    <Touchable
      aria-label={[`${name}: ${spokenLabel}`, day, ...projections].join(', ')}
      aria-selected={pathState === 'REACHED'}
      onPress={() => navigation.navigate('MatchCentre', { matchId: match.id })}
      pressedScale={0.98}
      style={[
        styles.card,
        isWide && styles.wideCard,
        {
          minHeight: height,
          backgroundColor: pathState === 'REACHED' ? colors.teamTint : colors.surface,
          borderColor: pathState
            ? mixColors(colors.surface, colors.teamLine, BORDER_RATIOS[pathState])
            : colors.surface,
        },
      ]}
    >
      <View style={styles.heading}>
        {isLive && <LiveDot />}
        <ChartText variant="micro" color={isLive ? 'statusLive' : 'textSecondary'}>
          {hasStarted(match) ? formatMatchStatus(match) : fixtureHeading}
        </ChartText>
      </View>
      <BracketSide {...sideProps} side={home} projectedTeam={projectedHome} />
      <BracketSide {...sideProps} side={away} projectedTeam={projectedAway} />
      <ChartText variant="micro" color="textSecondary">
        {hasStarted(match) ? day : kickoff}
      </ChartText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingVertical: 6, borderWidth: 2, borderRadius: 14 },
  wideCard: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
