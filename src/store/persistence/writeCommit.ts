import { v4 as createUuid } from 'uuid';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { PersistedState } from '../persistedState';
import { listDataKeys } from './readCommit';
import { StorageFullError } from './storageErrors';
import { FORMAT_VERSION, KEY_PREFIX, MAX_ROW_BYTES, NO_INDEX_KEY, ROOT_KEY } from './storageFormat';
import type { Commit, IndexRow } from './storageFormat';

function createRow(key: string, value: unknown): [string, string] {
  const text = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_ROW_BYTES) throw new StorageFullError(key, byteCount);
  return [key, text];
}

/** Never rejects: the commit stands without it, and the next write or launch repeats it. */
export async function removeUnreferencedRows(
  keyValueStore: KeyValueStore,
  commit: Commit | null,
): Promise<void> {
  const referencedKeys = new Set([ROOT_KEY, commit?.indexKey, ...(commit?.shardKeys ?? [])]);
  const dataKeys = await listDataKeys(keyValueStore).catch(() => []);
  const unreferencedKeys = dataKeys.filter((key) => !referencedKeys.has(key));
  if (unreferencedKeys.length === 0) return;
  await keyValueStore.multiRemove(unreferencedKeys).catch(() => undefined);
}

/** Makes `commit` the stored one, or no data when it is null, and removes all other rows. */
export async function activateCommit(
  keyValueStore: KeyValueStore,
  commit: Commit | null,
): Promise<void> {
  await keyValueStore.setItem(ROOT_KEY, commit?.indexKey ?? NO_INDEX_KEY);
  await removeUnreferencedRows(keyValueStore, commit);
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
