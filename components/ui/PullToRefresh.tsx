import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useRefresh } from '@/hooks/sync/useRefresh';

/** For a list's `refreshControl`. Android passes the list in as `children`, with its `style`. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      tintColor={colors.textSecondary}
      colors={[colors.teamAccent]}
      progressBackgroundColor={colors.surface}
      {...props}
      refreshing={isRefreshing}
      onRefresh={refresh}
    />
  );
}
