import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Pull to refresh: requests everything that is on screen again. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
