import { useEffect, useState } from 'react';

import { useGateways } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSettings } from '@/hooks/useSettings';

/** Checks again on each return to the app, and after each sync, which may follow a prompt. */
export function useIsCalendarPermissionMissing(): boolean {
  const { calendar } = useGateways();
  const { calendarEventIds } = useSettings().settings;
  const isForeground = useIsForeground();
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    void calendar.hasPermission().then((isGranted) => setIsMissing(!isGranted));
  }, [calendar, calendarEventIds, isForeground]);

  return isMissing;
}
