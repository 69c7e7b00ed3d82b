import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';

export function LiveDot({ color = 'statusLive' }: { color?: ColorToken }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: 4 } });
