import { number, object } from 'yup';

import type { KeyValueStorage } from '@/lib/storage/KeyValueStorage';
import { parseStoredValue, serializeStoredValue } from '@/lib/storage/storedFormat';

import type { ReceivedResponse, Resource } from './Resource';

// One storage entry per response: Android limits the size of an entry, a clock tick rewrites only
// the live document, and a launch validates only what it shows.
const KEY_PREFIX = 'pennant-cache.';

/** Resolves to undefined when the entry is absent, invalid or unreadable. It never expires. */
export async function readCachedResponse<Value>(
  storage: KeyValueStorage,
  resource: Resource<Value>,
): Promise<ReceivedResponse<Value> | undefined> {
  const key = KEY_PREFIX + resource.key;
  const schema = object({ value: resource.schema, receivedAtMs: number().required() });
  try {
    const text = await storage.getItem(key);
    // yup cannot infer an object type around a generic field.
    const response = text === null ? undefined : parseStoredValue(key, text, schema);
    return response as ReceivedResponse<Value> | undefined;
  } catch (error) {
    console.warn(`Cannot read cache key "${key}": ${String(error)}`);
    return undefined;
  }
}

export async function writeCachedResponse<Value>(
  storage: KeyValueStorage,
  resource: Resource<Value>,
  response: ReceivedResponse<Value>,
): Promise<void> {
  const key = KEY_PREFIX + resource.key;
  try {
    await storage.setItem(key, serializeStoredValue(response));
  } catch (error) {
    console.warn(`Cannot write cache key "${key}": ${String(error)}`);
  }
}
