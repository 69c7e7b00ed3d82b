import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STARTER_COUNT } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { usePrediction } from '@/hooks/lineup/usePrediction';
import { useTeamSchedule } from '@/hooks/lineup/useTeamSchedule';
import { useMatchDetail } from '@/hooks/useMatchDetail';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { Match } from '@/lib/api/types';
import { hasStarted } from '@/lib/match/status';
import { type Lineup, storedLineups } from '@/lib/lineup/storedLineups';

const strings = lineupStrings.prediction;

interface LineupPredictionsProps {
  lineup: Lineup;
  isInsideCard?: boolean;
}

/** One row for each match in which `lineup` is the fan's prediction, with its score once known. */
export function LineupPredictions(props: LineupPredictionsProps) {
  const { lineup } = props;
  const [{ predictions }] = useStoredValue(storedLineups);
  const { teamMatches } = useTeamSchedule(lineup.teamId);
  const matchIndexes = predictions
    .filter((prediction) => prediction.lineup.id === lineup.id)
    .map(({ matchIndex }) => matchIndex);
  return teamMatches
    .filter((_, matchIndex) => matchIndexes.includes(matchIndex))
    .map((match) => <PredictionRow key={match.id} {...props} match={match} />);
}

function PredictionRow({ lineup, match, isInsideCard }: LineupPredictionsProps & { match: Match }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { teamId } = lineup;
  const opponent = useTeamSchedule(teamId).findOpponent(match);
  const prediction = usePrediction(match, useMatchDetail(match.id).data, teamId);
  if (prediction?.lineup.id !== lineup.id) return null;
  const { score } = prediction;
  if (!score && hasStarted(match)) return null;

  const result = score ? strings.score(score.correctPlayerIds.length, STARTER_COUNT) : strings.own;
  return (
    <Touchable
      onPress={() =>
        score
          ? navigation.navigate('CardPreview', { kind: 'PREDICTION', matchId: match.id, teamId })
          : navigation.navigate('MatchCentre', { matchId: match.id })
      }
      style={[
        styles.row,
        { backgroundColor: isInsideCard ? colors.surfaceRaised : colors.surface },
      ]}
    >
      <Icon name={score ? 'ribbon' : 'time-outline'} size={18} color="teamAccent" />
      <Text variant="bodyStrong" style={styles.text}>
        {opponent ? strings.versus(result, opponent.name) : result}
      </Text>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 14,
  },
  text: { flex: 1 },
});
