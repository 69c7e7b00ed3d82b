import { useFollowedTeam } from '@/hooks/useFollowState';
import { useMatchDetail } from '@/hooks/useMatchDetail';
import { useMatchSummary } from '@/hooks/useMatchSummary';
import type { Match } from '@/lib/api/types';
import { hasStarted, involvesTeam, selectNewerMatch } from '@/lib/match/status';

import { CardUnavailable } from './CardPlaceholder';
import { CardPreview } from './CardPreview';
import { ResultCard } from './ResultCard';

/** Without a cached timeline the card still has the score, so it can be shared offline. */
export function ResultPreview({ snapshotMatch }: { snapshotMatch: Match }) {
  const followedTeam = useFollowedTeam();
  const detail = useMatchDetail(snapshotMatch.id).data;
  const summary = useMatchSummary(selectNewerMatch(snapshotMatch, detail?.match));
  const { match, home, away } = summary;
  const winnerOrHomeTeam = home.hasLost ? away.team : home.team;
  const team = involvesTeam(match, followedTeam.id) ? followedTeam : winnerOrHomeTeam;
  if (!team || !hasStarted(match)) return <CardUnavailable />;

  return (
    <CardPreview team={team}>
      <ResultCard summary={summary} events={detail?.events ?? []} />
    </CardPreview>
  );
}
