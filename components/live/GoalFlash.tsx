import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { liveStrings } from '@/constants/strings/live';
import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';

/** A ball and "GOAL" that spring in, on the scoring team's fill. */
export function GoalFlash() {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const spring = Animated.spring(progress, {
      toValue: 1,
      speed: 6,
      bounciness: 16,
      useNativeDriver: true,
    });
    spring.start();
    return () => spring.stop();
  }, [progress]);

  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-270deg', '0deg'] });
  return (
    <Animated.View style={[styles.flash, { transform: [{ scale: progress }] }]}>
      <Animated.View style={{ transform: [{ rotate }] }}>
        <Icon name="football" size={18} color="textOnTeam" />
      </Animated.View>
      <Text variant="figure" color="textOnTeam" maxFontSizeMultiplier={1} style={styles.word}>
        {liveStrings.goal}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flash: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  word: { textTransform: 'uppercase' },
});
