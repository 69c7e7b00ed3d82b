import { useState } from 'react';

import { BusyIndicator } from '@/components/ui/BusyIndicator';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { calendarStrings } from '@/constants/strings/calendar';
import { useFollowedTeamSync } from '@/hooks/calendar/useFollowedTeamSync';
import { useIsCalendarPermissionMissing } from '@/hooks/calendar/useIsCalendarPermissionMissing';
import { useSyncedTeam } from '@/hooks/calendar/useSyncedTeam';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useSettings } from '@/hooks/useSettings';
import { countSyncedEvents } from '@/lib/calendar/planCalendarSync';

import { CalendarSheets } from './CalendarSheets';

function useSyncStatusText(): string {
  const team = useFollowedTeam();
  const syncedTeam = useSyncedTeam();
  const { calendarEventIds } = useSettings().settings;
  const isPermissionMissing = useIsCalendarPermissionMissing();

  if (!syncedTeam) return calendarStrings.syncHint(team.name);
  if (isPermissionMissing) return calendarStrings.syncPaused;
  if (syncedTeam.id !== team.id) return calendarStrings.otherTeamSynced(syncedTeam.name);
  return calendarStrings.eventCount(countSyncedEvents(calendarEventIds));
}

export function CalendarSection() {
  const syncedTeam = useSyncedTeam();
  const statusText = useSyncStatusText();
  const { sync, startSync, isAskingToReplace, closeQuestion } = useFollowedTeamSync();
  const [isAskingToStop, setIsAskingToStop] = useState(false);

  function stopSync(): void {
    setIsAskingToStop(false);
    sync.syncTeam(null);
  }

  return (
    <>
      <SectionHeader title={calendarStrings.sectionTitle} />
      <Card>
        <ListRow
          icon="calendar"
          title={calendarStrings.sync}
          subtitle={statusText}
          trailing={sync.isSyncing ? <BusyIndicator /> : undefined}
          onPress={startSync}
        />
        {syncedTeam && (
          <>
            <Divider />
            <ListRow
              icon="trash"
              title={calendarStrings.stop}
              subtitle={calendarStrings.stopHint}
              onPress={() => setIsAskingToStop(true)}
            />
          </>
        )}
      </Card>
      <CalendarSheets sync={sync} isAskingToReplace={isAskingToReplace} onAnswer={closeQuestion} />
      {isAskingToStop && (
        <ConfirmSheet
          title={calendarStrings.stopTitle}
          message={calendarStrings.stopMessage}
          confirmLabel={calendarStrings.stopConfirm}
          isDestructive
          onConfirm={stopSync}
          onCancel={() => setIsAskingToStop(false)}
        />
      )}
    </>
  );
}
