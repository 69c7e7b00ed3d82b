import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { Services } from '@/contexts/ServicesContext';
import { getLatestVersion, type ReceivedState, type Resource } from '@/lib/sync/Resource';
import { liveResource } from '@/lib/sync/resources';

const MAX_LIVE_AGE_MS = 15_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isOutdated: (version: number, received: ReceivedState) => boolean };
  }
}

/**
 * The query that requests a resource and hands the response to the response store. Its data is
 * only the tournament version at the time of the request.
 */
export function createRequestOptions<Value>(services: Services, resource: Resource<Value>) {
  const { api, responseStore } = services;

  async function requestResource(client: QueryClient): Promise<number> {
    const version = getLatestVersion(responseStore.getReceivedState());
    const value = await api.sendAndValidate(resource.schema, resource.sendRequest);
    const mayBeDelayed = responseStore.delayQueue.delayMs > 0 && resource.canReveal;
    if (mayBeDelayed && resource.key !== liveResource.key) {
      // The store needs a recent live document to decide whether this response is a spoiler.
      const liveOptions = createRequestOptions(services, liveResource);
      await client.fetchQuery({ ...liveOptions, staleTime: MAX_LIVE_AGE_MS });
    }
    await responseStore.receive(resource, value);
    return version;
  }

  return queryOptions({
    queryKey: [resource.key],
    queryFn: ({ client }) => requestResource(client),
    staleTime: resource.maxAgeMs ?? Infinity,
    meta: {
      isOutdated(version, received) {
        const value = responseStore.getReceived(resource);
        return value !== undefined && resource.isOutdated?.({ value, version }, received) === true;
      },
    },
  });
}
