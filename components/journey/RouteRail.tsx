import { StyleSheet, View } from 'react-native';

import { DashedLine } from '@/components/ui/DashedLine';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { isStageReached } from '@/lib/journey/sections';
import type { JourneyStage } from '@/lib/journey/types';
import { applyOpacity } from '@/lib/theme/contrast';

export const NODE_SIZE = 24;

interface RouteRailProps extends JourneyStage {
  /** Undefined for the last stage. */
  nextState: JourneyStage['state'] | undefined;
}

/** A stage's node, and the line from it to the next stage. */
export function RouteRail({ stage, state, nextState }: RouteRailProps) {
  const { colors } = useTheme();
  const inactiveColor = applyOpacity(colors.textSecondary, 0.5);
  const nodeStyles = {
    PASSED: { backgroundColor: colors.teamControl, borderColor: colors.teamLine },
    CURRENT: {
      borderWidth: 7,
      borderColor: colors.teamControl,
      boxShadow: `0 0 0 1px ${colors.teamLine}, 0 0 0 4px ${applyOpacity(colors.teamLine, 0.22)}`,
    },
    ELIMINATED: { borderColor: colors.teamLine },
    UPCOMING: { borderColor: inactiveColor },
    UNREACHED: { borderColor: inactiveColor },
  };
  const isFinal = stage === 'FINAL';

  return (
    <View style={styles.rail}>
      <View style={[styles.node, nodeStyles[state]]}>
        {state === 'PASSED' && (
          <Icon name={isFinal ? 'star' : 'checkmark'} size={14} color="textOnControl" />
        )}
        {state === 'ELIMINATED' && <Icon name="close" size={16} color="teamAccent" />}
        {isFinal && !isStageReached(state) && <Icon name="star" size={12} color="textSecondary" />}
      </View>
      {nextState &&
        (isStageReached(nextState) ? (
          <View style={[styles.line, styles.solid, nodeStyles.PASSED]} />
        ) : (
          <DashedLine
            direction="vertical"
            color={nextState === 'UPCOMING' ? colors.teamLine : inactiveColor}
            thickness={2}
            style={styles.line}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: NODE_SIZE / 2,
  },
  line: { flex: 1 },
  solid: { width: 5, borderLeftWidth: 1, borderRightWidth: 1 },
});
