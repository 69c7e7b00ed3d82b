import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { matchStrings } from '@/constants/strings/match';
import { OUTCOME_FILLS, WHITE } from '@/constants/tokens';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useLatestMatch } from '@/hooks/useLive';
import type { Match } from '@/lib/api/types';
import { formatStepCaption } from '@/lib/cards/formatStepCaption';
import type { JourneyStep } from '@/lib/journey/types';
import { formatScore } from '@/lib/match/format';
import { orientScore } from '@/lib/match/orientScore';
import { getTeamPerspective, type Outcome } from '@/lib/match/outcome';
import { hasStarted, isInProgress } from '@/lib/match/status';

import { CARD_UNIT } from './cardScale';
import { CardText } from './CardText';

/** Sizes are in grid units, for a row of this height. A taller row enlarges them. */
const BASE_ROW_HEIGHT = 36;
const MAX_SCALE = 1.45;
const ROW_WIDTH = 300;
/** The flag, the score or the date, and the gaps beside them. */
const FIXED_WIDTH = 112;
const DATE_WIDTH = 70;

interface JourneyCardRowProps {
  step: JourneyStep;
  match: Match;
  teamId: number;
  /** In grid units. */
  height: number;
  isFirst: boolean;
  isLast: boolean;
}

/** One match with the team's own goals first. A projected opponent is never named. */
export function JourneyCardRow(props: JourneyCardRowProps) {
  const { step, teamId, height, isFirst, isLast } = props;
  const formatter = useDateFormatter();
  const { colors } = useTheme();
  const opponent = useTournament().findTeam(step.opponentTeamId);
  const latestMatch = useLatestMatch(props.match);
  const { side, outcome } = getTeamPerspective(latestMatch, teamId);
  const match = orientScore(latestMatch, side);
  const scale = Math.min(height / BASE_ROW_HEIGHT, MAX_SCALE);
  const unit = scale * CARD_UNIT;
  const textWidth = ROW_WIDTH - FIXED_WIDTH * scale;
  const lineStyle = [styles.line, { backgroundColor: colors.teamLine }];

  return (
    <View style={[styles.row, { height: height * CARD_UNIT, gap: 8 * unit }]}>
      <View style={styles.rail}>
        <View style={[lineStyle, isFirst && styles.hidden]} />
        <Flag team={opponent} size={26 * unit} />
        <View style={[lineStyle, isLast && styles.hidden]} />
      </View>
      <View style={styles.texts}>
        <CardText size={16 * scale} fitWidth={textWidth}>
          {opponent?.name ?? step.opponentPlaceholder ?? matchStrings.undecidedTeam}
        </CardText>
        <CardText
          size={Math.min(11 * scale, 14)}
          fitWidth={textWidth}
          color={isInProgress(match) ? 'statusLive' : 'textSecondary'}
        >
          {formatStepCaption(match)}
        </CardText>
      </View>
      {hasStarted(match) && (
        <CardText size={21 * scale} color={isInProgress(match) ? 'statusLive' : 'textPrimary'}>
          {formatScore(match.homeGoals, match.awayGoals)}
        </CardText>
      )}
      {outcome && <OutcomeMark outcome={outcome} scale={scale} />}
      {match.status === 'SCHEDULED' && (
        <CardText
          size={13 * scale}
          fitWidth={DATE_WIDTH * scale}
          color={step.state === 'NEXT' ? 'teamAccent' : 'textSecondary'}
        >
          {formatter.formatDay(match.kickoffUtc)}
        </CardText>
      )}
    </View>
  );
}

function OutcomeMark({ outcome, scale }: { outcome: Outcome; scale: number }) {
  const size = 18 * scale * CARD_UNIT;
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.mark, shape, { backgroundColor: OUTCOME_FILLS[outcome] }]}>
      <CardText size={11 * scale} style={styles.markLetter}>
        {matchStrings.outcomes[outcome].short}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 3 * CARD_UNIT },
  hidden: { opacity: 0 },
  texts: { flex: 1 },
  mark: { alignItems: 'center', justifyContent: 'center' },
  markLetter: { color: WHITE },
});
