import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Resource } from '@/lib/sync/Resource';

import { createRequestOptions } from './createRequestOptions';

export interface ResourceState<Value> {
  /** The cached or fetched value; undefined until there is one. */
  data: Value | undefined;
  receivedAtMs: number | undefined;
  /** The last request failed. `data` may still hold an earlier response. */
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** Shows the cached response without waiting for the network, and keeps it current. */
export function useResource<Value>(resource: Resource<Value>): ResourceState<Value> {
  const services = useServices();
  const { responseStore } = services;
  const { isError, refetch } = useQuery(createRequestOptions(services, resource));
  const response = useSyncExternalStore(responseStore.subscribe, () =>
    responseStore.getDisplayed(resource),
  );

  useEffect(() => void responseStore.restore(resource), [responseStore, resource]);

  return { data: response?.value, receivedAtMs: response?.receivedAtMs, isError, refetch };
}
