import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { SlotRole } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import { SCREEN_MARGIN } from '@/constants/tokens';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useTeamSchedule } from '@/hooks/lineup/useTeamSchedule';
import type { Player } from '@/lib/api/types';
import { getRowSizes, getSlotRoles } from '@/lib/lineup/pitchLayout';
import type { Selection } from '@/lib/lineup/selection';
import { copySheet } from '@/lib/lineup/teamSheet';

import { LastLineupButton } from './LastLineupButton';
import { Pitch } from './Pitch';
import { PitchButton } from './PitchButton';
import { EmptyMarker, PlayerMarker } from './PlayerMarker';
import { PlayerSheet } from './PlayerSheet';

export function BuilderPitch({
  editor,
  squad,
}: {
  editor: LineupEditor;
  squad: readonly Player[];
}) {
  const { width } = useWindowDimensions();
  const { selection, lineup, undo } = editor;
  const { lastMatch } = useTeamSchedule(lineup.teamId);
  const [openSlot, setOpenSlot] = useState<{ slotIndex: number; role: SlotRole }>();
  const roles = getSlotRoles(selection.formation);

  function applySelection(next: Selection): void {
    void selectionAsync();
    editor.changeSelection(next);
    setOpenSlot(undefined);
  }

  function renderSlot(slotIndex: number, slotWidth: number) {
    const player = selection.players[slotIndex];
    const role = roles[slotIndex];
    if (!role) return null;
    const label = player
      ? lineupStrings.filledSlot(player.name, role[0])
      : lineupStrings.emptySlot(role[0]);
    return (
      <Touchable aria-label={label} onPress={() => setOpenSlot({ slotIndex, role })}>
        {player ? (
          <PlayerMarker player={player} width={slotWidth} />
        ) : (
          <EmptyMarker position={role[0]} />
        )}
      </Touchable>
    );
  }

  return (
    <Pitch
      rowSizes={getRowSizes(selection.formation)}
      width={width - 2 * SCREEN_MARGIN}
      renderSlot={renderSlot}
      style={styles.pitch}
    >
      {lastMatch && (
        <LastLineupButton
          teamId={lineup.teamId}
          lastMatch={lastMatch}
          onPress={(sheet) => applySelection(copySheet(sheet, squad))}
        />
      )}
      {undo && (
        <PitchButton
          side="right"
          icon="arrow-undo"
          text={lineupStrings.undo}
          label={lineupStrings.undo}
          onPress={undo}
        />
      )}
      {openSlot && (
        <PlayerSheet
          squad={squad}
          selection={selection}
          slot={openSlot}
          onChange={applySelection}
          onClose={() => setOpenSlot(undefined)}
        />
      )}
    </Pitch>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, minHeight: 376 },
});
