import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { JourneyContent } from '@/components/journey/JourneyContent';
import { JourneyHero } from '@/components/journey/JourneyHero';
import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { BottomInset } from '@/components/ui/BottomInset';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useJourney } from '@/hooks/useJourney';
import type { Stage, Team } from '@/lib/api/types';

/** Their steps are below the first screenful. */
const LATE_STAGES: readonly Stage[] = ['SF', 'THIRD', 'FINAL'];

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
  const journeyState = useJourney(team);
  const scrollRef = useRef<ScrollView>(null);
  const isPositioned = useRef(false);

  function scrollToNextStep(): void {
    if (!journeyState.data || isPositioned.current) return;
    isPositioned.current = true;
    const nextStep = journeyState.data.steps.find(({ state }) => state === 'NEXT');
    if (nextStep && LATE_STAGES.includes(nextStep.stage)) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen heroColor={colors.teamPrimary} isHeroFixed>
      <JourneyHero team={team} journey={journeyState.data} />
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToNextStep}
        refreshControl={<PullToRefresh />}
        contentContainerStyle={styles.content}
      >
        {journeyState.data && <FreshnessNotice resource={journeyState} />}
        <JourneyContent team={team} state={journeyState} />
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
