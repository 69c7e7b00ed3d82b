import { useIsOffline } from '@/contexts/OfflineContext';

import { useLiveMatches, useSpoilerDelay } from './useLive';

export function useIsLiveBarVisible(): boolean {
  const isOffline = useIsOffline();
  const hasLiveMatch = useLiveMatches().length > 0;
  const { activeDelaySeconds } = useSpoilerDelay();
  return hasLiveMatch || isOffline || activeDelaySeconds > 0;
}
