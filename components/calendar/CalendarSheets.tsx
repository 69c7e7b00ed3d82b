import { SystemSettingsSheet } from '@/components/privacy/SystemSettingsSheet';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { calendarStrings } from '@/constants/strings/calendar';
import type { ExplicitCalendarSync } from '@/hooks/calendar/useCalendarSync';
import { useSyncedTeam } from '@/hooks/calendar/useSyncedTeam';
import { useFollowedTeam } from '@/hooks/useFollowState';

interface CalendarSheetsProps {
  sync: ExplicitCalendarSync;
  isAskingToReplace: boolean;
  onAnswer: () => void;
}

/** The question whether to replace another nation's events, or the denied permission's message. */
export function CalendarSheets({ sync, isAskingToReplace, onAnswer }: CalendarSheetsProps) {
  const team = useFollowedTeam();
  const syncedTeam = useSyncedTeam();

  if (sync.isDenied) {
    return (
      <SystemSettingsSheet
        title={calendarStrings.deniedTitle}
        message={calendarStrings.deniedMessage}
        onClose={sync.dismissDenial}
      />
    );
  }
  if (!isAskingToReplace || !syncedTeam || syncedTeam.id === team.id) return null;
  return (
    <ConfirmSheet
      title={calendarStrings.replaceTitle}
      message={calendarStrings.replaceMessage(syncedTeam.name, team.name)}
      confirmLabel={calendarStrings.replaceConfirm}
      cancelLabel={calendarStrings.replaceCancel(syncedTeam.name)}
      onConfirm={() => {
        onAnswer();
        sync.syncTeam(team.id);
      }}
      onCancel={onAnswer}
    />
  );
}
