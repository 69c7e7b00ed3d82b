import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PILL_RADIUS } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { type ColorToken, Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'teamControl', label: 'textOnControl', icon: 'textOnControl' },
  /** On the screen background. */
  secondary: { fill: 'surface', label: 'textPrimary', icon: 'teamAccent' },
  /** Inside a card or a sheet. */
  raised: { fill: 'surfaceRaised', label: 'textPrimary', icon: 'teamAccent' },
  destructive: { fill: 'surfaceRaised', label: 'statusError', icon: 'statusError' },
  /** On a hero. */
  inverse: { fill: 'textOnTeam', label: 'teamPrimary', icon: 'teamPrimary' },
} satisfies Record<string, Record<'fill' | 'label' | 'icon', ColorToken>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy, style }: ButtonProps) {
  const { colors } = useTheme();
  const tokens = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[tokens.fill] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[tokens.icon]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={tokens.icon} />}
      <Text variant="button" color={tokens.label} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1 },
});
