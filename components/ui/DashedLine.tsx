import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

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
  const ends = isHorizontal
    ? { x1: 0, x2: '100%', y1: '50%', y2: '50%' }
    : { x1: '50%', x2: '50%', y1: 0, y2: '100%' };
  return (
    <View style={[isHorizontal ? { height: thickness } : { width: thickness }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line {...ends} stroke={color} strokeWidth={thickness} strokeDasharray="4 4" />
      </Svg>
    </View>
  );
}
