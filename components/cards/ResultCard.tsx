import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Icon } from '@/components/ui/Icon';
import { CARD_RADIUS, NEAR_BLACK } from '@/constants/tokens';
import type { MatchSummary, SideSummary } from '@/hooks/useMatchSummary';
import type { MatchEvent } from '@/lib/api/types';
import { fitFontSize } from '@/lib/cards/fitFontSize';
import { formatResultHeading, formatShootout } from '@/lib/cards/resultText';
import { formatScore, formatStageName } from '@/lib/match/format';
import { listScorerLines } from '@/lib/match/goals';

import { CardFrame } from './CardFrame';
import { CARD_UNIT } from './cardScale';
import { CardText } from './CardText';

const SIDE_WIDTH = 104;
const SCORE_WIDTH = 108;
const SCORER_COLUMN_WIDTH = 144;
const SCORER_AREA_HEIGHT = 130;
const MAX_SCORER_SIZE = 18;
/** Line height per unit of font size, with the gap between lines. */
const SCORER_LINE_RATIO = 1.3;

interface ResultCardProps {
  summary: MatchSummary;
  events: readonly MatchEvent[];
}

export function ResultCard({ summary: { match, home, away }, events }: ResultCardProps) {
  const homeLines = listScorerLines(events, match.homeTeamId);
  const awayLines = listScorerLines(events, match.awayTeamId);
  const lineCount = Math.max(homeLines.length, awayLines.length);
  const scorerSize = Math.min(
    SCORER_AREA_HEIGHT / lineCount / SCORER_LINE_RATIO,
    ...[...homeLines, ...awayLines].map((line) =>
      fitFontSize(line, SCORER_COLUMN_WIDTH, MAX_SCORER_SIZE),
    ),
  );
  const shootout = formatShootout(match, home.name, away.name);

  return (
    <CardFrame
      title={formatResultHeading(match)}
      subtitle={`${formatStageName(match)} · ${match.city}`.toUpperCase()}
    >
      <View style={styles.panel}>
        <View style={styles.row}>
          <Side side={home} />
          <View style={styles.score}>
            <CardText size={56} fitWidth={SCORE_WIDTH}>
              {formatScore(home.goals, away.goals)}
            </CardText>
          </View>
          <Side side={away} />
        </View>
        {shootout !== null && (
          <CardText size={19} fitWidth={300} color="teamAccent">
            {shootout}
          </CardText>
        )}
        {lineCount > 0 && (
          <View style={styles.row}>
            <ScorerColumn lines={homeLines} size={scorerSize} alignItems="flex-end" />
            <View style={[styles.ball, { height: scorerSize * 1.2 * CARD_UNIT }]}>
              <Icon name="football-outline" size={14 * CARD_UNIT} color="textSecondary" />
            </View>
            <ScorerColumn lines={awayLines} size={scorerSize} alignItems="flex-start" />
          </View>
        )}
      </View>
    </CardFrame>
  );
}

function Side({ side }: { side: SideSummary }) {
  return (
    <View style={styles.side}>
      <Flag team={side.team} size={72 * CARD_UNIT} />
      <CardText size={19} style={styles.teamName}>
        {side.name}
      </CardText>
    </View>
  );
}

interface ScorerColumnProps {
  lines: string[];
  size: number;
  alignItems: 'flex-start' | 'flex-end';
}

function ScorerColumn({ lines, size, alignItems }: ScorerColumnProps) {
  return (
    <View style={[styles.scorers, { alignItems, gap: size * 0.1 * CARD_UNIT }]}>
      {lines.map((line) => (
        <CardText key={line} size={size}>
          {line}
        </CardText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14 * CARD_UNIT,
    borderRadius: CARD_RADIUS * CARD_UNIT,
    backgroundColor: NEAR_BLACK,
  },
  row: { flexDirection: 'row' },
  side: { width: SIDE_WIDTH * CARD_UNIT, alignItems: 'center', gap: 8 * CARD_UNIT },
  teamName: { textAlign: 'center' },
  score: {
    width: SCORE_WIDTH * CARD_UNIT,
    height: 72 * CARD_UNIT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ball: { width: 28 * CARD_UNIT, alignItems: 'center', justifyContent: 'center' },
  scorers: { width: SCORER_COLUMN_WIDTH * CARD_UNIT },
});
