import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { pickerStrings } from '@/constants/strings/picker';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTournament } from '@/contexts/TournamentContext';
import type { Team } from '@/lib/api/types';
import { searchTeams } from '@/lib/team/searchTeams';

import { NationTile } from './NationTile';
import { TILE_GAP, useTileWidth } from './useTileWidth';

interface NationGridProps {
  /** Set in switch mode, where the teams that are still in come first. */
  followedTeamId?: number;
  onSelect: (teamId: number) => void;
}

export function NationGrid({ followedTeamId, onSelect }: NationGridProps) {
  const [query, setQuery] = useState('');
  const { bottom } = useSafeAreaInsets();
  const tileWidth = useTileWidth();
  const allTeams = useTournament().teams;
  const teams = searchTeams(allTeams, query);
  const isGrouped =
    followedTeamId !== undefined && query.trim() === '' && teams.some((team) => team.eliminated);

  function renderTiles(tileTeams: Team[]) {
    return (
      <View style={styles.grid}>
        {tileTeams.map((team) => (
          <NationTile
            key={team.id}
            team={team}
            width={tileWidth}
            isFollowed={team.id === followedTeamId}
            onSelect={onSelect}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={pickerStrings.searchLabel}
          placeholder={pickerStrings.searchPlaceholder(allTeams.length)}
          value={query}
          onChange={setQuery}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: SCREEN_MARGIN + bottom,
        }}
      >
        {isGrouped ? (
          <>
            <SectionHeader title={pickerStrings.stillIn} style={styles.firstHeader} />
            {renderTiles(teams.filter((team) => !team.eliminated))}
            <SectionHeader title={pickerStrings.knockedOut} />
            {renderTiles(teams.filter((team) => team.eliminated))}
          </>
        ) : (
          renderTiles(teams)
        )}
        {teams.length === 0 && (
          <EmptyState
            icon="search"
            title={pickerStrings.noMatchTitle(query.trim())}
            message={pickerStrings.noMatchMessage}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  firstHeader: { marginTop: -10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
