import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlayerRow } from '@/components/squad/PlayerRow';
import { RowBadge } from '@/components/squad/RowBadge';
import { Flag } from '@/components/team/Flag';
import { CardRow } from '@/components/ui/Card';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { lineupStrings } from '@/constants/strings/lineup';
import { squadStrings } from '@/constants/strings/squad';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useSquad } from '@/hooks/useSquad';
import type { MatchEvent, MatchLineup, Team } from '@/lib/api/types';
import { arrangeSheet, findEntrance, listMatchMarks } from '@/lib/lineup/teamSheet';
import { formatMinute } from '@/lib/match/format';
import { findPlayer } from '@/lib/squad/players';

import { MarkerBadge } from './MarkerBadge';
import { Pitch } from './Pitch';
import { PitchSkeleton } from './PitchSkeleton';
import { PlayerMarker } from './PlayerMarker';

const ROW_HEIGHT = 90;

interface TeamSheetProps {
  team: Team;
  sheet: MatchLineup;
  events: readonly MatchEvent[];
}

export function SheetPitch({ team, sheet, events }: TeamSheetProps) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { data: squad, isError, refetch } = useSquad(team.id);
  if (!squad) return isError ? <LoadErrorState onRetry={refetch} /> : <PitchSkeleton />;

  const { rowSizes, players } = arrangeSheet(sheet, squad);
  const captain = findPlayer(squad, sheet.captainPlayerId);

  function renderSlot(slotIndex: number, slotWidth: number) {
    const player = players[slotIndex];
    if (!player) return <PlayerMarker player={null} width={slotWidth} />;
    const marks = listMatchMarks(events, player.id);
    return (
      <Touchable
        aria-label={[player.name, ...marks.map((mark) => lineupStrings.marks[mark])].join(', ')}
        onPress={() => navigation.navigate('Player', { teamId: team.id, playerId: player.id })}
      >
        <PlayerMarker player={player} width={slotWidth}>
          {marks.map((mark) => (
            <MarkerBadge key={mark} kind={mark} />
          ))}
        </PlayerMarker>
      </Touchable>
    );
  }

  return (
    <View>
      <View accessible role="heading" style={styles.heading}>
        <Flag team={team} size={32} />
        <View style={styles.names}>
          <Text variant="bodyStrong">{team.name}</Text>
          {captain && (
            <Text variant="caption" color="textSecondary">
              {lineupStrings.captain(captain.shortName)}
            </Text>
          )}
        </View>
        <Text variant="score">{sheet.formation}</Text>
      </View>
      <Pitch
        rowSizes={rowSizes}
        width={width - 2 * SCREEN_MARGIN}
        renderSlot={renderSlot}
        style={{ height: rowSizes.length * ROW_HEIGHT + 16 }}
      />
      <Text variant="micro" color="textSecondary" isCentered style={styles.footnote}>
        {lineupStrings.approximatePositions}
      </Text>
    </View>
  );
}

export function SheetBench({ team, sheet, events }: TeamSheetProps) {
  const navigation = useNavigation();
  const squad = useSquad(team.id).data ?? [];
  const substitutes = squad
    .filter((player) => sheet.benchPlayerIds.includes(player.id))
    .map((player) => ({ player, entrance: findEntrance(events, player.id) }))
    .sort((first, second) => Number(!first.entrance) - Number(!second.entrance));
  if (substitutes.length === 0) return null;

  return (
    <View>
      <SectionHeader title={lineupStrings.bench(team.name)} />
      {substitutes.map(({ player, entrance }, index) => {
        const minute = entrance && formatMinute(entrance.minute, entrance.extra);
        const badge = minute
          ? {
              content: <RowBadge icon="arrow-up" text={minute} iconColor="statusLive" />,
              label: lineupStrings.substitutedOn(minute),
            }
          : undefined;
        return (
          <CardRow key={player.id} isFirst={index === 0} isLast={index === substitutes.length - 1}>
            <PlayerRow
              player={player}
              subtitle={squadStrings.positions[player.position].singular}
              badge={badge}
              hasChevron={!badge}
              onPress={() =>
                navigation.navigate('Player', { teamId: team.id, playerId: player.id })
              }
            />
          </CardRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 2,
    paddingTop: 16,
    paddingBottom: 10,
  },
  names: { flex: 1 },
  footnote: { marginTop: 6 },
});
