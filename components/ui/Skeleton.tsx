import { type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';

import { Card } from './Card';

const PULSE_DURATION_MS = 1_600;

/** Pulses the `SkeletonBlock`s inside it, and reads as "Loading". */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const isMotionReduced = useIsMotionReduced();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, isMotionReduced]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonStrings.loading}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width, height, radius = height / 2 }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

/** A card of rows that each have a round picture and two lines of text. */
export function ListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card>
      <Skeleton>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <SkeletonBlock width={36} height={36} />
            <View style={styles.lines}>
              <SkeletonBlock width="65%" height={12} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  lines: { flex: 1, gap: 8 },
});
