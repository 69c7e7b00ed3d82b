import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Hero } from '@/components/ui/Hero';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { squadStrings } from '@/constants/strings/squad';
import { SCREEN_MARGIN } from '@/constants/tokens';
import type { Player, Team } from '@/lib/api/types';

import { PlayerAvatar } from './PlayerAvatar';

export function PlayerHero({ player, team }: { player: Player; team: Team }) {
  const details = [
    squadStrings.positions[player.position].singular,
    squadStrings.age(player.age),
    player.club,
  ];
  return (
    <Hero style={styles.hero}>
      {player.number !== null && (
        <Text
          aria-label={squadStrings.shirtNumber(player.number)}
          variant="display"
          color="textOnTeam"
          allowFontScaling={false}
          style={styles.number}
        >
          {player.number}
        </Text>
      )}
      <StackHeader color="textOnTeam" />
      <View style={styles.content}>
        <PlayerAvatar player={player} size={100} isOnHero />
        <Text role="heading" variant="title" color="textOnTeam" style={styles.name}>
          {player.name}
        </Text>
        <View style={styles.details}>
          <Flag team={team} size={22} hasRing />
          <Text variant="bodyStrong" color="textOnTeam" style={styles.detailsText}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  number: {
    position: 'absolute',
    top: -18,
    right: 14,
    fontSize: 170,
    lineHeight: 204,
    opacity: 0.22,
  },
  content: { paddingHorizontal: SCREEN_MARGIN },
  name: { marginTop: 10, lineHeight: 38 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 4 },
  detailsText: { flex: 1 },
});
