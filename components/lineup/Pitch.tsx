import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CARD_RADIUS, NEAR_BLACK } from '@/constants/tokens';
import { calculateSlotLayouts } from '@/lib/lineup/pitchLayout';

import { MARKER_HEIGHT } from './PlayerMarker';

export const PITCH_SURFACES = {
  grass: { stripes: ['#14592F', '#11502A'], line: '#4B8261' },
  night: { stripes: [NEAR_BLACK, '#08131F'], line: '#2E3944' },
};
const STRIPE_COUNT = 10;
const SIDE_PADDING = 4;
const END_PADDING = 8;

interface PitchProps {
  rowSizes: readonly number[];
  width: number;
  renderSlot: (slotIndex: number, slotWidth: number) => ReactNode;
  surface?: keyof typeof PITCH_SURFACES;
  /** Multiplies every fixed dimension; the markers must use the same value. */
  scale?: number;
  /** Gives the height. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the pitch. */
  children?: ReactNode;
}

export function Pitch(props: PitchProps) {
  const { rowSizes, width, renderSlot, surface = 'grass', scale = 1, style, children } = props;
  const { stripes, line } = PITCH_SURFACES[surface];
  const innerWidth = width - 2 * SIDE_PADDING * scale;
  const slotAreaStyle = {
    marginHorizontal: SIDE_PADDING * scale,
    marginVertical: END_PADDING * scale,
  };

  return (
    <View
      style={[
        styles.pitch,
        { width, borderRadius: CARD_RADIUS * scale, backgroundColor: stripes[0] },
        style,
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <View key={index} style={[styles.fill, { backgroundColor: stripes[index % 2] }]} />
        ))}
      </View>
      <PitchLines color={line} pitchWidth={width} scale={scale} />
      <View style={[styles.fill, slotAreaStyle]}>
        {calculateSlotLayouts(rowSizes).map((layout, slotIndex) => (
          <View
            key={slotIndex}
            style={[
              styles.slot,
              {
                top: `${layout.y * 100}%`,
                left: (layout.x - layout.width / 2) * innerWidth,
                width: layout.width * innerWidth,
                marginTop: (-MARKER_HEIGHT * scale) / 2,
              },
            ]}
          >
            {renderSlot(slotIndex, layout.width * innerWidth)}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

interface PitchLinesProps {
  color: string;
  pitchWidth: number;
  scale: number;
}

function PitchLines({ color, pitchWidth, scale }: PitchLinesProps) {
  const line = { borderColor: color, borderWidth: 1.5 * scale };
  const circleSize = pitchWidth * 0.24;
  const circle = { width: circleSize, height: circleSize, borderRadius: circleSize / 2 };
  return (
    <View style={[styles.lines, line, { margin: 10 * scale, borderRadius: 4 * scale }]}>
      <View style={[line, styles.penaltyArea, styles.farEnd]} />
      <View style={[line, styles.goalArea, styles.farEnd]} />
      <View style={[styles.halfwayLine, { height: line.borderWidth, backgroundColor: color }]} />
      <View style={[line, circle]} />
      <View style={[line, styles.penaltyArea, styles.nearEnd]} />
      <View style={[line, styles.goalArea, styles.nearEnd]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { overflow: 'hidden' },
  fill: { flex: 1 },
  slot: { position: 'absolute' },
  lines: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  halfwayLine: { position: 'absolute', width: '100%' },
  penaltyArea: { position: 'absolute', width: '54%', height: '13%' },
  goalArea: { position: 'absolute', width: '24%', height: '5%' },
  farEnd: { top: 0, borderTopWidth: 0 },
  nearEnd: { bottom: 0, borderBottomWidth: 0 },
});
