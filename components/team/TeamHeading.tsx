import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Team } from '@/lib/api/types';

import { Flag } from './Flag';

const LONG_NAME_LENGTH = 12;

interface TeamHeadingProps {
  team: Team;
  subtitle: string;
  trailing?: ReactNode;
}

/** The flag and name at the top of a hero. */
export function TeamHeading({ team, subtitle, trailing }: TeamHeadingProps) {
  return (
    <View style={styles.row}>
      <Flag team={team} size={48} hasRing />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="title"
          color="textOnTeam"
          maxFontSizeMultiplier={1}
          style={team.name.length >= LONG_NAME_LENGTH ? styles.longName : styles.name}
        >
          {team.name}
        </Text>
        <Text variant="captionStrong" color="textOnTeam" maxFontSizeMultiplier={1.15}>
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  name: { fontSize: 30, lineHeight: 34, textTransform: 'uppercase' },
  longName: { fontSize: 24, lineHeight: 27, textTransform: 'uppercase' },
});
