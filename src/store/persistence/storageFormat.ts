import type { PersistedState } from '../persistedState';

export const FORMAT_VERSION = 1;

/** Android writes a row over about 2 MB but cannot read it back. */
export const MAX_ROW_BYTES = 1024 * 1024;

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
