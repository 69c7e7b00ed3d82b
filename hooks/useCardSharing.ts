import { type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';

import { cardStrings } from '@/constants/strings/cards';
import { useGateways } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';

export interface CardSharing {
  /** For the view to capture. */
  cardRef: RefObject<View | null>;
  isSharing: boolean;
  /** Resolves to whether the share sheet opened. A failure has already shown its toast. */
  shareCard(): Promise<boolean>;
}

export function useCardSharing(): CardSharing {
  const { share } = useGateways();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard(): Promise<boolean> {
    if (!cardRef.current) return false;
    setIsSharing(true);
    try {
      await share.shareImage(await share.captureCard(cardRef.current));
      return true;
    } catch (error) {
      console.warn(`Cannot share the card: ${String(error)}`);
      showToast(cardStrings.shareFailed);
      return false;
    } finally {
      setIsSharing(false);
    }
  }

  return { cardRef, isSharing, shareCard };
}
