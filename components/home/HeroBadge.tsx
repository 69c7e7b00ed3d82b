import { StyleSheet, View } from 'react-native';

import { LiveDot } from '@/components/live/LiveDot';
import { Text } from '@/components/ui/Text';
import { NEAR_BLACK, PILL_RADIUS } from '@/constants/tokens';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';

const MAX_FONT_SCALE = 1.3;
const GLYPH_WIDTH = 8.5;
/** Covers any running clock or countdown, so that a tick never resizes the title beside it. */
const MIN_GLYPH_COUNT = 7;
/** The padding and the live dot. */
const FRAME_WIDTH = 42;

export interface HeroBadgeProps {
  text: string;
  isLive: boolean;
}

export function estimateBadgeWidth(text: string, fontScale: number): number {
  const glyphCount = Math.max(text.length, MIN_GLYPH_COUNT);
  return FRAME_WIDTH + glyphCount * GLYPH_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
}

/** A countdown, or a match clock. The clock is green on dark, which reads on any hero. */
export function HeroBadge({ text, isLive }: HeroBadgeProps) {
  const { colors } = useTheme();
  return (
    <ThemeProvider scheme="dark">
      <View style={[styles.badge, { backgroundColor: isLive ? NEAR_BLACK : colors.textOnTeam }]}>
        {isLive && <LiveDot />}
        <Text
          variant="figure"
          color={isLive ? 'statusLive' : 'teamPrimary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: PILL_RADIUS,
  },
});
