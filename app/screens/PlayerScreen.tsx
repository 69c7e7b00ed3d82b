import { ScrollView, StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { PlayerGoals } from '@/components/squad/PlayerGoals';
import { PlayerHero } from '@/components/squad/PlayerHero';
import { PlayerTotals } from '@/components/squad/PlayerTotals';
import { SquadPlaceholder } from '@/components/squad/SquadPlaceholder';
import { TeamScope } from '@/components/squad/TeamScope';
import { BottomInset } from '@/components/ui/BottomInset';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { squadStrings } from '@/constants/strings/squad';
import { CARD_RADIUS, SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useSquad } from '@/hooks/useSquad';
import type { Team } from '@/lib/api/types';
import { findPlayer } from '@/lib/squad/players';

export function PlayerScreen({ route }: RootScreenProps<'Player'>) {
  const { teamId, playerId } = route.params;
  return (
    <TeamScope teamId={teamId}>
      {(team) => <PlayerProfile team={team} playerId={playerId} />}
    </TeamScope>
  );
}

function PlayerProfile({ team, playerId }: { team: Team; playerId: number }) {
  const { colors } = useTheme();
  const squadState = useSquad(team.id);
  const player = findPlayer(squadState.data ?? [], playerId);

  if (!player) {
    return (
      <Screen>
        <StackHeader title={team.name} />
        {squadState.data ? (
          <EmptyState
            icon="person-outline"
            title={squadStrings.playerMissingTitle}
            message={squadStrings.playerMissingMessage}
          />
        ) : (
          <SquadPlaceholder squadState={squadState} skeleton={<ProfileSkeleton />} />
        )}
      </Screen>
    );
  }
  return (
    <Screen heroColor={colors.teamPrimary}>
      <ScrollView refreshControl={<PullToRefresh />}>
        <PlayerHero player={player} team={team} />
        <View style={styles.body}>
          <FreshnessNotice resource={squadState} />
          <PlayerTotals player={player} />
          <PlayerGoals player={player} />
        </View>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

function ProfileSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={100} height={100} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="100%" height={172} radius={CARD_RADIUS} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  skeleton: { gap: 16 },
});
