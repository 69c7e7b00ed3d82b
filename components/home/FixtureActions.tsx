import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AddToCalendarButton } from '@/components/calendar/AddToCalendarButton';
import { Button } from '@/components/ui/Button';
import { lineupStrings } from '@/constants/strings/lineup';
import { useTournament } from '@/contexts/TournamentContext';
import type { Team } from '@/lib/api/types';
import { findCurrentMatch, findDecidedFinal } from '@/lib/match/teamMatches';

/** Shown while the team has a match to play, or may still get one. */
export function FixtureActions({ team }: { team: Team }) {
  const navigation = useNavigation();
  const { matches } = useTournament();
  const hasFinished = team.eliminated || findDecidedFinal(matches) !== undefined;
  if (hasFinished && !findCurrentMatch(matches, team.id)) return null;

  return (
    <View style={styles.actions}>
      <AddToCalendarButton style={styles.action} />
      <Button
        variant="secondary"
        icon="shirt-outline"
        label={lineupStrings.pickLineup}
        onPress={() => navigation.navigate('LineupBuilder')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
