import { Button } from '@/components/ui/Button';
import { Sheet, SheetQuestion } from '@/components/ui/Sheet';
import { commonStrings } from '@/constants/strings/common';
import { lineupStrings } from '@/constants/strings/lineup';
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
      <SheetQuestion message={lineupStrings.deleteMessage}>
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
      </SheetQuestion>
    </Sheet>
  );
}
