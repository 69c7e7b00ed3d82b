import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { squadStrings } from '@/constants/strings/squad';
import type { Player } from '@/lib/api/types';

import { PlayerAvatar } from './PlayerAvatar';

interface PlayerRowProps {
  player: Player;
  subtitle: string;
  onPress: () => void;
  /** Shown before the chevron, and read out as `label`. */
  badge?: { content: ReactNode; label: string };
  hasChevron?: boolean;
}

export function PlayerRow({ player, subtitle, onPress, badge, hasChevron = true }: PlayerRowProps) {
  const spokenNumber = player.number !== null && squadStrings.shirtNumber(player.number);
  return (
    <Touchable
      aria-label={[player.name, spokenNumber, subtitle, badge?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      pressedScale={1}
      style={styles.row}
    >
      <PlayerAvatar player={player} size={42} />
      <Text variant="figure" color="textSecondary" isCentered style={styles.number}>
        {player.number ?? squadStrings.missingValue}
      </Text>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{player.name}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {badge?.content}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  number: { minWidth: 28, fontSize: 20, lineHeight: 24 },
  texts: { flex: 1, gap: 1 },
});
