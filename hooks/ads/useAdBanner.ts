import { useQuery } from '@tanstack/react-query';

import { useGateways } from '@/contexts/ServicesContext';
import type { AdBanner } from '@/gateways/ads/AdsGateway';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useSettings } from '@/hooks/useSettings';

/** Undefined while it loads, after a failure, and when there is no ad. */
export function useAdBanner(): AdBanner | undefined {
  const { ads, tracking } = useGateways();
  const { trackingConsent } = useSettings().settings;
  const team = useFollowedTeam();

  const { data } = useQuery({
    queryKey: ['adBanner', trackingConsent, team.name],
    async queryFn() {
      // The permission can be revoked in the system settings while the stored consent is true.
      const isPersonalized = trackingConsent && (await tracking.hasPermission());
      return ads.loadBanner({ nationName: isPersonalized ? team.name : null });
    },
  });
  return data ?? undefined;
}
