import type { PersistedState } from '../persistedState';

export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'data/';

/** Holds the key of the current index row. Writing it is the commit. */
export const ROOT_KEY = `${KEY_PREFIX}root`;

/** The root row's value before the first commit. */
export const NO_INDEX_KEY = 'none';

export type IndexRow = Omit<PersistedState, 'tasks'> & {
  version: number;
  /** One key per shard; null for an empty shard, which has no row. */
  shardKeys: (string | null)[];
};

/** A state together with the rows that hold it. */
export interface Commit {
  state: PersistedState;
  indexKey: string;
  shardKeys: IndexRow['shardKeys'];
}
