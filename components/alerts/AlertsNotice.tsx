import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

interface AlertsNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ReactNode;
}

/** Explains why alerts do not follow the toggles. It sits below them, so they do not move. */
export function AlertsNotice({ icon, title, message, action }: AlertsNoticeProps) {
  return (
    <View aria-live="polite">
      <Divider />
      <ListRow
        title={title}
        subtitle={message}
        leading={
          <View style={styles.icon}>
            <Icon name={icon} size={22} color="statusWarning" />
          </View>
        }
      />
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 32, alignItems: 'center' },
  action: { padding: 14, paddingTop: 2 },
});
