import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, PILL_RADIUS, SCREEN_MARGIN } from '@/constants/tokens';
import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';

import { ChartText } from './ChartText';

const ITEM_PADDING = 5;

interface IndexBarProps {
  items: readonly { label: string; spokenLabel: string }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Jumps to a group or a round. When its items overflow, it keeps the selected one centred. */
export function IndexBar({ items, selectedIndex, onSelect }: IndexBarProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const selectionCenter = SCREEN_MARGIN - ITEM_PADDING + (selectedIndex + 0.5) * MIN_TOUCH_SIZE;
  const offset = Math.max(selectionCenter - width / 2, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  function selectItem(index: number): void {
    void selectionAsync();
    onSelect(index);
  }

  return (
    <View role="tablist">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offset, animated: false })}
        contentContainerStyle={styles.content}
      >
        {items.map(({ label, spokenLabel }, index) => {
          const isSelected = index === selectedIndex;
          const backgroundColor = isSelected ? colors.teamControl : colors.screenBackground;
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={spokenLabel}
              aria-selected={isSelected}
              onPress={() => selectItem(index)}
              style={styles.item}
            >
              <View style={[styles.pill, { backgroundColor }]}>
                <ChartText variant="button" color={isSelected ? 'textOnControl' : 'textSecondary'}>
                  {label}
                </ChartText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN - ITEM_PADDING, paddingVertical: 4 },
  item: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: ITEM_PADDING },
  pill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
