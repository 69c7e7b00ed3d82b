import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { flagAssets } from '@/constants/flags';
import { WHITE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { Team } from '@/lib/api/types';

interface FlagProps {
  /** Undefined draws the dashed circle of a team that is not known yet. */
  team: Team | undefined;
  size: number;
  /** The white ring for a flag on a coloured fill. */
  hasRing?: boolean;
}

export function Flag({ team, size, hasRing }: FlagProps) {
  const { colors } = useTheme();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (!team) {
    return <View style={[circle, styles.undecided, { borderColor: colors.textSecondary }]} />;
  }

  const source = flagAssets[team.flagCode] ?? team.flagUrl;
  const initialsStyle = { fontSize: size * 0.4, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[circle, styles.flag, { backgroundColor: colors.surfaceRaised }]}>
      {source ? (
        // The key drops the previous flag at once; expo-image keeps it until the next one loads.
        <Image key={team.id} source={source} style={circle} cachePolicy="memory-disk" />
      ) : (
        <Text variant="figure" allowFontScaling={false} style={initialsStyle}>
          {team.code}
        </Text>
      )}
      <View style={[circle, styles.outline, hasRing && styles.ring]} />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { alignItems: 'center', justifyContent: 'center' },
  outline: { position: 'absolute', borderWidth: 1, borderColor: 'rgba(128, 142, 158, 0.3)' },
  ring: { borderWidth: 2, borderColor: WHITE, boxShadow: '0 0 0 1px rgba(5, 14, 25, 0.14)' },
  undecided: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.7 },
});
