import type { Gateways } from '@/gateways/Gateways';
import type { ApiClient } from '@/lib/api/ApiClient';
import type { StateStore } from '@/lib/storage/StateStore';
import type { ResponseStore } from '@/lib/sync/ResponseStore';

import { createRequiredContext } from './createRequiredContext';

/** The objects that live as long as the app. */
export interface Services {
  api: ApiClient;
  gateways: Gateways;
  responseStore: ResponseStore;
  stateStore: StateStore;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export function useGateways(): Gateways {
  return useServices().gateways;
}
