import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardIcon } from '@/components/match/CardIcon';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { squadStrings } from '@/constants/strings/squad';
import type { Player } from '@/lib/api/types';

export function PlayerTotals({ player }: { player: Player }) {
  const rating = player.rating?.toFixed(1) ?? squadStrings.missingValue;
  return (
    <View>
      <SectionHeader title={squadStrings.totalsHeading} />
      <View style={styles.grid}>
        <View style={styles.row}>
          <Tile label={squadStrings.appearances} value={player.appearances} />
          <Tile label={squadStrings.goals} value={player.goals} />
          <Tile label={squadStrings.assists} value={player.assists} />
        </View>
        <View style={styles.row}>
          <Tile label={squadStrings.rating} value={rating} />
          <Tile
            label={squadStrings.yellowCards}
            value={player.yellow}
            icon={<CardIcon color="yellow" height={20} />}
          />
          <Tile
            label={squadStrings.redCards}
            value={player.red}
            icon={<CardIcon color="red" height={20} />}
          />
        </View>
      </View>
    </View>
  );
}

function Tile({ label, value, icon }: { label: string; value: number | string; icon?: ReactNode }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <View style={styles.value}>
        {icon}
        <Text variant="title">{value}</Text>
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, paddingLeft: 12, paddingRight: 2, paddingVertical: 12 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
