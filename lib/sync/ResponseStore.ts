import { HOUR_MS } from '@/constants/durations';
import type { Match } from '@/lib/api/types';
import type { KeyValueStorage } from '@/lib/storage/KeyValueStorage';

import { DelayQueue } from './DelayQueue';
import type { ReceivedResponse, ReceivedState, Resource } from './Resource';
import { liveResource, tournamentResource } from './resources';
import { readCachedResponse, writeCachedResponse } from './responseCache';

/** Longer than any match, so an older live document lists none that can still be spoiled. */
const MAX_LIVE_DOCUMENT_AGE_MS = 4 * HOUR_MS;

interface Entry<Value> {
  received?: Value;
  /** What the spoiler delay is holding, oldest first. */
  held: Value[];
  displayed?: ReceivedResponse<Value>;
  restoration?: Promise<void>;
}

/**
 * Every API response passes through here on its way to the screens. This is the one point that
 * orders responses, keeps them for offline use and applies the spoiler delay.
 */
export class ResponseStore {
  readonly delayQueue = new DelayQueue();
  private readonly entries = new Map<string, Entry<unknown>>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** What the screens may show. */
  getDisplayed<Value>(resource: Resource<Value>): ReceivedResponse<Value> | undefined {
    return this.getEntry(resource).displayed;
  }

  /** The newest response since launch, which the spoiler delay may still be holding. */
  getReceived<Value>(resource: Resource<Value>): Value | undefined {
    return this.getEntry(resource).received;
  }

  getReceivedState(): ReceivedState {
    return {
      live: this.getReceived(liveResource),
      tournament: this.getReceived(tournamentResource),
    };
  }

  /** The matches in progress on the server, on the screen, or in a document held between them. */
  getLiveMatches(): Match[] {
    const { received, held, displayed } = this.getEntry(liveResource);
    const isRecent = displayed && Date.now() - displayed.receivedAtMs < MAX_LIVE_DOCUMENT_AGE_MS;
    const documents = [received, ...held, isRecent ? displayed.value : undefined];
    return documents.flatMap((live) => live?.matches ?? []);
  }

  /** Loads the cached response from storage, once. */
  restore<Value>(resource: Resource<Value>): Promise<void> {
    const entry = this.getEntry(resource);
    entry.restoration ??= readCachedResponse(this.storage, resource).then((cachedResponse) => {
      entry.displayed = cachedResponse;
      this.notifyListeners();
    });
    return entry.restoration;
  }

  async receive<Value>(resource: Resource<Value>, value: Value): Promise<void> {
    await this.restore(resource);
    const entry = this.getEntry(resource);
    const previous = entry.received ?? entry.displayed?.value;
    entry.received = previous && resource.merge ? resource.merge(previous, value) : value;
    const response = { value: entry.received, receivedAtMs: Date.now() };

    const liveMatches = this.getLiveMatches();
    const isDelayed =
      this.delayQueue.delayMs > 0 &&
      liveMatches.some((match) => resource.canReveal?.(match, response.value));
    if (!isDelayed) {
      this.display(resource, response);
      return;
    }
    if (!entry.displayed) {
      const concealed = resource.conceal?.(response.value, liveMatches);
      if (concealed) entry.displayed = { ...response, value: concealed };
    }
    entry.held.push(response.value);
    this.delayQueue.enqueue(() => {
      entry.held.shift();
      this.display(resource, response);
    });
    this.notifyListeners();
  }

  private display<Value>(resource: Resource<Value>, response: ReceivedResponse<Value>): void {
    const entry = this.getEntry(resource);
    // A delayed response may be due after a later one that needed no delay.
    if (entry.displayed?.value === entry.received && response.value !== entry.received) return;
    entry.displayed = response;
    this.notifyListeners();
    void writeCachedResponse(this.storage, resource, response);
  }

  private getEntry<Value>(resource: Resource<Value>): Entry<Value> {
    if (!this.entries.has(resource.key)) this.entries.set(resource.key, { held: [] });
    // Only this resource writes under its key, so the entry has its type.
    return this.entries.get(resource.key) as Entry<Value>;
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
