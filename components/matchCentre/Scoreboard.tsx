import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LiveDot } from '@/components/live/LiveDot';
import { Flag } from '@/components/team/Flag';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { matchStrings } from '@/constants/strings/match';
import { PILL_RADIUS } from '@/constants/tokens';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { MatchSummary, SideSummary } from '@/hooks/useMatchSummary';
import { useNow } from '@/hooks/useNow';
import type { Match, MatchEvent } from '@/lib/api/types';
import { formatMatchStatus, formatScore } from '@/lib/match/format';
import { listScorerLines } from '@/lib/match/goals';
import { hasStarted, isInProgress } from '@/lib/match/status';
import { selectOpponentColors } from '@/lib/theme/createTheme';

import { TeamGradient } from './TeamGradient';

/** "Herzegovina" and a date must fit side by side on a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.1;

interface ScoreboardProps {
  summary: MatchSummary;
  events: readonly MatchEvent[];
}

export function Scoreboard({
  summary: { match, home, away, spokenLabel },
  events,
}: ScoreboardProps) {
  const { scheme } = useTheme();
  const stripeColors = home.team && away.team && selectOpponentColors(scheme, home.team, away.team);
  return (
    <View testID="scoreboard">
      <TeamGradient homeTeam={home.team} awayTeam={away.team} style={styles.content}>
        <View style={styles.row}>
          <ScoreboardSide side={home} />
          <View accessible aria-label={spokenLabel} style={styles.center}>
            <ScoreAndClock match={match} />
          </View>
          <ScoreboardSide side={away} />
        </View>
        <Scorers match={match} events={events} />
      </TeamGradient>
      {stripeColors && (
        <View style={styles.row}>
          <View style={[styles.stripe, { backgroundColor: stripeColors.home }]} />
          <View style={[styles.stripe, { backgroundColor: stripeColors.away }]} />
        </View>
      )}
    </View>
  );
}

function ScoreboardSide({ side: { team, name } }: { side: SideSummary }) {
  const navigation = useNavigation();
  const content = (
    <>
      <Flag team={team} size={60} />
      <Text
        variant="bodyStrong"
        color={team ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        isCentered
      >
        {name}
      </Text>
    </>
  );
  if (!team) return <View style={styles.side}>{content}</View>;
  return (
    <Touchable
      role="link"
      aria-label={matchStrings.openSquad(name)}
      onPress={() => navigation.navigate('TeamSquad', { teamId: team.id })}
      style={styles.side}
    >
      {content}
    </Touchable>
  );
}

function ScoreAndClock({ match }: { match: Match }) {
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const nowMs = useNow();
  const isLive = isInProgress(match);
  const { kickoffUtc } = match;
  const day = formatter.getRelativeDayName(kickoffUtc, nowMs) ?? formatter.formatDay(kickoffUtc);

  return (
    <>
      {hasStarted(match) ? (
        <Text variant="heroScore" maxFontSizeMultiplier={1} style={styles.score}>
          {formatScore(match.homeGoals, match.awayGoals)}
        </Text>
      ) : (
        <Text
          variant="title"
          maxFontSizeMultiplier={1}
          style={[styles.time, match.status === 'POSTPONED' && styles.postponedTime]}
        >
          {formatter.formatTime(kickoffUtc)}
        </Text>
      )}
      <View style={[styles.clock, { backgroundColor: colors.surfaceRaised }]}>
        {isLive && <LiveDot />}
        <Text
          variant="captionStrong"
          color={isLive ? 'statusLive' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {match.status === 'SCHEDULED' ? day : formatMatchStatus(match)}
        </Text>
      </View>
    </>
  );
}

function Scorers({ match, events }: { match: Match; events: readonly MatchEvent[] }) {
  const homeLines = listScorerLines(events, match.homeTeamId);
  const awayLines = listScorerLines(events, match.awayTeamId);
  if (homeLines.length + awayLines.length === 0) return null;
  return (
    <View style={styles.scorers}>
      <Text variant="caption" color="textSecondary" style={[styles.scorerLines, styles.homeLines]}>
        {homeLines.join('\n')}
      </Text>
      <Icon name="football" size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.scorerLines}>
        {awayLines.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 8, paddingTop: 2, paddingBottom: 16 },
  row: { flexDirection: 'row' },
  side: { flex: 1, alignItems: 'center', gap: 8 },
  center: { minWidth: 112, alignItems: 'center' },
  score: { marginTop: -7 },
  time: { marginTop: 9, marginBottom: 15 },
  postponedTime: { textDecorationLine: 'line-through' },
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
  scorers: { flexDirection: 'row', gap: 10, paddingHorizontal: 8 },
  scorerLines: { flex: 1 },
  homeLines: { textAlign: 'right' },
  stripe: { flex: 1, height: 3 },
});
