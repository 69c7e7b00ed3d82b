import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { STARTER_COUNT } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import { useTheme } from '@/contexts/ThemeContext';

const APPEARANCES = {
  empty: { icon: 'hand-left', color: 'textSecondary' },
  invalid: { icon: 'alert-circle', color: 'statusWarning' },
  blocked: { icon: 'alert-circle', color: 'statusError' },
  ready: { icon: 'checkmark-circle', color: 'statusLive' },
} as const;

interface LineupStatusProps {
  playerCount: number;
  problem: string | null;
  /** The fan has just tried to share this lineup. */
  isBlocked: boolean;
}

function getStatus({ playerCount, problem, isBlocked }: LineupStatusProps) {
  if (problem === null) return { ...APPEARANCES.ready, message: lineupStrings.ready };
  if (isBlocked) return { ...APPEARANCES.blocked, message: problem };
  if (playerCount === 0) return { ...APPEARANCES.empty, message: lineupStrings.emptyHint };
  return { ...APPEARANCES.invalid, message: problem };
}

export function LineupStatus(props: LineupStatusProps) {
  const { colors } = useTheme();
  const { icon, color, message } = getStatus(props);
  const borderColor = props.isBlocked ? colors.statusError : colors.surface;
  return (
    <View
      accessible
      role={props.isBlocked ? 'alert' : 'status'}
      style={[styles.status, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="bodyStrong"
        color={props.isBlocked ? 'statusError' : 'textPrimary'}
        style={styles.message}
      >
        {message}
      </Text>
      <Text color="textSecondary">
        {lineupStrings.filledCount(props.playerCount, STARTER_COUNT)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: 14,
  },
  message: { flex: 1 },
});
