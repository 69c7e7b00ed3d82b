import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CardIcon } from '@/components/match/CardIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { matchStrings } from '@/constants/strings/match';
import { matchCentreStrings } from '@/constants/strings/matchCentre';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Match, MatchEvent } from '@/lib/api/types';
import { formatMinute } from '@/lib/match/format';
import { isValidGoal } from '@/lib/match/goals';
import { describeEvent } from '@/lib/match/timeline';

interface EventRowProps {
  match: Match;
  event: MatchEvent;
  /** In place of the minute, for a shoot-out kick. */
  shootoutScore?: string;
}

/** The home team's events start at the left edge, and the away team's at the right. */
export function EventRow({ match, event, shootoutScore }: EventRowProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const teamName = useTournament().findTeam(event.teamId)?.name;
  const { playerId } = event;
  const isHome = event.teamId === match.homeTeamId;
  const isEmphasized = isValidGoal(event);
  const isCard = event.type === 'YELLOW' || event.type === 'RED';
  const title = event.playerName || (isCard ? matchCentreStrings.teamOfficial : teamName);
  const details = describeEvent(event);
  const alignment = !isHome && styles.rightAligned;

  const spokenParts = new Set([
    shootoutScore ?? matchStrings.spokenMinute(event.minute, event.extra),
    teamName,
    event.type === 'YELLOW' || event.type === 'SUB' ? matchCentreStrings.events[event.type] : title,
    title,
    ...details,
  ]);
  const rowProps = {
    'aria-label': [...spokenParts].join(', '),
    style: [
      styles.row,
      !isHome && styles.awayRow,
      isEmphasized && { backgroundColor: colors.surfaceRaised },
    ],
  };
  const content = (
    <>
      <Text
        variant="figure"
        color={isEmphasized ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
        isCentered
        style={styles.minute}
      >
        {shootoutScore ?? formatMinute(event.minute, event.extra)}
      </Text>
      <View style={styles.icon}>
        <EventIcon event={event} />
      </View>
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={event.isCancelled ? 'textSecondary' : 'textPrimary'}
          style={[alignment, event.isCancelled && styles.cancelled]}
        >
          {title}
        </Text>
        {details.map((line) => (
          <Text key={line} variant="caption" color="textSecondary" style={alignment}>
            {line}
          </Text>
        ))}
      </View>
    </>
  );

  // An own goal is credited to one team and scored by a player of the other.
  const playsForHome = isHome !== (event.type === 'OWN_GOAL');
  const teamId = playsForHome ? match.homeTeamId : match.awayTeamId;
  if (playerId === null || teamId === null) {
    return (
      <View accessible {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...rowProps}
      pressedScale={1}
      onPress={() => navigation.navigate('Player', { teamId, playerId })}
    >
      {content}
    </Touchable>
  );
}

function EventIcon({ event }: { event: MatchEvent }) {
  if (event.isCancelled) return <Icon name="football-outline" color="textSecondary" />;
  switch (event.type) {
    case 'GOAL':
    case 'PENALTY_GOAL':
      return <Icon name="football" />;
    case 'OWN_GOAL':
      return <Icon name="football" color="statusError" />;
    case 'YELLOW':
      return <CardIcon color="yellow" />;
    case 'RED':
      return <CardIcon color="red" />;
    case 'SUB':
      return <Icon name="swap-vertical" color="statusLive" />;
    case 'VAR_DISALLOWED':
      return <Icon name="tv-outline" color="statusWarning" />;
    case 'SHOOTOUT_GOAL':
      return <Icon name="checkmark-circle" color="statusLive" />;
    case 'SHOOTOUT_MISS':
      return <Icon name="close-circle" color="statusError" />;
  }
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: 13,
  },
  awayRow: { flexDirection: 'row-reverse' },
  minute: { minWidth: 50 },
  icon: { width: 26, alignItems: 'center' },
  texts: { flex: 1 },
  rightAligned: { textAlign: 'right' },
  cancelled: { textDecorationLine: 'line-through' },
});
