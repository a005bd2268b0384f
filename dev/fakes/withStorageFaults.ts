import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { StorageFault } from './FakeDevice';

/** Wraps `store` so that its reads or writes reject while `getFault` names them. */
export function withStorageFaults(
  store: KeyValueStore,
  getFault: () => StorageFault,
): KeyValueStore {
  function runOperation<Result>(kind: StorageFault, operation: () => Promise<Result>) {
    return getFault() === kind
      ? Promise.reject(new Error(`Simulated storage ${kind} fault`))
      : operation();
  }

  return {
    getItem: (key) => runOperation('read', () => store.getItem(key)),
    multiGet: (keys) => runOperation('read', () => store.multiGet(keys)),
    getAllKeys: () => runOperation('read', () => store.getAllKeys()),
    setItem: (key, value) => runOperation('write', () => store.setItem(key, value)),
    multiSet: (entries) => runOperation('write', () => store.multiSet(entries)),
    multiRemove: (keys) => runOperation('write', () => store.multiRemove(keys)),
  };
}
