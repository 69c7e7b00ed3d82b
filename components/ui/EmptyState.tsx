import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { PILL_RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.teamTint }]}>
        <Icon name={icon} size={28} color="teamAccent" />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadErrorState({ onRetry }: { onRetry: () => unknown }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={commonStrings.loadFailedTitle}
      message={commonStrings.loadFailedMessage}
      action={{ label: commonStrings.retry, onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: 24, paddingVertical: 32 },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: PILL_RADIUS,
  },
  action: { marginTop: 12, paddingHorizontal: 28 },
});
