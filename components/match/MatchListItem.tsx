import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { matchStrings } from '@/constants/strings/match';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { type SideSummary, useMatchSummary } from '@/hooks/useMatchSummary';
import type { Match } from '@/lib/api/types';
import { formatMatchStatus, formatScore } from '@/lib/match/format';
import { hasStarted, isInProgress } from '@/lib/match/status';

import { CardIcon } from './CardIcon';

const BASE_HEIGHT = 68;
const FLAG_SIZE = 26;
const MAX_FONT_SCALE = 1.3;
/** "New York/New Jersey" and the longest placeholders must fit the row's fixed height. */
const MAX_CAPTION_FONT_SCALE = 1.1;
/** Below this width per unit of font scale, a name no longer fits beside its flag. */
const MIN_INLINE_WIDTH = 360;
const TEXT_ALIGNMENTS = { row: 'left', 'row-reverse': 'right', column: 'center' } as const;

/** A fixed height lets a list open at any row without measuring the rows above it. */
export function useMatchListItemLayout(): { height: number; isStacked: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const isStacked = width / scale < MIN_INLINE_WIDTH;
  return { height: Math.round((isStacked ? BASE_HEIGHT + 12 : BASE_HEIGHT) * scale), isStacked };
}

interface MatchListItemProps {
  match: Match;
  isHighlighted?: boolean;
}

/** The row opens the Match centre, and a team's name opens its squad. */
export const MatchListItem = memo(function MatchListItem({
  match,
  isHighlighted,
}: MatchListItemProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { height, isStacked } = useMatchListItemLayout();
  const summary = useMatchSummary(match);
  const { home, away } = summary;
  const squadActions = [home.team, away.team].flatMap((team) =>
    team ? [{ name: String(team.id), label: matchStrings.openSquad(team.name) }] : [],
  );

  return (
    <Touchable
      aria-label={summary.spokenLabel}
      accessibilityActions={squadActions}
      onAccessibilityAction={({ nativeEvent }) =>
        navigation.navigate('TeamSquad', { teamId: Number(nativeEvent.actionName) })
      }
      onPress={() => navigation.navigate('MatchCentre', { matchId: match.id })}
      pressedScale={1}
      style={[styles.row, { height }, isHighlighted && { backgroundColor: colors.teamTint }]}
    >
      {isHighlighted && <View style={[styles.marker, { backgroundColor: colors.teamLine }]} />}
      <RowSide side={home} direction={isStacked ? 'column' : 'row-reverse'} />
      <RowScore match={summary.match} />
      <RowSide side={away} direction={isStacked ? 'column' : 'row'} />
    </Touchable>
  );
});

function RowScore({ match }: { match: Match }) {
  const formatter = useDateFormatter();
  const isLive = isInProgress(match);
  const [time, dayPeriod] = formatter.formatTime(match.kickoffUtc).split(/\s/);
  return (
    <View style={styles.score}>
      <Text
        variant="score"
        color={isLive ? 'statusLive' : 'textPrimary'}
        numberOfLines={1}
        style={match.status === 'POSTPONED' && styles.postponedTime}
      >
        {hasStarted(match) ? formatScore(match.homeGoals, match.awayGoals) : time}
        {!hasStarted(match) && dayPeriod && <Text variant="micro"> {dayPeriod}</Text>}
      </Text>
      <Text
        variant="micro"
        color={isLive ? 'statusLive' : 'textSecondary'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        isCentered
      >
        {match.status === 'SCHEDULED' ? match.city : formatMatchStatus(match)}
      </Text>
    </View>
  );
}

type Direction = keyof typeof TEXT_ALIGNMENTS;

interface RowSideProps {
  side: SideSummary;
  direction: Direction;
}

function RowSide({ side, direction }: RowSideProps) {
  const navigation = useNavigation();
  const { team, name, hasLost, redCardCount } = side;
  if (!team) return <UndecidedSide name={name} direction={direction} />;

  const isStacked = direction === 'column';
  return (
    <View style={[styles.side, { flexDirection: direction }]}>
      <Touchable
        role="link"
        aria-label={matchStrings.openSquad(name)}
        onPress={() => navigation.navigate('TeamSquad', { teamId: team.id })}
        style={[styles.link, { flexDirection: direction, gap: isStacked ? 3 : 8 }]}
      >
        <View>
          <Flag team={team} size={FLAG_SIZE} />
          <View style={styles.redCards}>
            {Array.from({ length: redCardCount }, (_, cardIndex) => (
              <CardIcon key={cardIndex} color="red" height={11} />
            ))}
          </View>
        </View>
        <Text
          variant={isStacked ? 'captionStrong' : 'bodyStrong'}
          color={hasLost ? 'textSecondary' : 'textPrimary'}
          numberOfLines={isStacked ? 2 : 3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.name, { textAlign: TEXT_ALIGNMENTS[direction] }]}
        >
          {name}
        </Text>
      </Touchable>
    </View>
  );
}

/** When stacked, a placeholder such as "Belgium or Senegal" also takes the flag's space. */
function UndecidedSide({ name, direction }: { name: string; direction: Direction }) {
  const isStacked = direction === 'column';
  return (
    <View style={[styles.side, styles.undecidedSide, { flexDirection: direction }]}>
      {!isStacked && <Flag team={undefined} size={FLAG_SIZE} />}
      <Text
        variant="captionStrong"
        color="textSecondary"
        numberOfLines={isStacked ? 4 : 3}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        style={[styles.name, { textAlign: TEXT_ALIGNMENTS[direction] }]}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  score: { width: 84, alignItems: 'center' },
  postponedTime: { textDecorationLine: 'line-through' },
  side: { flex: 1, alignItems: 'center' },
  undecidedSide: { gap: 8 },
  link: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', flexShrink: 1, alignItems: 'center' },
  redCards: { position: 'absolute', top: -4, right: -3, flexDirection: 'row', gap: 1 },
  name: { flexShrink: 1 },
});
