import { createContext, use } from 'react';

/** True while the phone has no network or the last refresh of the scores failed. */
export const OfflineContext = createContext(false);

export function useIsOffline(): boolean {
  return use(OfflineContext);
}
