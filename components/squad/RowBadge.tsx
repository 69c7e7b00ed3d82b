import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorToken, Text } from '@/components/ui/Text';
import { PILL_RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

interface RowBadgeProps {
  icon: IconName;
  text: string;
  iconColor?: ColorToken;
}

export function RowBadge({ icon, text, iconColor }: RowBadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.surfaceRaised }]}>
      <Icon name={icon} size={14} color={iconColor} />
      <Text variant="captionStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
  text: { flexShrink: 1 },
});
