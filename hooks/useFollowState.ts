import { useCallback } from 'react';

import { useTournament } from '@/contexts/TournamentContext';
import type { Team } from '@/lib/api/types';
import { changeFollowedTeam, type FollowState, storedFollowState } from '@/lib/storage/followState';

import { useStoredValue } from './useStoredValue';

export function useFollowState(): {
  followState: FollowState | null;
  followTeam: (teamId: number) => void;
} {
  const [followState, updateValue] = useStoredValue(storedFollowState);
  const followTeam = useCallback(
    (teamId: number) =>
      void updateValue((current) => changeFollowedTeam(current, teamId, new Date())),
    [updateValue],
  );
  return { followState, followTeam };
}

/** For everything that mounts after the nation picker. */
export function useFollowedTeam(): Team {
  const teamId = useFollowState().followState?.teamId;
  const team = useTournament().findTeam(teamId);
  if (!team) throw new Error(`Followed teamId ${teamId} is not in the tournament`);
  return team;
}
