import { useCallback, useEffect, useState } from 'react';

import type { AlertsState } from '@/contexts/AlertsContext';
import { useGateways } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';

/** Reads the permission again on each return, since the fan can change it in system settings. */
export function usePushPermission(): Pick<AlertsState, 'hasPermission' | 'requestPermission'> {
  const { push } = useGateways();
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState<boolean>();

  useEffect(() => {
    if (isForeground) void push.hasPermission().then(setHasPermission);
  }, [push, isForeground]);

  const requestPermission = useCallback(async () => {
    const isGranted = await push.requestPermission();
    setHasPermission(isGranted);
    return isGranted;
  }, [push]);

  return { hasPermission, requestPermission };
}
