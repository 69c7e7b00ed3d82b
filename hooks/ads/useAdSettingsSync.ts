import { useEffect } from 'react';

import { useGateways } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSettings } from '@/hooks/useSettings';

/**
 * Mounted once. At launch and on each return to the app, applies what changed outside it: a pending
 * purchase that was approved, or a tracking permission that was revoked.
 */
export function useAdSettingsSync(): void {
  const { billing, tracking } = useGateways();
  const { settings, updateSettings } = useSettings();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground || settings.adsRemoved) return;
    billing.isOwned().then(
      (isOwned) => isOwned && updateSettings({ adsRemoved: true }),
      (error) => console.warn(`billing.isOwned failed: ${String(error)}`),
    );
  }, [billing, isForeground, settings.adsRemoved, updateSettings]);

  useEffect(() => {
    if (!isForeground || !settings.trackingConsent) return;
    void tracking.hasPermission().then((isGranted) => {
      if (!isGranted) updateSettings({ trackingConsent: false });
    });
  }, [tracking, isForeground, settings.trackingConsent, updateSettings]);
}
