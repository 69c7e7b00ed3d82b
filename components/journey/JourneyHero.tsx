import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { journeyStrings } from '@/constants/strings/journey';
import { matchStrings } from '@/constants/strings/match';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, textVariants } from '@/constants/tokens';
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
  const headlineWidth = width - 2 * SCREEN_MARGIN - MIN_TOUCH_SIZE;
  const fontSize = fitFontSize(headline, headlineWidth, textVariants.title.fontSize);
  return (
    <Hero style={styles.hero}>
      <StackHeader
        title={commonStrings.openJourney(team.name)}
        color="textOnTeam"
        trailing={
          journey && (
            <IconButton
              icon="share-outline"
              label={journeyStrings.share}
              color="textOnTeam"
              onPress={() =>
                navigation.navigate('CardPreview', { kind: 'JOURNEY', teamId: team.id })
              }
            />
          )
        }
      />
      <View style={styles.heading}>
        <Touchable
          aria-label={matchStrings.openSquad(team.name)}
          onPress={() => navigation.navigate('TeamSquad', { teamId: team.id })}
          style={styles.flagButton}
        >
          <Flag team={team} size={36} hasRing />
        </Touchable>
        <Text variant="title" color="textOnTeam" allowFontScaling={false} style={{ fontSize }}>
          {headline}
        </Text>
      </View>
      {isFollowed && team.eliminated && <KnockedOutBanner style={styles.banner} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 8 },
  flagButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
});
