import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui/IconButton';
import { commonStrings } from '@/constants/strings/common';
import { useTheme } from '@/contexts/ThemeContext';
import { applyOpacity } from '@/lib/theme/contrast';

export function SettingsButton({ isOnHero }: { isOnHero?: boolean }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <IconButton
      icon="settings-outline"
      label={commonStrings.settings}
      color={isOnHero ? 'textOnTeam' : 'textPrimary'}
      backgroundColor={isOnHero ? applyOpacity(colors.textOnTeam, 0.13) : colors.surface}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
