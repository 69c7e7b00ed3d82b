import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { lineupStrings } from '@/constants/strings/lineup';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useStoredValue } from '@/hooks/useStoredValue';
import {
  deleteLineup,
  discardDraft,
  getLineupTitle,
  type Lineup,
  type LineupState,
  storedLineups,
} from '@/lib/lineup/storedLineups';

export function DeleteLineupSheet({ lineup, onClose }: { lineup: Lineup; onClose: () => void }) {
  const [{ saved, drafts }, updateState] = useStoredValue(storedLineups);
  const isSavedWithChanges = [saved, drafts].every((lineups) =>
    lineups.some(({ id }) => id === lineup.id),
  );

  function applyUpdate(update: (state: LineupState) => LineupState): void {
    onClose();
    void updateState(update);
  }

  return (
    <Sheet title={lineupStrings.deleteTitle(getLineupTitle(lineup))} onClose={onClose}>
      <View style={styles.content}>
        <Text color="textSecondary" style={styles.message}>
          {lineupStrings.deleteMessage}
        </Text>
        <Button
          label={lineupStrings.delete}
          variant="destructive"
          onPress={() => applyUpdate((state) => deleteLineup(state, lineup.id, new Date()))}
        />
        {isSavedWithChanges && (
          <Button
            label={lineupStrings.discardChanges}
            variant="raised"
            onPress={() => applyUpdate((state) => discardDraft(state, lineup.id))}
          />
        )}
        <Button label={commonStrings.cancel} variant="raised" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 0 },
  message: { marginBottom: 12 },
});
