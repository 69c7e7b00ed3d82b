import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { LiveBar } from '@/components/live/LiveBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { PILL_RADIUS } from '@/constants/tokens';
import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Matches', icon: 'football' },
  { name: 'WallChart', icon: 'podium' },
  { name: 'Squad', icon: 'shirt' },
  { name: 'News', icon: 'newspaper' },
] as const;

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    void impactAsync(ImpactFeedbackStyle.Light);
    navigation.navigate(name);
  }

  return (
    <View style={{ backgroundColor: colors.screenBackground }}>
      <LiveBar />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.tabBarBackground,
            borderTopColor: colors.divider,
            paddingBottom: Math.max(insets.bottom, 6),
          },
        ]}
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <Tab
              key={name}
              label={commonStrings.tabs[name]}
              icon={isSelected ? icon : `${icon}-outline`}
              isSelected={isSelected}
              onPress={() => selectTab(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

interface TabProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, isSelected, onPress }: TabProps) {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const [selection] = useState(() => new Animated.Value(isSelected ? 1 : 0));
  const color = isSelected ? 'teamAccent' : 'textSecondary';

  useEffect(() => {
    const toValue = isSelected ? 1 : 0;
    Animated.spring(selection, {
      toValue,
      speed: 18,
      bounciness: 8,
      useNativeDriver: true,
    }).start();
  }, [isSelected, selection]);

  const scaleX = selection.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 1 : 0.5, 1],
  });
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconArea}>
        <Animated.View
          style={[
            styles.pill,
            { backgroundColor: colors.teamTint, opacity: selection, transform: [{ scaleX }] },
          ]}
        />
        <Icon name={icon} size={21} color={color} />
      </View>
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 7 },
  iconArea: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: { position: 'absolute', inset: 0, borderRadius: PILL_RADIUS },
});
