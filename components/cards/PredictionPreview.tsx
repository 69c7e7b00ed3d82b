import { LoadErrorState } from '@/components/ui/EmptyState';
import { lineupStrings } from '@/constants/strings/lineup';
import { usePrediction } from '@/hooks/lineup/usePrediction';
import { useTeamSchedule } from '@/hooks/lineup/useTeamSchedule';
import { useMatchDetail } from '@/hooks/useMatchDetail';
import { useSquad } from '@/hooks/useSquad';
import type { Match, Team } from '@/lib/api/types';

import { CardSkeleton, CardUnavailable } from './CardPlaceholder';
import { CardPreview } from './CardPreview';
import { PredictionCard } from './PredictionCard';

export function PredictionPreview({ match, team }: { match: Match; team: Team }) {
  const { data: squad, isError, refetch } = useSquad(team.id);
  const prediction = usePrediction(match, useMatchDetail(match.id).data, team.id);
  const opponent = useTeamSchedule(team.id).findOpponent(match);
  if (!prediction?.score || !opponent) return <CardUnavailable />;
  if (!squad) return isError ? <LoadErrorState onRetry={refetch} /> : <CardSkeleton />;

  return (
    <CardPreview team={team}>
      <PredictionCard
        team={team}
        subtitle={lineupStrings.prediction.versus(team.name, opponent.name)}
        squad={squad}
        lineup={prediction.lineup}
        score={prediction.score}
      />
    </CardPreview>
  );
}
