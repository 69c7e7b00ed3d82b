import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { STARTER_COUNT } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import { useTheme } from '@/contexts/ThemeContext';
import type { Player, Team } from '@/lib/api/types';
import type { PredictionScore } from '@/lib/lineup/prediction';
import { listShortNames } from '@/lib/squad/players';

const strings = lineupStrings.prediction;

const NAME_GROUPS = [
  {
    key: 'correctPlayerIds',
    label: strings.correct,
    icon: 'checkmark-circle',
    color: 'statusLive',
  },
  { key: 'missedPlayerIds', label: strings.missed, icon: 'add-circle', color: 'statusWarning' },
  { key: 'wrongPlayerIds', label: strings.wrong, icon: 'close-circle', color: 'statusError' },
] as const;

interface PredictionResultProps {
  matchId: number;
  team: Team;
  squad: readonly Player[];
  score: PredictionScore;
}

export function PredictionResult({ matchId, team, squad, score }: PredictionResultProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const correctCount = score.correctPlayerIds.length;

  return (
    <Card style={styles.card}>
      <View accessible style={styles.heading}>
        <View style={styles.fill}>
          <Text variant="label" color="textSecondary">
            {strings.heading}
          </Text>
          <Text variant="display">{strings.score(correctCount, STARTER_COUNT)}</Text>
        </View>
        <Flag team={team} size={44} />
      </View>
      <View style={styles.meter}>
        {Array.from({ length: STARTER_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.meterSegment,
              { backgroundColor: index < correctCount ? colors.teamLine : colors.divider },
            ]}
          />
        ))}
      </View>
      {NAME_GROUPS.filter(({ key }) => score[key].length > 0).map(({ key, label, icon, color }) => (
        <View key={key} accessible style={styles.group}>
          <Icon name={icon} size={18} color={color} />
          <View style={styles.fill}>
            <Text variant="captionStrong" color="textSecondary">
              {label}
            </Text>
            <Text>{listShortNames(squad, score[key]).join(', ')}</Text>
          </View>
        </View>
      ))}
      <Button
        label={strings.share}
        icon="share-outline"
        variant="raised"
        onPress={() =>
          navigation.navigate('CardPreview', { kind: 'PREDICTION', matchId, teamId: team.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginTop: 12, padding: 16 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  meter: { flexDirection: 'row', gap: 4, marginTop: -6, marginBottom: 4 },
  meterSegment: { flex: 1, height: 6, borderRadius: 3 },
  group: { flexDirection: 'row', gap: 8 },
});
