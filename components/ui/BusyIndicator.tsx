import { ActivityIndicator } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { useTheme } from '@/contexts/ThemeContext';

export function BusyIndicator() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={commonStrings.loading} color={colors.teamAccent} />;
}
