import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { WHITE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`: a flag, for example. */
  leading?: ReactNode;
}

function RowContent({ title, subtitle, icon, leading }: RowContentProps) {
  const { colors } = useTheme();
  return (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors.teamTint }]}>
          <Icon name={icon} size={18} color="teamAccent" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} pressedScale={1} style={styles.row}>
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row toggles, and is one element for a screen reader. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      pressedScale={1}
      style={styles.row}
    >
      <RowContent {...content} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          thumbColor={WHITE}
          trackColor={{ false: colors.switchTrackOff, true: colors.switchTrackOn }}
          ios_backgroundColor={colors.switchTrackOff}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  texts: { flex: 1, gap: 1 },
  switch: { pointerEvents: 'none' },
});
