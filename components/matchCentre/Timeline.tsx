import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { matchCentreStrings } from '@/constants/strings/matchCentre';
import type { MatchDetail } from '@/lib/api/types';
import { buildTimeline, listShootoutKicks } from '@/lib/match/timeline';

import { EventRow } from './EventRow';

export function Timeline({ detail: { match, events } }: { detail: MatchDetail }) {
  const kicks = listShootoutKicks(match, events).reverse();
  return (
    <Card style={styles.card}>
      {kicks.length > 0 && <Marker label={matchCentreStrings.shootout} />}
      {kicks.map(({ event, score }) => (
        <EventRow key={event.id} match={match} event={event} shootoutScore={score} />
      ))}
      {buildTimeline(match, events).map((item) =>
        item.kind === 'event' ? (
          <EventRow key={item.key} match={match} event={item.event} />
        ) : (
          <Marker key={item.key} label={item.label} />
        ),
      )}
    </Card>
  );
}

function Marker({ label }: { label: string }) {
  const line = (
    <View style={styles.line}>
      <Divider />
    </View>
  );
  return (
    <View style={styles.marker}>
      {line}
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3, padding: 6 },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8 },
  line: { flex: 1 },
});
