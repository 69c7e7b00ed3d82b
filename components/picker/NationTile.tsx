import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { pickerStrings } from '@/constants/strings/picker';
import { CARD_RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { Team } from '@/lib/api/types';

interface NationTileProps {
  team: Team;
  width: number;
  isFollowed: boolean;
  onSelect: (teamId: number) => void;
}

export const NationTile = memo(function NationTile(props: NationTileProps) {
  const { team, width, isFollowed, onSelect } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={isFollowed ? `${team.name}, ${pickerStrings.following}` : team.name}
      onPress={() => onSelect(team.id)}
      style={[
        styles.tile,
        { width, backgroundColor: isFollowed ? colors.teamTint : colors.surface },
      ]}
    >
      <Flag team={team} size={46} />
      <View style={styles.name}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3} isCentered>
          {team.name}
        </Text>
      </View>
      <View
        style={[
          styles.swatch,
          { backgroundColor: team.primaryColor, borderTopColor: colors.divider },
        ]}
      >
        <View style={[styles.secondaryColor, { backgroundColor: team.secondaryColor }]} />
      </View>
      <View style={[styles.outline, { borderColor: isFollowed ? colors.teamLine : 'transparent' }]}>
        {isFollowed && <Icon name="checkmark-circle" color="teamAccent" />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingTop: 14, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  name: { flexGrow: 1, minHeight: 44, justifyContent: 'center', padding: 4 },
  swatch: { alignSelf: 'stretch', height: 8, alignItems: 'flex-end', borderTopWidth: 1 },
  secondaryColor: { flex: 1, width: '36%', marginRight: -4, transform: [{ skewX: '-25deg' }] },
  outline: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 4,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
});
