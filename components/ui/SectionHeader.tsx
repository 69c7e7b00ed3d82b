import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** A caption or a `SectionLink` after the hairline. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** It includes the space above and below it. */
export function SectionHeader({ title, trailing, style }: SectionHeaderProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.hairline, { backgroundColor: colors.divider }]} />
      {trailing}
    </View>
  );
}

export function SectionLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="captionStrong" color="teamAccent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 6,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1 },
  hairline: { flex: 1, height: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
