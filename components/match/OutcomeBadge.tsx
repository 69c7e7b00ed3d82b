import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { matchStrings } from '@/constants/strings/match';
import { OUTCOME_FILLS, WHITE } from '@/constants/tokens';
import type { Outcome } from '@/lib/match/outcome';

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  return (
    <View style={[styles.badge, { backgroundColor: OUTCOME_FILLS[outcome] }]}>
      <Text variant="micro" maxFontSizeMultiplier={1.3} style={styles.letter}>
        {matchStrings.outcomes[outcome].short}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  letter: { color: WHITE },
});
