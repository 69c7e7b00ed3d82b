import type { Services } from '@/contexts/ServicesContext';
import type { Gateways } from '@/gateways/Gateways';
import { ApiClient } from '@/lib/api/ApiClient';
import { StateStore } from '@/lib/storage/StateStore';
import { liveResource, tournamentResource } from '@/lib/sync/resources';
import { ResponseStore } from '@/lib/sync/ResponseStore';

/** Reads what the first screen needs from storage. It waits for no network request. */
export async function createServices(apiUrl: string, gateways: Gateways): Promise<Services> {
  const responseStore = new ResponseStore(gateways.storage);
  const [stateStore] = await Promise.all([
    StateStore.load(gateways.storage),
    responseStore.restore(tournamentResource),
    responseStore.restore(liveResource),
  ]);
  const api = new ApiClient(apiUrl, gateways.network.fetch);
  return { api, gateways, responseStore, stateStore };
}
