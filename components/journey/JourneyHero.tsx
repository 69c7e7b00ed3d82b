import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Hero } from '@/components/ui/Hero';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { matchStrings } from '@/constants/strings/match';
import { SCREEN_MARGIN, textVariants } from '@/constants/tokens';
import { useFollowedTeam } from '@/hooks/useFollowState';
import type { Journey, Team } from '@/lib/api/types';
import { fitFontSize } from '@/lib/cards/fitFontSize';
import { formatJourneyHeadline } from '@/lib/journey/format';

import { KnockedOutBanner } from './KnockedOutBanner';

export function JourneyHero({ team, journey }: { team: Team; journey: Journey | undefined }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isFollowed = useFollowedTeam().id === team.id;
  const headline = formatJourneyHeadline(journey, team);
  const fontSize = fitFontSize(headline, width - 2 * SCREEN_MARGIN, textVariants.title.fontSize);
  return (
    <Hero style={styles.hero}>
      <StackHeader
        title={commonStrings.openJourney(team.name)}
        color="textOnTeam"
        trailing={
          <Touchable
            aria-label={matchStrings.openSquad(team.name)}
            onPress={() => navigation.navigate('TeamSquad', { teamId: team.id })}
            style={styles.flagButton}
          >
            <Flag team={team} size={32} hasRing />
          </Touchable>
        }
      />
      <Text
        variant="title"
        color="textOnTeam"
        allowFontScaling={false}
        style={[styles.headline, { fontSize }]}
      >
        {headline}
      </Text>
      {isFollowed && team.eliminated && <KnockedOutBanner style={styles.banner} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 8 },
  flagButton: { padding: 6, marginRight: 4 },
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
  headline: { paddingHorizontal: SCREEN_MARGIN },
});
