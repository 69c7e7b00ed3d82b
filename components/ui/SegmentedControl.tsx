import { selectionAsync } from 'expo-haptics';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  isInsideCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onChange,
  isInsideCard,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const backgroundColor = isInsideCard ? colors.surfaceRaised : colors.surface;

  function selectValue(value: Value): void {
    void selectionAsync();
    onChange(value);
  }

  return (
    <View role="tablist" style={[styles.track, { backgroundColor }, style]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.teamControl : backgroundColor },
              ]}
            >
              <Text
                variant={isSelected ? 'button' : 'bodyStrong'}
                color={isSelected ? 'textOnControl' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 4, borderRadius: PILL_RADIUS },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8, borderRadius: PILL_RADIUS },
});
