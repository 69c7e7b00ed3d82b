import { BusyIndicator } from '@/components/ui/BusyIndicator';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { adsStrings } from '@/constants/strings/ads';
import { usePurchase } from '@/hooks/ads/usePurchase';
import { useSettings } from '@/hooks/useSettings';

export function PurchaseRows() {
  const { adsRemoved } = useSettings().settings;
  const { purchase, restore, isPurchasing, isAwaitingApproval, isRestoring } = usePurchase();
  const idleHint = isAwaitingApproval ? adsStrings.waitingForApproval : adsStrings.removeAdsHint;

  return (
    <>
      {adsRemoved ? (
        <ListRow
          icon="sparkles"
          title={adsStrings.adsRemoved}
          subtitle={adsStrings.adsRemovedHint}
          trailing={<Icon name="checkmark-circle" size={22} color="statusLive" />}
        />
      ) : (
        <ListRow
          icon="sparkles"
          title={adsStrings.removeAds}
          subtitle={isPurchasing ? adsStrings.waitingForStore : idleHint}
          trailing={isPurchasing ? <BusyIndicator /> : undefined}
          onPress={purchase}
        />
      )}
      <Divider />
      <ListRow
        icon="refresh"
        title={adsStrings.restore}
        trailing={isRestoring ? <BusyIndicator /> : undefined}
        onPress={restore}
      />
    </>
  );
}
