import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4_000;

const [ShowToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ShowToastContext');
const ToastMessageContext = createContext<string | undefined>(undefined);

export { useShowToast };

export function useToastMessage(): string | undefined {
  return use(ToastMessageContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string }>();

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastMessageContext value={toast?.message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}
