import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { OutcomeBadge } from '@/components/match/OutcomeBadge';
import { Flag } from '@/components/team/Flag';
import { CardRow } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { squadStrings } from '@/constants/strings/squad';
import { useTeamSchedule } from '@/hooks/lineup/useTeamSchedule';
import { useMatchSummary } from '@/hooks/useMatchSummary';
import type { Match, Player } from '@/lib/api/types';
import { formatMatchClock, formatScore, formatStageName } from '@/lib/match/format';
import { formatGoalMinute } from '@/lib/match/goals';
import { getTeamPerspective } from '@/lib/match/outcome';

/** The matches in which the player scored, most recent first. */
export function PlayerGoals({ player }: { player: Player }) {
  const scoringMatches = useTeamSchedule(player.teamId)
    .teamMatches.filter((match) => player.goalEvents.some((goal) => goal.matchId === match.id))
    .reverse();
  if (scoringMatches.length === 0) return null;

  return (
    <View>
      <SectionHeader title={squadStrings.goals} />
      {scoringMatches.map((match, index) => (
        <CardRow key={match.id} isFirst={index === 0} isLast={index === scoringMatches.length - 1}>
          <ScoringMatchRow player={player} snapshotMatch={match} />
        </CardRow>
      ))}
    </View>
  );
}

function ScoringMatchRow({ player, snapshotMatch }: { player: Player; snapshotMatch: Match }) {
  const navigation = useNavigation();
  const summary = useMatchSummary(snapshotMatch);
  const { match } = summary;
  const { side, opponentSide, outcome } = getTeamPerspective(match, player.teamId);
  const opponent = summary[opponentSide];
  const minutes = player.goalEvents
    .filter((goal) => goal.matchId === match.id)
    .map(formatGoalMinute);

  return (
    <ListRow
      leading={<Flag team={opponent.team} size={30} />}
      title={opponent.name}
      subtitle={`${formatStageName(match)} · ${minutes.join(', ')}`}
      onPress={() => navigation.navigate('MatchCentre', { matchId: match.id })}
      trailing={
        <View style={styles.result}>
          <Text variant="score">{formatScore(summary[side].goals, opponent.goals)}</Text>
          {outcome ? (
            <OutcomeBadge outcome={outcome} />
          ) : (
            <Text variant="captionStrong" color="statusLive">
              {formatMatchClock(match)}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
