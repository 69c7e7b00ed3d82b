import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { basePalettes } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Team } from '@/lib/api/types';
import { createScoreboardColor } from '@/lib/theme/createTheme';

interface TeamGradientProps {
  homeTeam: Team | undefined;
  awayTeam: Team | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A dark ground in both themes. It varies only sideways, so stacked ones join without a seam. */
export function TeamGradient({ homeTeam, awayTeam, style, children }: TeamGradientProps) {
  const gradientId = useId();
  return (
    <View style={styles.container}>
      {/* Android does not recompute a percentage inside the SVG when the view is resized. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={styles.gradient}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={createScoreboardColor(homeTeam)} />
            <Stop offset="0.5" stopColor={basePalettes.dark.tabBarBackground} />
            <Stop offset="1" stopColor={createScoreboardColor(awayTeam)} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <ThemeProvider scheme="dark">
        <View style={style}>{children}</View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: basePalettes.dark.tabBarBackground },
  gradient: { position: 'absolute', pointerEvents: 'none' },
});
