import { ConfirmSheet } from '@/components/ui/Sheet';
import { privacyStrings } from '@/constants/strings/privacy';
import { useGateways } from '@/contexts/ServicesContext';

interface SystemSettingsSheetProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains a denied permission, with a link to the system settings. */
export function SystemSettingsSheet({ title, message, onClose }: SystemSettingsSheetProps) {
  const { browser } = useGateways();

  function openSystemSettings(): void {
    onClose();
    void browser.openSystemSettings();
  }

  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={privacyStrings.openSettings}
      cancelLabel={privacyStrings.notNow}
      onConfirm={openSystemSettings}
      onCancel={onClose}
    />
  );
}
