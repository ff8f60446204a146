import type { KeyValueStorage } from '../../src/services/device';
import type { CollectionName, StoredState } from '../../src/store/persistence/collections';
import {
  getStorageKey,
  parseCollection,
  serializeCollection,
} from '../../src/store/persistence/storageFormat';

export class FakeStorage implements KeyValueStorage {
  values = new Map<string, string>();
  /** A read that includes one of these keys rejects. */
  unreadableKeys = new Set<string>();
  isFull = false;
  /** The keys of each read, in order. */
  reads: string[][] = [];
  /** The entries of each successful write, in order. */
  writes: Record<string, string>[] = [];

  constructor(state: Partial<StoredState> = {}) {
    for (const [name, value] of Object.entries(state) as [CollectionName, unknown][]) {
      this.values.set(getStorageKey(name), serializeCollection(name, value));
    }
  }

  /** Returns the stored value of collection `name`, or undefined when there is none. */
  getStored<Name extends CollectionName>(name: Name) {
    const text = this.values.get(getStorageKey(name));
    return text === undefined ? undefined : (parseCollection(name, text) as StoredState[Name]);
  }

  async getMany(keys: string[]) {
    this.reads.push(keys);
    const unreadableKey = keys.find((key) => this.unreadableKeys.has(key));
    if (unreadableKey) {
      throw new Error(`Cannot read key ${unreadableKey}.`);
    }
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('No space left on device.');
    }
    this.writes.push(entries);
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}
