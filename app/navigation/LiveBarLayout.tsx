import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveBar } from '@/components/live/LiveBar';
import { BottomInsetContext } from '@/components/ui/BottomInset';
import { useIsLiveBarVisible } from '@/hooks/useIsLiveBarVisible';

/** A stack screen above the live bar. Without the bar, the screen reaches the bottom edge. */
export function LiveBarLayout({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const isLiveBarVisible = useIsLiveBarVisible();
  return (
    <View style={[styles.layout, isLiveBarVisible && { paddingBottom: bottom }]}>
      <BottomInsetContext value={isLiveBarVisible ? 0 : bottom}>{children}</BottomInsetContext>
      <LiveBar />
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
