import { useCalendars } from 'expo-localization';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DateFormatter } from '@/lib/format/DateFormatter';

import { createRequiredContext } from './createRequiredContext';

const [DateFormatterContext, useDateFormatter] =
  createRequiredContext<DateFormatter>('DateFormatterContext');
const ReducedMotionContext = createContext(false);

export { useDateFormatter };

export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}

/** Follows the phone's time zone, 12/24-hour clock and reduced-motion setting. */
export function DeviceSettingsProvider({ children }: { children: ReactNode }) {
  const [{ uses24hourClock }] = useCalendars();
  // `useCalendars` renders this again when the zone changes, but Hermes on iOS throws for some of
  // its zone names, such as Asia/Kolkata. It always accepts the name that it reports itself.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  const dateFormatter = useMemo(
    () => new DateFormatter({ timeZone, is24Hour: uses24hourClock ?? true }),
    [timeZone, uses24hourClock],
  );

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <DateFormatterContext value={dateFormatter}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </DateFormatterContext>
  );
}
