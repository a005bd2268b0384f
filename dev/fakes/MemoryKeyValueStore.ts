import type { KeyValueStore } from '../../src/services/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  constructor(readonly rows = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.rows.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.rows.set(key, value);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.rows.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) this.rows.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.rows.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()];
  }
}
