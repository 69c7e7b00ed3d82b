import { StyleSheet } from 'react-native';

import { Pitch } from '@/components/lineup/Pitch';
import { PlayerMarker } from '@/components/lineup/PlayerMarker';
import type { Team } from '@/lib/api/types';
import { getRowSizes } from '@/lib/lineup/pitchLayout';
import type { Selection } from '@/lib/lineup/selection';

import { CardFrame } from './CardFrame';
import { CARD_CONTENT_WIDTH, CARD_UNIT } from './cardScale';

const PITCH_SCALE = 0.9 * CARD_UNIT;

interface LineupCardProps {
  team: Team;
  title: string;
  selection: Selection;
  hasPhotos: boolean;
}

export function LineupCard({ team, title, selection, hasPhotos }: LineupCardProps) {
  return (
    <CardFrame team={team} title={title} subtitle={team.name} formation={selection.formation}>
      <Pitch
        surface="night"
        rowSizes={getRowSizes(selection.formation)}
        width={CARD_CONTENT_WIDTH}
        scale={PITCH_SCALE}
        style={styles.pitch}
        renderSlot={(slotIndex, slotWidth) => (
          <PlayerMarker
            player={selection.players[slotIndex] ?? null}
            width={slotWidth}
            scale={PITCH_SCALE}
            minFontSize={0}
            hasPhoto={hasPhotos}
          />
        )}
      />
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  pitch: { flex: 1 },
});
