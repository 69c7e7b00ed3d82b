import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { calendarStrings } from '@/constants/strings/calendar';
import { useFollowedTeamSync } from '@/hooks/calendar/useFollowedTeamSync';
import { useSyncedTeam } from '@/hooks/calendar/useSyncedTeam';
import { useFollowedTeam } from '@/hooks/useFollowState';

import { CalendarSheets } from './CalendarSheets';

export function AddToCalendarButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const team = useFollowedTeam();
  const isSynced = useSyncedTeam()?.id === team.id;
  const { sync, startSync, isAskingToReplace, closeQuestion } = useFollowedTeamSync();
  return (
    <>
      <Button
        variant="secondary"
        icon={isSynced ? 'checkmark-circle' : 'calendar-outline'}
        label={isSynced ? calendarStrings.added : calendarStrings.add}
        isBusy={sync.isSyncing}
        onPress={startSync}
        style={style}
      />
      <CalendarSheets sync={sync} isAskingToReplace={isAskingToReplace} onAnswer={closeQuestion} />
    </>
  );
}
