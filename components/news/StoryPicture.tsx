import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { Flag } from '@/components/team/Flag';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { NewsItem, Team } from '@/lib/api/types';

const FADE_DURATION_MS = 150;

interface StoryPictureProps {
  item: NewsItem;
  emblemSize: number;
  /** Its size and corner radii. */
  style: StyleProp<ViewStyle>;
}

/** The thumbnail, over a tile that shows while it is absent, loading or unreachable. */
export function StoryPicture({ item, emblemSize, style }: StoryPictureProps) {
  const { api } = useServices();
  const { colors } = useTheme();
  const team = useTournament().findTeam(item.teamTags[0]);

  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: colors.surfaceRaised }, style]}>
      {team && <TeamColors team={team} />}
      {team ? (
        <Flag team={team} size={emblemSize} hasRing />
      ) : (
        <Icon name="football" size={emblemSize} color="textSecondary" />
      )}
      {item.imageUrl !== null && (
        <Image
          source={api.resolveUrl(item.imageUrl)}
          recyclingKey={item.id}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.outline, style]} />
    </View>
  );
}

function TeamColors({ team }: { team: Team }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={styles.colors}
    >
      <Polygon points="0,0 100,0 100,100 0,100" fill={team.primaryColor} />
      <Polygon points="74,0 100,0 100,100 55,100" fill={team.secondaryColor} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  colors: { position: 'absolute' },
  // Keeps the edge of a white tile visible in the light theme.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: 'rgba(128, 142, 158, 0.25)',
  },
});
