import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textVariants } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { ThemeColors } from '@/lib/theme/createTheme';

const MAX_BODY_FONT_SCALE = 1.6;
const MAX_DISPLAY_FONT_SCALE = 1.3;
const MIN_DISPLAY_FONT_SIZE = 24;

export type TextVariant = keyof typeof textVariants;
export type ColorToken = keyof ThemeColors;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const isDisplaySize = textVariants[variant].fontSize >= MIN_DISPLAY_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  centered: { textAlign: 'center' },
});
