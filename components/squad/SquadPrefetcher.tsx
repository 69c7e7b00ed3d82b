import { useTeamSchedule } from '@/hooks/lineup/useTeamSchedule';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useMatchDetail } from '@/hooks/useMatchDetail';
import { useSquad } from '@/hooks/useSquad';

/** Keeps the followed nation's squad and last team sheet cached, so the builder works offline. */
export function SquadPrefetcher() {
  const team = useFollowedTeam();
  const { lastMatch } = useTeamSchedule(team.id);
  useSquad(team.id);
  return lastMatch && <MatchPrefetcher matchId={lastMatch.id} />;
}

function MatchPrefetcher({ matchId }: { matchId: number }) {
  useMatchDetail(matchId);
  return null;
}
