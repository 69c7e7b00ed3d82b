import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One of a row of exclusive choices. */
export function Chip({ label, isSelected, onPress, leading, style }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.teamControl : colors.surface },
        style,
      ]}
    >
      {leading}
      <Text
        variant={isSelected ? 'button' : 'bodyStrong'}
        color={isSelected ? 'textOnControl' : 'textPrimary'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 18,
    borderRadius: PILL_RADIUS,
  },
});
