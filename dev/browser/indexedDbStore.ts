import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/KeyValueStore';

/** localStorage is too small for the large scenario. */
export const indexedDbStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  async multiGet(rowKeys) {
    const values = await getMany<string>([...rowKeys]);
    return rowKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (rowKeys) => delMany([...rowKeys]),
  getAllKeys: () => keys<string>(),
};
