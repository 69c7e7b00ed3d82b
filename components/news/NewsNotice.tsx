import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface NewsNoticeProps {
  message: string;
  isWarning?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NewsNotice({ message, isWarning, style }: NewsNoticeProps) {
  return (
    <Card accessible style={[styles.notice, style]}>
      <Icon
        name={isWarning ? 'alert-circle' : 'newspaper-outline'}
        color={isWarning ? 'statusWarning' : 'textSecondary'}
      />
      <Text
        variant={isWarning ? 'bodyStrong' : 'body'}
        color={isWarning ? 'textPrimary' : 'textSecondary'}
        style={styles.message}
      >
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  message: { flex: 1 },
});
