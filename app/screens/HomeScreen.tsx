import { ScrollView, StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { AlertsOfferCard } from '@/components/alerts/AlertsOfferCard';
import { FixtureActions } from '@/components/home/FixtureActions';
import { HomeHero } from '@/components/home/HomeHero';
import { LatestResult } from '@/components/home/LatestResult';
import { OutlookCard } from '@/components/journey/OutlookCard';
import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { TopStories } from '@/components/news/TopStories';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useJourney } from '@/hooks/useJourney';

export function HomeScreen() {
  const { colors } = useTheme();
  const team = useFollowedTeam();
  const journeyState = useJourney(team);
  const journey = journeyState.data;

  return (
    <Screen heroColor={colors.teamPrimary}>
      <ScrollView key={team.id} refreshControl={<PullToRefresh />}>
        <HomeHero team={team} journey={journey} />
        <View style={styles.content}>
          <FreshnessNotice resource={journey && journeyState.isError ? journeyState : undefined} />
          {journey?.outlook && <OutlookCard outlook={journey.outlook} />}
          <FixtureActions team={team} />
          <LatestResult teamId={team.id} />
          <AlertsOfferCard />
          <TopStories />
        </View>
      </ScrollView>
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
