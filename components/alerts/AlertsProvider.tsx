import { type ReactNode, useMemo } from 'react';

import { AlertsContext } from '@/contexts/AlertsContext';
import { useDeviceRegistration } from '@/hooks/alerts/useDeviceRegistration';
import { usePushPermission } from '@/hooks/alerts/usePushPermission';

export function AlertsProvider({ children }: { children: ReactNode }) {
  const { hasPermission, requestPermission } = usePushPermission();
  const { hasFailed: hasSyncFailed } = useDeviceRegistration(hasPermission);

  const state = useMemo(
    () => ({ hasPermission, requestPermission, hasSyncFailed }),
    [hasPermission, requestPermission, hasSyncFailed],
  );
  return <AlertsContext value={state}>{children}</AlertsContext>;
}
