import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { LiveDot } from '@/components/live/LiveDot';
import { MatchDayList } from '@/components/match/MatchDayList';
import { NothingLiveState } from '@/components/match/NothingLiveState';
import { TabHeader } from '@/components/team/TabHeader';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { matchesStrings } from '@/constants/strings/matches';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTournament } from '@/contexts/TournamentContext';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useLiveMatches } from '@/hooks/useLive';
import { listTeamMatches } from '@/lib/match/teamMatches';

type MatchFilter = keyof typeof matchesStrings.filters;

export function MatchesScreen() {
  const [filter, setFilter] = useState<MatchFilter>('ALL');
  const team = useFollowedTeam();
  const { matches } = useTournament();
  const liveMatches = useLiveMatches();
  const hasLiveMatch = liveMatches.length > 0;
  const { filters } = matchesStrings;
  const matchesByFilter = {
    MY_TEAM: listTeamMatches(matches, team.id),
    LIVE: liveMatches,
    ALL: matches,
  };

  function getChipProps(value: MatchFilter) {
    return { isSelected: filter === value, onPress: () => setFilter(value) };
  }

  return (
    <Screen>
      <TabHeader title={commonStrings.tabs.Matches} />
      <View role="radiogroup" style={styles.filters}>
        <Chip label={filters.MY_TEAM} {...getChipProps('MY_TEAM')} />
        <Chip
          label={hasLiveMatch ? `${filters.LIVE} ${liveMatches.length}` : filters.LIVE}
          leading={
            hasLiveMatch && <LiveDot color={filter === 'LIVE' ? 'textOnControl' : 'statusLive'} />
          }
          {...getChipProps('LIVE')}
        />
        <Chip label={filters.ALL} {...getChipProps('ALL')} />
      </View>
      <FreshnessNotice />
      {filter === 'LIVE' && !hasLiveMatch ? (
        <NothingLiveState onShowAll={() => setFilter('ALL')} />
      ) : (
        <MatchDayList
          key={filter}
          matches={matchesByFilter[filter]}
          highlightedTeamId={filter === 'MY_TEAM' ? undefined : team.id}
          opensAtToday={filter === 'ALL'}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 10,
  },
});
