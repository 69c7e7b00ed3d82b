import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OutcomeBadge } from '@/components/match/OutcomeBadge';
import { Flag } from '@/components/team/Flag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { journeyStrings } from '@/constants/strings/journey';
import { matchStrings } from '@/constants/strings/match';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useLatestMatch } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import type { Match } from '@/lib/api/types';
import type { JourneyStep } from '@/lib/journey/types';
import { orientScore } from '@/lib/match/orientScore';
import {
  describeMatchStatus,
  formatMatchStatus,
  formatScore,
  formatStageName,
} from '@/lib/match/format';
import { getTeamPerspective } from '@/lib/match/outcome';
import { hasStarted, isInProgress } from '@/lib/match/status';

/** Fits the longest word of any team name. With less room, the score moves below the name. */
const MIN_NAME_WIDTH = 88;

interface StepRowProps {
  step: JourneyStep;
  match: Match;
  teamId: number;
}

/** One match from the team's point of view: its own goals come first. */
export function StepRow({ step, match: snapshotMatch, teamId }: StepRowProps) {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const nowMs = useNow();
  const { findTeam } = useTournament();
  const latestMatch = useLatestMatch(snapshotMatch);
  const { side, outcome } = getTeamPerspective(latestMatch, teamId);
  const match = orientScore(latestMatch, side);
  const opponent = findTeam(step.opponentTeamId);
  const projectedOpponent = findTeam(step.projectedOpponentTeamId);
  const name = opponent?.name ?? step.opponentPlaceholder ?? matchStrings.undecidedTeam;
  const projection = projectedOpponent && journeyStrings.projectedOpponent(projectedOpponent.name);
  const day =
    formatter.getRelativeDayName(match.kickoffUtc, nowMs) ?? formatter.formatDay(match.kickoffUtc);
  const time = formatter.formatTime(match.kickoffUtc);
  const isScheduled = match.status === 'SCHEDULED';

  const spokenParts = [
    `${formatStageName(match)} ${journeyStrings.spokenVersus(name)}`,
    projection,
    outcome && matchStrings.outcomes[outcome].spoken,
    hasStarted(match) && journeyStrings.spokenScore(match.homeGoals ?? 0, match.awayGoals ?? 0),
    isScheduled ? `${day} ${time}, ${match.city}` : describeMatchStatus(match),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MatchCentre', { matchId: match.id })}
      pressedScale={1}
      style={styles.row}
    >
      <Flag team={opponent} size={28} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" color={opponent ? 'textPrimary' : 'textSecondary'}>
            {name}
          </Text>
          {projectedOpponent && (
            <View style={styles.projection}>
              <Flag team={projectedOpponent} size={16} />
              <Text variant="captionStrong" style={styles.projectionText}>
                {projection}
              </Text>
            </View>
          )}
          {isScheduled ? (
            <Text variant="caption" color="textSecondary">
              {day} · {match.city}
            </Text>
          ) : (
            <StatusLine match={match} />
          )}
        </View>
        {hasStarted(match) && (
          <View style={styles.result}>
            <Text variant="score" color={isInProgress(match) ? 'statusLive' : 'textPrimary'}>
              {formatScore(match.homeGoals, match.awayGoals)}
            </Text>
            {outcome && <OutcomeBadge outcome={outcome} />}
          </View>
        )}
        {isScheduled && step.state === 'NEXT' && <Text variant="figure">{time}</Text>}
      </View>
    </Touchable>
  );
}

/** A result in regular time needs no remark. */
function StatusLine({ match }: { match: Match }) {
  const status = formatMatchStatus(match);
  if (status === matchStrings.statuses.FT.short) return null;
  return (
    <Text variant="captionStrong" color={isInProgress(match) ? 'statusLive' : 'textSecondary'}>
      {status}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  projection: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingVertical: 1 },
  projectionText: { flexShrink: 1 },
});
