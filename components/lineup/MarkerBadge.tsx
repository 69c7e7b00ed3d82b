import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { basePalettes, NEAR_BLACK, RED_CARD, WHITE, YELLOW_CARD } from '@/constants/tokens';

const BADGE_SIZE = 17;
const { statusLive, statusError } = basePalettes.dark;

const BADGES = {
  correct: { icon: 'checkmark-sharp', fill: statusLive, edges: ['top', 'right'] },
  wrong: { icon: 'close-sharp', fill: statusError, edges: ['top', 'right'] },
  goal: { icon: 'football', fill: WHITE, edges: ['bottom', 'right'] },
  substituted: { icon: 'arrow-down', fill: statusError, edges: ['bottom', 'left'] },
  yellow: { icon: null, fill: YELLOW_CARD, edges: ['top', 'right'] },
  red: { icon: null, fill: RED_CARD, edges: ['top', 'right'] },
} as const;

/** A round icon, or a referee's card, on a corner of a `PlayerMarker`'s figure. */
export function MarkerBadge({ kind, scale = 1 }: { kind: keyof typeof BADGES; scale?: number }) {
  const { icon, fill, edges } = BADGES[kind];
  const size = BADGE_SIZE * scale;
  const width = icon ? size : size * 0.75;
  const style = {
    [edges[0]]: 0,
    [edges[1]]: -width / 3,
    width,
    height: size,
    borderRadius: icon ? size / 2 : 3 * scale,
    backgroundColor: fill,
  };
  return (
    <View style={[styles.badge, style]}>
      {icon && <Ionicons name={icon} size={size * 0.75} color={NEAR_BLACK} aria-hidden />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: NEAR_BLACK,
  },
});
