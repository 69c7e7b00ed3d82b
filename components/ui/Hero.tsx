import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { TeamPattern } from './TeamPattern';

/** The team-coloured top of a screen. Text on it uses `textOnTeam`. */
export function Hero({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.teamPrimary, paddingTop: top }}>
      <View>
        <TeamPattern />
        <View style={[styles.content, style]}>{children}</View>
      </View>
      <View style={[styles.stripe, { backgroundColor: colors.teamSecondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 12 },
  stripe: { height: 6 },
});
