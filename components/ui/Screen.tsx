import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WHITE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { getReadableTextColor } from '@/lib/theme/contrast';

interface ScreenProps {
  /** The colour under the status bar, when a hero starts the screen. The hero then pads for it. */
  heroColor?: string;
  /** The hero's top stays in place, so nothing scrolls under the status bar. */
  isHeroFixed?: boolean;
  children: ReactNode;
}

/** The root of every screen. On a stack screen, the content ends with `BottomInset`. */
export function Screen({ heroColor, isHeroFixed, children }: ScreenProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTopDark = getReadableTextColor(heroColor ?? colors.screenBackground) === WHITE;

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.screenBackground, paddingTop: heroColor ? 0 : top },
      ]}
    >
      {isFocused && <StatusBar style={isTopDark ? 'light' : 'dark'} />}
      {children}
      {heroColor !== undefined && !isHeroFixed && (
        <View style={[styles.statusBarCover, { height: top, backgroundColor: heroColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Keeps scrolled content from passing under the status bar.
  statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0 },
});
