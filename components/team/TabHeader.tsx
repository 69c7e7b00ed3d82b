import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useFollowedTeam } from '@/hooks/useFollowState';

import { Flag } from './Flag';
import { SettingsButton } from './SettingsButton';

/** The large title of a tab without a hero, with the followed nation's flag and Settings. */
export function TabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const team = useFollowedTeam();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Touchable
        aria-label={commonStrings.openJourney(team.name)}
        onPress={() => navigation.navigate('Journey', { teamId: team.id })}
        style={styles.flagButton}
      >
        <Flag team={team} size={34} />
      </Touchable>
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 10,
  },
  title: { flex: 1 },
  flagButton: { padding: 5 },
});
