import type { Storage } from 'redux-persist';
import { createInitialData } from '../../domain/initialData';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { PERSISTED_KEYS, pickPersistedState, toPersistedState } from '../persistedState';
import type { PersistedState } from '../persistedState';
import { readCommit } from './readCommit';
import { activateCommit, removeUnreferencedRows, writeCommit } from './writeCommit';

export interface StorageEngine extends Storage {
  /** Settles with the latest write. redux-persist's `flush` resolves even when that write fails. */
  waitForWrite(): Promise<void>;
}

/** Reads the stored data, and returns the redux-persist storage that serves and updates it. */
export async function createStorageEngine(keyValueStore: KeyValueStore): Promise<StorageEngine> {
  let commit = await readCommit(keyValueStore);
  // An interrupted write leaves rows behind, and they can hold the text of deleted tasks.
  await removeUnreferencedRows(keyValueStore, commit);
  let storedState = commit?.state ?? toPersistedState(createInitialData());
  // False before the root row exists, and after a failed write that could not be reverted.
  let isRootCurrent = commit !== null;
  let latestWrite = Promise.resolve();

  async function resetRoot(): Promise<void> {
    isRootCurrent = false;
    await activateCommit(keyValueStore, commit);
    isRootCurrent = true;
  }

  async function writeState(state: PersistedState): Promise<void> {
    if (PERSISTED_KEYS.every((key) => state[key] === storedState[key])) return;
    if (!isRootCurrent) await resetRoot();
    try {
      commit = await writeCommit(keyValueStore, state, commit);
      storedState = state;
    } catch (error) {
      // A write that rejects may still have changed the root row, and its other rows take up space.
      await resetRoot().catch(() => undefined);
      throw error;
    }
  }

  return {
    getItem: async () => storedState,
    setItem: (_key, state: PersistedState) => {
      // redux-persist mutates `state` later, so the write keeps a shallow copy.
      latestWrite = writeState(pickPersistedState(state));
      return latestWrite.catch(() => undefined);
    },
    removeItem: () => Promise.reject(new Error('purge is unsupported: commit a reset instead')),
    waitForWrite: () => latestWrite,
  };
}
