import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { DeleteLineupSheet } from '@/components/lineup/DeleteLineupSheet';
import { SavedLineupCard } from '@/components/lineup/SavedLineupCard';
import { Flag } from '@/components/team/Flag';
import { BottomInset } from '@/components/ui/BottomInset';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { lineupStrings } from '@/constants/strings/lineup';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useStoredValue } from '@/hooks/useStoredValue';
import { type Lineup, listLineups, storedLineups } from '@/lib/lineup/storedLineups';

export function SavedLineupsScreen({ navigation }: RootScreenProps<'SavedLineups'>) {
  const { findTeam } = useTournament();
  const followedTeam = useFollowedTeam();
  const [state] = useStoredValue(storedLineups);
  const [lineupToDelete, setLineupToDelete] = useState<Lineup>();
  const lineups = listLineups(state);
  const teamIds = new Set([followedTeam.id, ...lineups.map((lineup) => lineup.teamId)]);
  const sections = [...teamIds].flatMap((teamId) => {
    const team = findTeam(teamId);
    const data = lineups.filter((lineup) => lineup.teamId === teamId);
    return team && data.length > 0 ? [{ key: team.code, team, data }] : [];
  });

  function openLineup(teamId: number, lineupId: string): void {
    navigation.popTo('LineupBuilder', { teamId, lineupId });
  }

  const newLineupAction = {
    label: lineupStrings.newLineup,
    onPress: () => openLineup(followedTeam.id, randomUUID()),
  };

  return (
    <Screen>
      <StackHeader
        title={lineupStrings.savedLineups}
        trailing={lineups.length > 0 && <IconButton icon="add" {...newLineupAction} />}
      />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({ section: { team } }) => (
          <SectionHeader title={team.name} trailing={<Flag team={team} size={22} />} />
        )}
        renderItem={({ item: lineup, section: { team } }) => (
          <ThemeProvider team={team}>
            <SavedLineupCard
              lineup={lineup}
              isDraft={state.drafts.includes(lineup)}
              onOpen={() => openLineup(team.id, lineup.id)}
              onDelete={() => setLineupToDelete(lineup)}
            />
          </ThemeProvider>
        )}
        ListFooterComponent={BottomInset}
        ListEmptyComponent={
          <EmptyState
            icon="shirt-outline"
            title={lineupStrings.noLineupsTitle}
            message={lineupStrings.noLineupsMessage}
            action={newLineupAction}
          />
        }
      />
      {lineupToDelete && (
        <DeleteLineupSheet lineup={lineupToDelete} onClose={() => setLineupToDelete(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
