import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useFollowState } from '@/hooks/useFollowState';
import { useSettings } from '@/hooks/useSettings';
import { createRegistration, hasEnabledAlert } from '@/lib/alerts/registration';
import { syncRegistration } from '@/lib/alerts/syncRegistration';

import { useRetriedTask } from './useRetriedTask';

/** Keeps the server's registration equal to the followed team, the settings and the push token. */
export function useDeviceRegistration(hasPermission: boolean | undefined): { hasFailed: boolean } {
  const { api, gateways, stateStore } = useServices();
  const { settings, updateSettings } = useSettings();
  const teamId = useFollowState().followState?.teamId;
  const isActive = hasPermission === true && hasEnabledAlert(settings);

  const storeToken = useCallback(async () => {
    if (isActive) updateSettings({ pushToken: await gateways.push.getToken() });
  }, [isActive, gateways, updateSettings]);

  const sendRegistration = useCallback(async () => {
    if (hasPermission === undefined || teamId === undefined) return;
    const platform = Platform.OS === 'ios' ? 'IOS' : 'ANDROID';
    const registration = isActive ? createRegistration(settings, teamId, platform) : null;
    await syncRegistration(api, stateStore, registration);
  }, [hasPermission, isActive, settings, teamId, api, stateStore]);

  useEffect(
    () => gateways.push.onToken((pushToken) => updateSettings({ pushToken })),
    [gateways, updateSettings],
  );

  // Separate tasks, because iOS leaves getToken pending for as long as APNs is unreachable.
  const tokenTask = useRetriedTask(storeToken);
  const registrationTask = useRetriedTask(sendRegistration);
  return { hasFailed: tokenTask.hasFailed || registrationTask.hasFailed };
}
