import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { journeyStrings } from '@/constants/strings/journey';
import { GROUP_COUNT, QUALIFYING_THIRD_COUNT } from '@/constants/tournament';
import { useTheme } from '@/contexts/ThemeContext';
import { applyOpacity } from '@/lib/theme/contrast';

const RANKS = Array.from({ length: GROUP_COUNT }, (_, index) => index + 1);

/** The team's rank among the third-placed teams, with the cut after the last that qualifies. */
export function ThirdPlaceMeter({ rank: teamRank }: { rank: number }) {
  const { colors } = useTheme();

  function getFill(rank: number): string {
    if (rank === teamRank) return colors.teamControl;
    return rank <= QUALIFYING_THIRD_COUNT ? applyOpacity(colors.statusLive, 0.3) : colors.divider;
  }

  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.cells}>
        {RANKS.map((rank) => (
          <View key={rank} style={[styles.cell, rank === teamRank && styles.teamCell]}>
            <View style={[styles.fill, { backgroundColor: getFill(rank) }]}>
              {rank === teamRank && (
                <Text variant="captionStrong" color="textOnControl" allowFontScaling={false}>
                  {rank}
                </Text>
              )}
            </View>
            {rank === QUALIFYING_THIRD_COUNT && (
              <View style={[styles.cut, { backgroundColor: colors.textSecondary }]} />
            )}
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {journeyStrings.outlook.thirdPlaceRank(teamRank)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  cells: { height: 28, flexDirection: 'row', gap: 4 },
  cell: { flex: 1, paddingVertical: 10 },
  teamCell: { flex: 1.3, paddingVertical: 2 },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  cut: { position: 'absolute', top: 0, bottom: 0, right: -3, width: 2, borderRadius: 1 },
});
