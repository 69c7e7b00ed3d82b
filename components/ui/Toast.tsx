import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useToastMessage } from '@/contexts/ToastContext';

import { Text } from './Text';

/** Clears the tab bar and the live bar. */
const BOTTOM_OFFSET = 136;

export function Toast() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const message = useToastMessage();
  if (message === undefined) return null;

  return (
    <View style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
      <View accessible role="alert" style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
        <Text variant="bodyStrong" color="screenBackground" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: 22,
    boxShadow: '0 4px 16px rgba(2, 6, 12, 0.3)',
  },
});
