import { useMutation, useQueryClient } from '@tanstack/react-query';

import { adsStrings } from '@/constants/strings/ads';
import { useGateways } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useSettings } from '@/hooks/useSettings';

const mutationKey = ['billing'];

interface Purchase {
  purchase: () => void;
  restore: () => void;
  isPurchasing: boolean;
  isAwaitingApproval: boolean;
  isRestoring: boolean;
}

export function usePurchase(): Purchase {
  const { billing } = useGateways();
  const { updateSettings } = useSettings();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  const purchase = useMutation({
    mutationKey,
    mutationFn: () => billing.purchase(),
    onSuccess(outcome) {
      if (outcome === 'PURCHASED') updateSettings({ adsRemoved: true });
      showToast(adsStrings.purchaseToasts[outcome]);
    },
    onError: () => showToast(adsStrings.purchaseToasts.FAILED),
  });

  const restore = useMutation({
    mutationKey,
    mutationFn: () => billing.restore(),
    onSuccess(outcome) {
      if (outcome !== 'UNAVAILABLE') updateSettings({ adsRemoved: outcome === 'RESTORED' });
      showToast(adsStrings.restoreToasts[outcome]);
    },
    onError: () => showToast(adsStrings.restoreToasts.UNAVAILABLE),
  });

  /** A second tap, on any screen, must not open a second store request. */
  function startUnlessBusy(mutate: () => void): void {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate();
  }

  return {
    purchase: () => startUnlessBusy(purchase.mutate),
    restore: () => startUnlessBusy(restore.mutate),
    isPurchasing: purchase.isPending,
    isAwaitingApproval: purchase.data === 'PENDING',
    isRestoring: restore.isPending,
  };
}
