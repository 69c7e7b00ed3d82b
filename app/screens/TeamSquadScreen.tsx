import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { PickLineupButton } from '@/components/squad/PickLineupButton';
import { SquadHeading } from '@/components/squad/SquadHeading';
import { SquadList } from '@/components/squad/SquadList';
import { TeamScope } from '@/components/squad/TeamScope';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { squadStrings } from '@/constants/strings/squad';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useFollowedTeam } from '@/hooks/useFollowState';
import type { Team } from '@/lib/api/types';

export function TeamSquadScreen({ route }: RootScreenProps<'TeamSquad'>) {
  return <TeamScope teamId={route.params.teamId}>{(team) => <TeamSquad team={team} />}</TeamScope>;
}

function TeamSquad({ team }: { team: Team }) {
  const { colors } = useTheme();
  const isFollowed = useFollowedTeam().id === team.id;
  return (
    <Screen heroColor={colors.teamPrimary}>
      <Hero style={styles.hero}>
        <StackHeader title={squadStrings.title} color="textOnTeam" />
        <View style={styles.heading}>
          <SquadHeading team={team} />
          {isFollowed && <PickLineupButton />}
        </View>
      </Hero>
      <SquadList teamId={team.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  heading: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});
