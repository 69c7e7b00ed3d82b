import { useState } from 'react';

import {
  useAutomaticCalendarSync,
  useExplicitCalendarSync,
} from '@/hooks/calendar/useCalendarSync';
import { useFollowState } from '@/hooks/useFollowState';

import { CalendarSheets } from './CalendarSheets';

/** Mounted once. Keeps the synced events current, and asks about them after a change of nation. */
export function CalendarSync() {
  const { followState } = useFollowState();
  const [answeredFollowState, setAnsweredFollowState] = useState(followState);
  const sync = useExplicitCalendarSync();
  useAutomaticCalendarSync();

  return (
    <CalendarSheets
      sync={sync}
      isAskingToReplace={followState !== answeredFollowState}
      onAnswer={() => setAnsweredFollowState(followState)}
    />
  );
}
