import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardIcon } from '@/components/match/CardIcon';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { squadStrings } from '@/constants/strings/squad';
import type { Player } from '@/lib/api/types';

/** Below this width per unit of font scale, a label no longer fits a third of the screen. */
const MIN_THREE_COLUMN_WIDTH = 360;

export function PlayerTotals({ player }: { player: Player }) {
  const rating = player.rating?.toFixed(1) ?? squadStrings.missingValue;
  return (
    <View>
      <SectionHeader title={squadStrings.totalsHeading} />
      <View style={styles.grid}>
        <Tile label={squadStrings.appearances} value={player.appearances} />
        <Tile label={squadStrings.goals} value={player.goals} />
        <Tile label={squadStrings.assists} value={player.assists} />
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
  );
}

function Tile({ label, value, icon }: { label: string; value: number | string; icon?: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '45%' : '30%';
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={[styles.tile, { flexBasis }]}>
      <View style={styles.value}>
        {icon}
        <Text variant="title">{value}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, paddingLeft: 12, paddingRight: 4, paddingVertical: 12 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
