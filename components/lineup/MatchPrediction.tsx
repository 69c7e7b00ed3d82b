import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { lineupStrings } from '@/constants/strings/lineup';
import { usePrediction } from '@/hooks/lineup/usePrediction';
import { useTeamSchedule } from '@/hooks/lineup/useTeamSchedule';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useSquad } from '@/hooks/useSquad';
import type { MatchDetail, Team } from '@/lib/api/types';
import { findSheet } from '@/lib/lineup/teamSheet';

import { PredictionResult } from './PredictionResult';

const strings = lineupStrings.prediction;

/** The fan's score for `team`, or before its sheet is out, the way to the lineup builder. */
export function MatchPrediction({ detail, team }: { detail: MatchDetail; team: Team }) {
  const navigation = useNavigation();
  const { match } = detail;
  const prediction = usePrediction(match, detail, team.id);
  const squad = useSquad(team.id).data;
  const isFollowed = useFollowedTeam().id === team.id;
  const isNextMatch = useTeamSchedule(team.id).nextMatch?.id === match.id;

  if (prediction?.score && squad) {
    return (
      <PredictionResult matchId={match.id} team={team} squad={squad} score={prediction.score} />
    );
  }
  if (!isNextMatch || findSheet(detail, team.id) || !(isFollowed || prediction)) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={prediction ? 'checkmark' : 'shirt'}
        title={prediction ? strings.pendingTitle : strings.invitationTitle(team.name)}
        subtitle={prediction ? strings.pendingMessage : strings.invitationMessage}
        onPress={() =>
          navigation.navigate('LineupBuilder', { teamId: team.id, lineupId: prediction?.lineup.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12 },
});
