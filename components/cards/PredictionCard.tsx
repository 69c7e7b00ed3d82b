import { StyleSheet, View } from 'react-native';

import { MarkerBadge } from '@/components/lineup/MarkerBadge';
import { Pitch } from '@/components/lineup/Pitch';
import { PlayerMarker } from '@/components/lineup/PlayerMarker';
import { STARTER_COUNT } from '@/constants/formations';
import { cardStrings } from '@/constants/strings/cards';
import { lineupStrings } from '@/constants/strings/lineup';
import { CARD_RADIUS, NEAR_BLACK } from '@/constants/tokens';
import type { Player, Team } from '@/lib/api/types';
import { getRowSizes } from '@/lib/lineup/pitchLayout';
import type { PredictionScore } from '@/lib/lineup/prediction';
import { type Lineup, resolveLineup } from '@/lib/lineup/storedLineups';
import { listShortNames } from '@/lib/squad/players';

import { CardFrame } from './CardFrame';
import { CARD_CONTENT_WIDTH, CARD_UNIT } from './cardScale';
import { CardText } from './CardText';

const PITCH_SCALE = 0.78 * CARD_UNIT;
/** Two lines of the panel, less the room that a line break can waste. */
const MISSED_TEXT_WIDTH = 520;

interface PredictionCardProps {
  team: Team;
  subtitle: string;
  squad: readonly Player[];
  lineup: Lineup;
  score: PredictionScore;
}

export function PredictionCard({ team, subtitle, squad, lineup, score }: PredictionCardProps) {
  const { players } = resolveLineup(lineup, squad);
  const scoreText = lineupStrings.prediction.score(score.correctPlayerIds.length, STARTER_COUNT);
  const missedNames = listShortNames(squad, score.missedPlayerIds);

  function renderSlot(slotIndex: number, slotWidth: number) {
    const player = players[slotIndex] ?? null;
    const isCorrect = score.correctPlayerIds.includes(lineup.slots[slotIndex]?.playerId ?? -1);
    return (
      <PlayerMarker player={player} width={slotWidth} scale={PITCH_SCALE} minFontSize={0}>
        <MarkerBadge kind={isCorrect ? 'correct' : 'wrong'} scale={PITCH_SCALE} />
      </PlayerMarker>
    );
  }

  return (
    <CardFrame
      team={team}
      title={cardStrings.predictionTitle(scoreText)}
      subtitle={subtitle}
      formation={lineup.formation}
    >
      <View style={styles.panel}>
        <Pitch
          surface="night"
          rowSizes={getRowSizes(lineup.formation)}
          width={CARD_CONTENT_WIDTH}
          scale={PITCH_SCALE}
          renderSlot={renderSlot}
          style={styles.pitch}
        />
        <View style={styles.missed}>
          <CardText size={15} fitWidth={MISSED_TEXT_WIDTH} style={styles.missedText}>
            {missedNames.length > 0
              ? cardStrings.missed(missedNames.join(', '))
              : lineupStrings.prediction.perfect}
          </CardText>
        </View>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: CARD_RADIUS * CARD_UNIT, backgroundColor: NEAR_BLACK },
  pitch: { flex: 1 },
  missed: {
    height: 42 * CARD_UNIT,
    justifyContent: 'center',
    paddingHorizontal: 12 * CARD_UNIT,
    paddingBottom: 6 * CARD_UNIT,
  },
  missedText: { textAlign: 'center' },
});
