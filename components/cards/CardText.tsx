import type { StyleProp, TextStyle } from 'react-native';

import { type ColorToken, Text } from '@/components/ui/Text';
import { fitFontSize } from '@/lib/cards/fitFontSize';

import { CARD_UNIT } from './cardScale';

interface CardTextProps {
  children: string;
  /** In grid units, as is `fitWidth`. */
  size: number;
  /** Shrinks the text until it is no wider than this. */
  fitWidth?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

/** Ignores the phone's text size, so every exported card has the same layout. */
export function CardText({ children, size, fitWidth = Infinity, color, style }: CardTextProps) {
  const fontSize = fitFontSize(children, fitWidth, size) * CARD_UNIT;
  return (
    <Text
      variant="figure"
      color={color}
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize * 1.2, fontVariant: ['proportional-nums'] }, style]}
    >
      {children}
    </Text>
  );
}
