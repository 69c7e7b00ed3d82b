import type { RootScreenProps, RootStackParamList } from '@/app/navigation/routes';
import { CardUnavailable } from '@/components/cards/CardPlaceholder';
import { JourneyPreview } from '@/components/cards/JourneyPreview';
import { LineupPreview } from '@/components/cards/LineupPreview';
import { PredictionPreview } from '@/components/cards/PredictionPreview';
import { ResultPreview } from '@/components/cards/ResultPreview';
import { BottomInset } from '@/components/ui/BottomInset';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { cardStrings } from '@/constants/strings/cards';
import { useTournament } from '@/contexts/TournamentContext';
import { useStoredValue } from '@/hooks/useStoredValue';
import { storedLineups } from '@/lib/lineup/storedLineups';

export function CardPreviewScreen({ route }: RootScreenProps<'CardPreview'>) {
  return (
    <Screen>
      <StackHeader title={cardStrings.previewTitle} />
      <RequestedCard request={route.params} />
      <BottomInset />
    </Screen>
  );
}

function RequestedCard({ request }: { request: RootStackParamList['CardPreview'] }) {
  const { findMatch, findTeam } = useTournament();
  const [{ saved }] = useStoredValue(storedLineups);

  switch (request.kind) {
    case 'LINEUP': {
      const lineup = saved.find(({ id }) => id === request.lineupId);
      const team = findTeam(lineup?.teamId);
      return lineup && team ? <LineupPreview lineup={lineup} team={team} /> : <CardUnavailable />;
    }
    case 'JOURNEY': {
      const team = findTeam(request.teamId);
      return team ? <JourneyPreview team={team} /> : <CardUnavailable />;
    }
    case 'RESULT': {
      const match = findMatch(request.matchId);
      return match ? <ResultPreview snapshotMatch={match} /> : <CardUnavailable />;
    }
    case 'PREDICTION': {
      const match = findMatch(request.matchId);
      const team = findTeam(request.teamId);
      return match && team ? <PredictionPreview match={match} team={team} /> : <CardUnavailable />;
    }
  }
}
