import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { commonStrings } from '@/constants/strings/common';
import { basePalettes } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';

/** It reads no stored state and no navigation state, since either may have caused the error. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider scheme={scheme}>
      <View style={[styles.screen, { backgroundColor: basePalettes[scheme].screenBackground }]}>
        <StatusBar style="auto" />
        <EmptyState
          icon="warning-outline"
          title={commonStrings.crashTitle}
          message={commonStrings.crashMessage}
          action={{ label: commonStrings.retry, onPress: onRetry }}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
