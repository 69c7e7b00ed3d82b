import type { Schema } from 'yup';

import type { KeyValueStorage } from './KeyValueStorage';
import { parseStoredValue, serializeStoredValue } from './storedFormat';

const KEY_PREFIX = 'pennant.';
const BACKUP_KEY_PREFIX = 'pennant-invalid.';

export interface StoredValue<Value> {
  name: string;
  schema: Schema<Value>;
  defaultValue: Value;
}

/** The fan's own state. Each value has its own storage key, so one invalid value costs no other. */
export class StateStore {
  private readonly values = new Map<string, unknown>();
  private readonly invalidTexts = new Map<string, string>();
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly loadedTexts: Map<string, string | null>,
  ) {}

  static async load(storage: KeyValueStorage): Promise<StateStore> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const entries = await Promise.all(
      keys.map(async (key) => [key, await storage.getItem(key)] as const),
    );
    return new StateStore(storage, new Map(entries));
  }

  getValue<Value>(definition: StoredValue<Value>): Value {
    if (!this.values.has(definition.name)) {
      this.values.set(definition.name, this.parseLoadedValue(definition));
    }
    // Only this definition writes under its name, so the entry has its type.
    return this.values.get(definition.name) as Value;
  }

  /** Applies the update in memory at once, and rejects when it cannot be written. */
  async updateValue<Value>(
    definition: StoredValue<Value>,
    update: (current: Value) => Value,
  ): Promise<void> {
    const { name } = definition;
    this.values.set(name, update(this.getValue(definition)));
    this.listeners.forEach((listener) => listener());

    const invalidText = this.invalidTexts.get(name);
    if (invalidText !== undefined) {
      await this.storage.setItem(BACKUP_KEY_PREFIX + name, invalidText);
      this.invalidTexts.delete(name);
    }
    await this.storage.setItem(KEY_PREFIX + name, serializeStoredValue(this.values.get(name)));
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private parseLoadedValue<Value>({ name, schema, defaultValue }: StoredValue<Value>): Value {
    const text = this.loadedTexts.get(KEY_PREFIX + name);
    if (!text) return defaultValue;
    const value = parseStoredValue(KEY_PREFIX + name, text, schema);
    if (value !== undefined) return value;
    this.invalidTexts.set(name, text);
    return defaultValue;
  }
}
