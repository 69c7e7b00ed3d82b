import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Player } from '@/lib/api/types';
import { getInitials } from '@/lib/squad/players';

interface PlayerAvatarProps {
  player: Player;
  size: number;
  /** Swaps the fill and text colours, and adds a ring. */
  isOnHero?: boolean;
}

/** Initials in team colours, which the photo replaces only once it has loaded. */
export function PlayerAvatar({ player, size, isOnHero }: PlayerAvatarProps) {
  const { api } = useServices();
  const { colors } = useTheme();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const { photoUrl } = player;
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const backgroundColor = isOnHero ? colors.textOnTeam : colors.teamPrimary;

  return (
    <View aria-hidden style={[circle, styles.avatar, { backgroundColor }]}>
      {(photoUrl === null || photoUrl !== loadedUrl) && (
        <Text
          variant="figure"
          color={isOnHero ? 'teamPrimary' : 'textOnTeam'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {getInitials(player.name)}
        </Text>
      )}
      {photoUrl !== null && (
        <Image
          testID="player-photo"
          source={api.resolveUrl(photoUrl)}
          contentPosition="top"
          onLoad={() => setLoadedUrl(photoUrl)}
          style={[circle, styles.photo]}
        />
      )}
      <View
        style={[
          circle,
          styles.outline,
          isOnHero && { borderWidth: 3, borderColor: colors.teamSecondary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
  outline: { position: 'absolute', borderWidth: 1, borderColor: 'rgba(128, 142, 158, 0.4)' },
});
