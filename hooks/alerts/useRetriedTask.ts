import { useEffect, useRef, useState } from 'react';

import { useIsOffline } from '@/contexts/OfflineContext';
import { useIsForeground } from '@/hooks/useIsForeground';

export const RETRY_INTERVAL_MS = 30_000;

/**
 * Runs `task` in the foreground whenever it changes, the app returns or connectivity changes, and
 * repeats it after a failure. Runs never overlap, and a superseded run that has not started is
 * skipped.
 */
export function useRetriedTask(task: () => Promise<void>): { hasFailed: boolean } {
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    if (!isForeground) return;
    let isSuperseded = false;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function queueRun(): void {
      lastRun.current = lastRun.current.then(runTask);
    }

    async function runTask(): Promise<void> {
      if (isSuperseded) return;
      try {
        await task();
        setHasFailed(false);
      } catch (error) {
        console.warn(`Task failed and will be retried: ${String(error)}`);
        setHasFailed(true);
        if (!isSuperseded) timeoutId = setTimeout(queueRun, RETRY_INTERVAL_MS);
      }
    }

    queueRun();
    return () => {
      isSuperseded = true;
      clearTimeout(timeoutId);
    };
  }, [task, isForeground, isOffline]);

  return { hasFailed };
}
