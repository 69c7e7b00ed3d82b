import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, PILL_RADIUS, SCREEN_MARGIN } from '@/constants/tokens';
import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';

import { ChartText } from './ChartText';

interface IndexBarProps {
  items: readonly { label: string; spokenLabel: string }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Jumps to a group or a round. When its items overflow, it scrolls by whole items. */
export function IndexBar({ items, selectedIndex, onSelect }: IndexBarProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const isPositioned = useRef(false);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const barWidth = width - 2 * SCREEN_MARGIN;
  const visibleCount = Math.min(Math.floor(barWidth / MIN_TOUCH_SIZE), items.length);
  const itemWidth = barWidth / visibleCount;
  const hiddenCount = items.length - visibleCount;
  const centeringIndex = Math.max(selectedIndex - Math.floor(visibleCount / 2), 0);
  const offset = Math.min(centeringIndex, hiddenCount) * itemWidth;

  useEffect(() => {
    if (!isPositioned.current) return;
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

  function jumpToOffset(): void {
    isPositioned.current = true;
    scrollRef.current?.scrollTo({ x: offset, animated: false });
  }

  function selectItem(index: number): void {
    void selectionAsync();
    onSelect(index);
  }

  return (
    <View role="tablist" style={styles.bar}>
      <OverflowHint icon="chevron-back" isVisible={firstVisibleIndex > 0} />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={jumpToOffset}
        snapToInterval={itemWidth}
        onScroll={({ nativeEvent }) =>
          setFirstVisibleIndex(Math.round(nativeEvent.contentOffset.x / itemWidth))
        }
        scrollEventThrottle={50}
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
              style={[styles.item, { width: itemWidth }]}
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
      <OverflowHint icon="chevron-forward" isVisible={firstVisibleIndex < hiddenCount} />
    </View>
  );
}

function OverflowHint({ icon, isVisible }: { icon: IconName; isVisible: boolean }) {
  return (
    <View style={styles.hint}>
      {isVisible && <Icon name={icon} size={12} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
  hint: { width: SCREEN_MARGIN, alignItems: 'center' },
  item: { height: MIN_TOUCH_SIZE, paddingVertical: 5, paddingHorizontal: 2 },
  pill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
