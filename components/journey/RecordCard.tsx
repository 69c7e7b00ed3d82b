import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { journeyStrings } from '@/constants/strings/journey';
import { useTournament } from '@/contexts/TournamentContext';
import { calculateRecord } from '@/lib/journey/calculateRecord';
import { listRecordFigures } from '@/lib/journey/format';

export function RecordCard({ teamId }: { teamId: number }) {
  const figures = listRecordFigures(calculateRecord(useTournament().matches, teamId));
  if (figures.length === 0) return null;

  return (
    <>
      <SectionHeader title={journeyStrings.record.title} style={styles.header} />
      <Card
        accessible
        aria-label={figures.map(({ label, value }) => `${label} ${value}`).join(', ')}
        style={styles.card}
      >
        {figures.map(({ label, value }) => (
          <View key={label} style={styles.figure}>
            <Text variant="score">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0 },
  card: { flexDirection: 'row', padding: 12 },
  figure: { flexGrow: 1, alignItems: 'center' },
});
