import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { calendarStrings } from '@/constants/strings/calendar';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSettings } from '@/hooks/useSettings';
import { countSyncedEvents } from '@/lib/calendar/planCalendarSync';
import { storedSettings } from '@/lib/storage/settings';
import type { IndexedTournament } from '@/lib/team/indexTournament';

import { syncCalendar } from './syncCalendar';

/**
 * Mutations of one scope run in sequence, so two syncs cannot both create an event. Each reads the
 * settings when it starts, because the one before it may have changed them.
 */
const scope = { id: 'calendar' };

export interface ExplicitCalendarSync {
  /** Makes the calendar hold this team's fixtures. Null stops syncing and removes them. */
  syncTeam: (teamId: number | null) => void;
  isSyncing: boolean;
  isDenied: boolean;
  dismissDenial: () => void;
}

/** The sync that the fan asks for: it requests the permission and restores deleted events. */
export function useExplicitCalendarSync(): ExplicitCalendarSync {
  const { gateways, stateStore } = useServices();
  const { updateSettings } = useSettings();
  const tournament = useTournament();
  const showToast = useShowToast();

  const { mutate, data, isPending, reset } = useMutation({
    scope,
    async mutationFn(teamId: number | null) {
      if (!(await gateways.calendar.requestPermission())) return 'DENIED';
      const calendarEventIds = await syncCalendar(gateways.calendar, {
        tournament,
        teamId,
        storedEventIds: stateStore.getValue(storedSettings).calendarEventIds,
        shouldRestoreDeleted: true,
      });
      updateSettings({ calendarTeamId: teamId, calendarEventIds });
      const eventCount = countSyncedEvents(calendarEventIds);
      showToast(teamId === null ? calendarStrings.stopped : calendarStrings.eventCount(eventCount));
      return 'SYNCED';
    },
    onError(error) {
      console.warn(`Calendar sync failed: ${String(error)}`);
      showToast(calendarStrings.failed);
    },
  });

  return {
    syncTeam: mutate,
    isSyncing: isPending,
    isDenied: data === 'DENIED',
    dismissDenial: reset,
  };
}

/** Updates the synced events with each new snapshot and each return to the app, with no prompt. */
export function useAutomaticCalendarSync(): void {
  const { gateways, stateStore } = useServices();
  const { updateSettings } = useSettings();
  const tournament = useTournament();
  const isForeground = useIsForeground();

  const { mutate } = useMutation({
    scope,
    async mutationFn(snapshot: IndexedTournament) {
      const settings = stateStore.getValue(storedSettings);
      if (settings.calendarTeamId === null || !(await gateways.calendar.hasPermission())) return;
      const calendarEventIds = await syncCalendar(gateways.calendar, {
        tournament: snapshot,
        teamId: settings.calendarTeamId,
        storedEventIds: settings.calendarEventIds,
        shouldRestoreDeleted: false,
      });
      updateSettings({ calendarEventIds });
    },
    onError: (error) => console.warn(`Automatic calendar sync failed: ${String(error)}`),
  });

  useEffect(() => {
    if (isForeground) mutate(tournament);
  }, [mutate, tournament, isForeground]);
}
