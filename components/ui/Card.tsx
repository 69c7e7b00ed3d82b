import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { CARD_RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

interface CardRowProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive rows look like one card with dividers. */
export function CardRow({ isFirst, isLast, style, children, ...props }: CardRowProps) {
  const corners: ViewStyle = {
    borderTopLeftRadius: isFirst ? CARD_RADIUS : 0,
    borderTopRightRadius: isFirst ? CARD_RADIUS : 0,
    borderBottomLeftRadius: isLast ? CARD_RADIUS : 0,
    borderBottomRightRadius: isLast ? CARD_RADIUS : 0,
  };
  return (
    <Card {...props} style={[corners, style]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  divider: { height: 1 },
});
