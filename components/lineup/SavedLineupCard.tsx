import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STARTER_COUNT } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useNow } from '@/hooks/useNow';
import { getLineupTitle, type Lineup, listPlayerIds } from '@/lib/lineup/storedLineups';

import { FormationThumbnail } from './FormationThumbnail';
import { LineupPredictions } from './LineupPredictions';

interface SavedLineupCardProps {
  lineup: Lineup;
  isDraft: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

export function SavedLineupCard({ lineup, isDraft, onOpen, onDelete }: SavedLineupCardProps) {
  const dateFormatter = useDateFormatter();
  const nowMs = useNow();
  const title = getLineupTitle(lineup);
  const playerCount = listPlayerIds(lineup).length;
  const details = [
    lineup.formation,
    playerCount < STARTER_COUNT && lineupStrings.filledCount(playerCount, STARTER_COUNT),
    dateFormatter.formatDayAndTime(lineup.updatedAt, nowMs),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={onOpen} pressedScale={1} style={[styles.row, styles.main]}>
          <FormationThumbnail lineup={lineup} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {details.filter(Boolean).join(' · ')}
            </Text>
            {isDraft && (
              <Text variant="captionStrong" color="statusWarning">
                {lineupStrings.draft}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={lineupStrings.deleteLineup(title)}
          onPress={onDelete}
        />
      </View>
      <LineupPredictions lineup={lineup} isInsideCard />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: 12 },
  texts: { flex: 1, gap: 2 },
});
