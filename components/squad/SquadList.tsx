import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { BottomInset } from '@/components/ui/BottomInset';
import { CardRow } from '@/components/ui/Card';
import { EmptyState, LoadErrorState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { squadStrings } from '@/constants/strings/squad';
import { SCREEN_MARGIN } from '@/constants/tokens';
import type { ResourceState } from '@/hooks/sync/useResource';
import { useSquad } from '@/hooks/useSquad';
import type { Player } from '@/lib/api/types';
import { groupByPosition } from '@/lib/squad/players';

import { PlayerRow } from './PlayerRow';
import { RowBadge } from './RowBadge';

/** A squad has 26 rows, so the list is not virtualised. */
export function SquadList({ teamId, header }: { teamId: number; header?: ReactNode }) {
  const squadState = useSquad(teamId);
  return (
    <ScrollView refreshControl={<PullToRefresh />}>
      {header}
      <View style={styles.body}>
        <FreshnessNotice resource={squadState} />
        <SquadGroups {...squadState} />
      </View>
      <BottomInset />
    </ScrollView>
  );
}

function SquadGroups({ data: squad, isError, refetch }: ResourceState<Player[]>) {
  if (!squad && isError) return <LoadErrorState onRetry={refetch} />;
  if (!squad) {
    return (
      <>
        <SectionHeader title={squadStrings.positions.GK.plural} />
        <ListSkeleton rowCount={3} />
        <SectionHeader title={squadStrings.positions.DF.plural} />
        <ListSkeleton rowCount={6} />
      </>
    );
  }
  if (squad.length === 0) {
    return (
      <EmptyState
        icon="shirt-outline"
        title={squadStrings.emptyTitle}
        message={squadStrings.emptyMessage}
      />
    );
  }
  return groupByPosition(squad).map(({ position, players }) => (
    <View key={position}>
      <SectionHeader title={squadStrings.positions[position].plural} />
      {players.map((player, index) => (
        <CardRow key={player.id} isFirst={index === 0} isLast={index === players.length - 1}>
          <SquadRow player={player} />
        </CardRow>
      ))}
    </View>
  ));
}

function SquadRow({ player }: { player: Player }) {
  const navigation = useNavigation();
  const goalBadge = {
    content: <RowBadge icon="football-outline" text={String(player.goals)} />,
    label: squadStrings.goalCount(player.goals),
  };
  return (
    <PlayerRow
      player={player}
      subtitle={player.club}
      badge={player.goals > 0 ? goalBadge : undefined}
      onPress={() => navigation.navigate('Player', { teamId: player.teamId, playerId: player.id })}
    />
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
