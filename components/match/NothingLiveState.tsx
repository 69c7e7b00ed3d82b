import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { matchesStrings } from '@/constants/strings/matches';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useNow } from '@/hooks/useNow';
import { isFinished } from '@/lib/match/status';

export function NothingLiveState({ onShowAll }: { onShowAll: () => void }) {
  const { matches } = useTournament();
  const formatter = useDateFormatter();
  const nowMs = useNow();

  function describeNextMatch(): string | undefined {
    if (matches.every(isFinished)) return matchesStrings.tournamentOver;
    const nextMatch = matches.find((match) => match.status === 'SCHEDULED');
    return (
      nextMatch &&
      matchesStrings.nextKickoff(formatter.formatDayAndTime(nextMatch.kickoffUtc, nowMs))
    );
  }

  return (
    <ScrollView refreshControl={<PullToRefresh />}>
      <EmptyState
        icon="radio-outline"
        title={matchesStrings.nothingLiveTitle}
        message={describeNextMatch()}
        action={{ label: matchesStrings.showAll, onPress: onShowAll }}
      />
    </ScrollView>
  );
}
