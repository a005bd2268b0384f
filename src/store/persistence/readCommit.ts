import { getAnywherePlace } from '../../domain/places';
import type { Task } from '../../domain/types';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { SHARD_COUNT } from '../taskShards';
import { NewerFormatError } from './storageErrors';
import { FORMAT_VERSION, KEY_PREFIX, NO_INDEX_KEY, ROOT_KEY } from './storageFormat';
import type { Commit, IndexRow } from './storageFormat';

export async function listDataKeys(keyValueStore: KeyValueStore): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX));
}

// iOS reports a row whose file it failed to read as null, so a missing row is never an empty one.
function parseRow<Row>(key: string, text: string | null | undefined): Row {
  if (typeof text !== 'string') throw new Error(`Row ${key} is missing from storage`);
  return JSON.parse(text);
}

function parseIndexRow(key: string, text: string | null): IndexRow {
  const indexRow = parseRow<IndexRow>(key, text);
  if (indexRow.version > FORMAT_VERSION) throw new NewerFormatError(indexRow.version);
  const isComplete =
    indexRow.version === FORMAT_VERSION &&
    indexRow.shardKeys.length === SHARD_COUNT &&
    indexRow.contextState &&
    indexRow.settings &&
    indexRow.alertLog &&
    getAnywherePlace(indexRow.places);
  if (!isComplete) throw new Error(`Index row ${key} is incomplete`);
  return indexRow;
}

function parseShardRow(key: string, text: string | null | undefined): Task[] {
  const tasks = parseRow<Task[]>(key, text);
  if (!Array.isArray(tasks)) throw new Error(`Shard row ${key} is not an array`);
  return tasks;
}

/** Resolves to null on a fresh install, and rejects unless every row is readable. Never writes. */
export async function readCommit(keyValueStore: KeyValueStore): Promise<Commit | null> {
  const indexKey = await keyValueStore.getItem(ROOT_KEY);
  if (indexKey === NO_INDEX_KEY) return null;
  if (indexKey === null) {
    const dataKeys = await listDataKeys(keyValueStore);
    if (dataKeys.length > 0) throw new Error(`Row ${ROOT_KEY} is missing from storage`);
    return null;
  }

  const indexRow = parseIndexRow(indexKey, await keyValueStore.getItem(indexKey));
  const { shardKeys, places, contextState, settings, alertLog } = indexRow;
  const storedKeys = shardKeys.filter((key) => key !== null);
  // AsyncStorage rejects an empty key list.
  const shardRows = new Map(storedKeys.length > 0 ? await keyValueStore.multiGet(storedKeys) : []);
  const tasks = shardKeys.map((key) =>
    key === null ? [] : parseShardRow(key, shardRows.get(key)),
  );
  return { state: { tasks, places, contextState, settings, alertLog }, indexKey, shardKeys };
}
