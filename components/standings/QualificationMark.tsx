import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';

const MARK_SIZE = 14;

/** A tick or a cross for a team whose group stage is decided. */
export function QualificationMark({ qualification }: { qualification: 'THROUGH' | 'OUT' }) {
  const { colors } = useTheme();
  const isThrough = qualification === 'THROUGH';
  const backgroundColor = isThrough ? colors.statusLive : colors.textSecondary;
  return (
    <View style={[styles.mark, { backgroundColor, borderColor: colors.surface }]}>
      <Icon name={isThrough ? 'checkmark-sharp' : 'close-sharp'} size={10} color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: MARK_SIZE / 2,
  },
});
