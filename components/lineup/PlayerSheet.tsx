import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PlayerRow } from '@/components/squad/PlayerRow';
import { RowBadge } from '@/components/squad/RowBadge';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet, SheetQuestion } from '@/components/ui/Sheet';
import { POSITIONS, type SlotRole } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import { squadStrings } from '@/constants/strings/squad';
import { SCREEN_MARGIN } from '@/constants/tokens';
import type { Player } from '@/lib/api/types';
import { assignPlayer, findNewMismatch, type Selection } from '@/lib/lineup/selection';
import { groupByPosition } from '@/lib/squad/players';

const FILTER_OPTIONS = [
  { value: false, label: lineupStrings.suitablePlayers },
  { value: true, label: lineupStrings.wholeSquad },
];

interface PlayerSheetProps {
  squad: readonly Player[];
  selection: Selection;
  slot: { slotIndex: number; role: SlotRole };
  onChange: (selection: Selection) => void;
  onClose: () => void;
}

/** Picks the player of one slot. The confirmation shares the sheet: iOS shows only one modal. */
export function PlayerSheet({ squad, selection, slot, onChange, onClose }: PlayerSheetProps) {
  const [isWholeSquad, setIsWholeSquad] = useState(false);
  const [unconfirmedSelection, setUnconfirmedSelection] = useState<Selection>();
  const occupant = selection.players[slot.slotIndex];
  const mismatch = unconfirmedSelection && findNewMismatch(selection, unconfirmedSelection);

  function pickPlayer(player: Player | null): void {
    const next = assignPlayer(selection, slot.slotIndex, player);
    if (findNewMismatch(selection, next)) setUnconfirmedSelection(next);
    else onChange(next);
  }

  if (mismatch) {
    const title = lineupStrings.mismatchTitle(mismatch.player.shortName, mismatch.role[0]);
    return (
      <Sheet title={title} onClose={onClose}>
        <SheetQuestion message={lineupStrings.mismatchMessage(mismatch.player.position)}>
          <Button
            label={lineupStrings.confirmMismatch}
            onPress={() => onChange(unconfirmedSelection)}
          />
          <Button
            label={lineupStrings.pickAnother}
            variant="raised"
            onPress={() => setUnconfirmedSelection(undefined)}
          />
        </SheetQuestion>
      </Sheet>
    );
  }

  const candidates = squad.filter((player) => player.id !== occupant?.id);
  const swapText = occupant ? lineupStrings.swap : lineupStrings.move;
  const swapBadge = {
    content: <RowBadge icon="swap-horizontal" text={swapText} iconColor="teamAccent" />,
    label: swapText,
  };
  const title = occupant
    ? lineupStrings.replacePlayer(occupant.shortName)
    : lineupStrings.sheetTitles[slot.role[0]];

  return (
    <Sheet title={title} onClose={onClose}>
      <SegmentedControl
        options={FILTER_OPTIONS}
        selectedValue={isWholeSquad}
        onChange={setIsWholeSquad}
        isInsideCard
        style={styles.filter}
      />
      <ScrollView style={styles.list} contentContainerStyle={styles.listContent}>
        {groupByPosition(candidates, isWholeSquad ? POSITIONS : slot.role).map((group) => (
          <View key={group.position}>
            <SectionHeader
              title={squadStrings.positions[group.position].plural}
              style={styles.sectionHeader}
            />
            {group.players.map((player) => {
              const isPicked = selection.players.some((picked) => picked?.id === player.id);
              return (
                <PlayerRow
                  key={player.id}
                  player={player}
                  subtitle={isPicked ? lineupStrings.alreadyPicked : player.club}
                  badge={isPicked ? swapBadge : undefined}
                  hasChevron={false}
                  onPress={() => pickPlayer(player)}
                />
              );
            })}
          </View>
        ))}
      </ScrollView>
      {occupant && (
        <Button
          label={lineupStrings.removePlayer}
          variant="destructive"
          onPress={() => pickPlayer(null)}
          style={styles.removeButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: SCREEN_MARGIN },
  // A fixed height keeps the filter under the thumb when the list changes length.
  list: { height: 480, flexGrow: 0, flexShrink: 1 },
  listContent: { paddingHorizontal: 4, paddingBottom: 12 },
  sectionHeader: { marginHorizontal: 10, marginTop: 0 },
  removeButton: { marginHorizontal: SCREEN_MARGIN, marginVertical: 12 },
});
