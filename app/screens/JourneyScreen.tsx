import { ScrollView, StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { JourneyContent } from '@/components/journey/JourneyContent';
import { JourneyHero } from '@/components/journey/JourneyHero';
import { KnockedOutBanner } from '@/components/journey/KnockedOutBanner';
import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useJourney } from '@/hooks/useJourney';
import type { Team } from '@/lib/api/types';

export function JourneyScreen({ route }: RootScreenProps<'Journey'>) {
  const { teamId } = route.params;
  const team = useTournament().findTeam(teamId);
  if (!team) throw new Error(`Journey teamId ${teamId} is not in the tournament`);
  return (
    <ThemeProvider team={team}>
      <TeamJourney team={team} />
    </ThemeProvider>
  );
}

function TeamJourney({ team }: { team: Team }) {
  const { colors } = useTheme();
  const isFollowed = useFollowedTeam().id === team.id;
  const journeyState = useJourney(team);
  return (
    <Screen heroColor={colors.teamPrimary} isHeroFixed>
      <JourneyHero team={team} journey={journeyState.data} />
      <ScrollView refreshControl={<PullToRefresh />} contentContainerStyle={styles.content}>
        {journeyState.data && <FreshnessNotice resource={journeyState} />}
        {isFollowed && team.eliminated && <KnockedOutBanner style={styles.banner} />}
        <JourneyContent team={team} state={journeyState} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  banner: { marginTop: 14 },
});
