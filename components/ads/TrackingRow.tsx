import { useState } from 'react';

import { SystemSettingsSheet } from '@/components/privacy/SystemSettingsSheet';
import { SwitchRow } from '@/components/ui/ListRow';
import { adsStrings } from '@/constants/strings/ads';
import { useGateways } from '@/contexts/ServicesContext';
import { useSettings } from '@/hooks/useSettings';

export function TrackingRow() {
  const { tracking } = useGateways();
  const { settings, updateSettings } = useSettings();
  const [isDenied, setIsDenied] = useState(false);

  async function changeConsent(isOn: boolean): Promise<void> {
    const trackingConsent = isOn && (await tracking.requestPermission());
    updateSettings({ trackingConsent });
    setIsDenied(isOn && !trackingConsent);
  }

  return (
    <>
      <SwitchRow
        icon="finger-print"
        title={adsStrings.tracking}
        subtitle={adsStrings.trackingHint}
        isOn={settings.trackingConsent}
        onChange={(isOn) => void changeConsent(isOn)}
      />
      {isDenied && (
        <SystemSettingsSheet
          title={adsStrings.trackingDeniedTitle}
          message={adsStrings.trackingDeniedMessage}
          onClose={() => setIsDenied(false)}
        />
      )}
    </>
  );
}
