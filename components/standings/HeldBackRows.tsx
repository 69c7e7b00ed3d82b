import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ChartText } from '@/components/wallChart/ChartText';
import { liveStrings } from '@/constants/strings/live';
import { useSpoilerDelay } from '@/hooks/useLive';
import { ROWS_PER_GROUP } from '@/lib/wallChart/tableLayout';

import { useTableMetrics } from './useTableMetrics';

/** As tall as the rows that it replaces, so nothing moves when the spoiler delay releases them. */
export function HeldBackRows() {
  const { revealLatest } = useSpoilerDelay();
  const { rowHeight } = useTableMetrics();
  return (
    <View style={[styles.container, { height: ROWS_PER_GROUP * rowHeight }]}>
      <Icon name="eye-off-outline" size={28} color="teamAccent" />
      <ChartText variant="bodyStrong" isCentered>
        {liveStrings.heldTitle}
      </ChartText>
      <Button label={liveStrings.showLatest} onPress={revealLatest} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16, paddingTop: 0 },
  button: { marginTop: 4, paddingHorizontal: 28 },
});
