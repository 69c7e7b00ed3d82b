import { alertsStrings } from '@/constants/strings/alerts';
import { useAlertsState } from '@/contexts/AlertsContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useSettings } from '@/hooks/useSettings';
import { useStoredValue } from '@/hooks/useStoredValue';
import { type AlertToggle, hasEnabledAlert } from '@/lib/alerts/registration';
import { storedIsOfferAnswered } from '@/lib/alerts/storedAlerts';

interface AlertToggles {
  /** The fan has asked for an alert, and the system does not allow notifications. */
  isBlocked: boolean;
  isToggleOn: (toggle: AlertToggle) => boolean;
  /** Resolves to whether the permission is granted. */
  enableToggles: (toggles: readonly AlertToggle[]) => Promise<boolean>;
  disableToggle: (toggle: AlertToggle) => void;
}

/** A denial does not clear the stored choice: it takes effect once the permission is granted. */
export function useAlertToggles(): AlertToggles {
  const { hasPermission, requestPermission } = useAlertsState();
  const { settings, updateSettings } = useSettings();
  const [, updateIsOfferAnswered] = useStoredValue(storedIsOfferAnswered);
  const showToast = useShowToast();

  async function enableToggles(toggles: readonly AlertToggle[]): Promise<boolean> {
    const isGranted = hasPermission === true || (await requestPermission());
    updateSettings(Object.fromEntries(toggles.map((toggle) => [toggle, true])));
    void updateIsOfferAnswered(() => true);
    if (!isGranted) showToast(alertsStrings.deniedToast);
    return isGranted;
  }

  return {
    isBlocked: hasPermission === false && hasEnabledAlert(settings),
    isToggleOn: (toggle) => hasPermission !== false && settings[toggle],
    enableToggles,
    disableToggle: (toggle) => updateSettings({ [toggle]: false }),
  };
}
