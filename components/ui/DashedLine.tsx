import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

/** Clipped by the SVG. Android does not recompute a percentage when the view is resized. */
const MAX_LENGTH = 2_000;

interface DashedLineProps {
  direction: 'horizontal' | 'vertical';
  color: string;
  thickness: number;
  /** Sets the length and the position. */
  style: StyleProp<ViewStyle>;
}

/** Drawn as SVG, because iOS does not dash a border on one side only. */
export function DashedLine({ direction, color, thickness, style }: DashedLineProps) {
  const isHorizontal = direction === 'horizontal';
  const center = thickness / 2;
  const ends = isHorizontal
    ? { x1: 0, x2: MAX_LENGTH, y1: center, y2: center }
    : { x1: center, x2: center, y1: 0, y2: MAX_LENGTH };
  return (
    <View style={[isHorizontal ? { height: thickness } : { width: thickness }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line {...ends} stroke={color} strokeWidth={thickness} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}
