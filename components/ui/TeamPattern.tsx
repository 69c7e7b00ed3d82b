import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { NEAR_BLACK, WHITE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

/**
 * The diagonal bands over a `teamPrimary` fill. They fade in below the plain status bar, and never
 * lower the contrast of `textOnTeam`.
 */
export function TeamPattern() {
  const { teamPrimary, textOnTeam } = useTheme().colors;
  const gradientId = useId();
  const isWhiteFill = teamPrimary.toUpperCase() === WHITE;
  const isDarkBand = textOnTeam === WHITE || isWhiteFill;
  const color = isDarkBand ? NEAR_BLACK : WHITE;
  const opacity = isWhiteFill ? 0.045 : isDarkBand ? 0.12 : 0.18;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={styles.pattern}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0} />
          <Stop offset="0.45" stopColor={color} stopOpacity={opacity} />
        </LinearGradient>
      </Defs>
      <Polygon points="68,0 100,0 100,100 42,100" fill={`url(#${gradientId})`} />
      <Polygon points="84,0 100,0 100,100 58,100" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', pointerEvents: 'none' },
});
