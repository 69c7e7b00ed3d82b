import { AlertBanner } from '@/components/alerts/AlertBanner';
import { AlertsProvider } from '@/components/alerts/AlertsProvider';
import { CalendarSync } from '@/components/calendar/CalendarSync';
import { SquadPrefetcher } from '@/components/squad/SquadPrefetcher';
import { useAdSettingsSync } from '@/hooks/ads/useAdSettingsSync';

import { RootNavigator } from './navigation/RootNavigator';

/** Everything that needs a followed nation. */
export function FollowingApp() {
  useAdSettingsSync();
  return (
    <AlertsProvider>
      <RootNavigator />
      <AlertBanner />
      <CalendarSync />
      <SquadPrefetcher />
    </AlertsProvider>
  );
}
