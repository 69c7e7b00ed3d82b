import { useMemo, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Use 1 for a full-width row, which only dims. */
  pressedScale?: number;
}

/** Shrinks and dims while pressed, and springs back. */
export function Touchable({ style, pressedScale = 0.96, ...props }: TouchableProps) {
  const isMotionReduced = useIsMotionReduced();
  const [pressProgress] = useState(() => new Animated.Value(0));

  function animatePress(toValue: number): void {
    Animated.spring(pressProgress, { toValue, speed: 30, useNativeDriver: true }).start();
  }

  // The opacity stays animated when disabled: iOS ignores a plain value after a native-driven one.
  const pressStyle = useMemo(() => {
    const interpolatePress = (outputRange: number[]) =>
      pressProgress.interpolate({ inputRange: [0, 1], outputRange });
    return {
      opacity: interpolatePress(props.disabled ? [0.5, 0.5] : [1, 0.7]),
      transform: [{ scale: interpolatePress([1, isMotionReduced ? 1 : pressedScale]) }],
    };
  }, [pressProgress, props.disabled, isMotionReduced, pressedScale]);

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
    />
  );
}
