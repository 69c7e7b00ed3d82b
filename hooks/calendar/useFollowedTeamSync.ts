import { useState } from 'react';

import { useFollowedTeam } from '@/hooks/useFollowState';

import { type ExplicitCalendarSync, useExplicitCalendarSync } from './useCalendarSync';
import { useSyncedTeam } from './useSyncedTeam';

interface FollowedTeamSync {
  sync: ExplicitCalendarSync;
  /** Syncs the followed nation, or asks first when the calendar holds another one. */
  startSync: () => void;
  isAskingToReplace: boolean;
  closeQuestion: () => void;
}

export function useFollowedTeamSync(): FollowedTeamSync {
  const team = useFollowedTeam();
  const syncedTeam = useSyncedTeam();
  const sync = useExplicitCalendarSync();
  const [isAskingToReplace, setIsAskingToReplace] = useState(false);

  function startSync(): void {
    if (syncedTeam && syncedTeam.id !== team.id) setIsAskingToReplace(true);
    else sync.syncTeam(team.id);
  }

  return { sync, startSync, isAskingToReplace, closeQuestion: () => setIsAskingToReplace(false) };
}
