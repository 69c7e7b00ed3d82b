import { useTournament } from '@/contexts/TournamentContext';
import type { Match, Team } from '@/lib/api/types';
import { getNextMatchIndex } from '@/lib/lineup/prediction';
import { getTeamPerspective } from '@/lib/match/outcome';
import { listTeamMatches } from '@/lib/match/teamMatches';

export interface TeamSchedule {
  /** By kick-off. */
  teamMatches: Match[];
  nextMatchIndex: number;
  /** The most recent match that has started. */
  lastMatch: Match | undefined;
  nextMatch: Match | undefined;
  findOpponent(match: Match | undefined): Team | undefined;
}

export function useTeamSchedule(teamId: number): TeamSchedule {
  const { matches, findTeam } = useTournament();
  const teamMatches = listTeamMatches(matches, teamId);
  const nextMatchIndex = getNextMatchIndex(teamMatches);
  return {
    teamMatches,
    nextMatchIndex,
    lastMatch: teamMatches[nextMatchIndex - 1],
    nextMatch: teamMatches[nextMatchIndex],
    findOpponent: (match) =>
      match && findTeam(match[`${getTeamPerspective(match, teamId).opponentSide}TeamId`]),
  };
}
