import { v4 as createUuid } from 'uuid';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { PersistedState } from '../persistedState';
import { listDataKeys } from './readCommit';
import { StorageFullError } from './storageErrors';
import { FORMAT_VERSION, KEY_PREFIX, NO_INDEX_KEY, ROOT_KEY } from './storageFormat';
import type { Commit, IndexRow } from './storageFormat';

// Android writes a row over about 2 MB but cannot read it back.
const MAX_ROW_BYTES = 1024 * 1024;

function createRow(key: string, value: unknown): [string, string] {
  const text = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_ROW_BYTES) throw new StorageFullError(key, byteCount);
  return [key, text];
}

async function removeUnreferencedRows(
  keyValueStore: KeyValueStore,
  commit: Commit | null,
): Promise<void> {
  const referencedKeys = new Set([ROOT_KEY, commit?.indexKey, ...(commit?.shardKeys ?? [])]);
  const dataKeys = await listDataKeys(keyValueStore);
  const unreferencedKeys = dataKeys.filter((key) => !referencedKeys.has(key));
  if (unreferencedKeys.length > 0) await keyValueStore.multiRemove(unreferencedKeys);
}

/** Makes `commit` the stored one, or no data when it is null, and removes all other rows. */
export async function activateCommit(
  keyValueStore: KeyValueStore,
  commit: Commit | null,
): Promise<void> {
  await keyValueStore.setItem(ROOT_KEY, commit?.indexKey ?? NO_INDEX_KEY);
  // The commit stands even when this fails, and the next one removes the leftover rows.
  await removeUnreferencedRows(keyValueStore, commit).catch(() => undefined);
}

/**
 * Writes the shards that differ from `previous` and an index row under new keys, then points the
 * root row at them. No row in use is overwritten, so an interruption leaves the previous commit.
 */
export async function writeCommit(
  keyValueStore: KeyValueStore,
  state: PersistedState,
  previous: Commit | null,
): Promise<Commit> {
  const keyPrefix = `${KEY_PREFIX}${createUuid().slice(0, 13)}/`;
  const { tasks, ...otherSlices } = state;
  const rows: [string, string][] = [];

  const shardKeys = tasks.map((shard, shardIndex) => {
    if (shard.length === 0) return null;
    if (shard === previous?.state.tasks[shardIndex]) return previous.shardKeys[shardIndex] ?? null;
    const shardKey = `${keyPrefix}shard-${shardIndex}`;
    rows.push(createRow(shardKey, shard));
    return shardKey;
  });
  const indexKey = `${keyPrefix}index`;
  const indexRow: IndexRow = { version: FORMAT_VERSION, shardKeys, ...otherSlices };
  rows.push(createRow(indexKey, indexRow));

  const commit = { state, indexKey, shardKeys };
  await keyValueStore.multiSet(rows);
  await activateCommit(keyValueStore, commit);
  return commit;
}
