import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Task } from '../../domain/types';
import type { TaskShards } from '../taskShards';

type Comparator<Item> = (a: Item, b: Item) => number;

/** Merges two sorted lists. Of two equal items, the one in `left` comes first. */
function mergeSorted<Item>(left: Item[], right: Item[], compare: Comparator<Item>): Item[] {
  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let leftItem = left[0];
  let rightItem = right[0];
  while (leftItem !== undefined && rightItem !== undefined) {
    if (compare(leftItem, rightItem) <= 0) {
      merged.push(leftItem);
      leftItem = left[++leftIndex];
    } else {
      merged.push(rightItem);
      rightItem = right[++rightIndex];
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/**
 * Returns a function that lists the items of all shards, sorted by `compare`. It is a merge sort
 * whose steps are cached by reference, so a change sorts one shard and repeats only the merges that
 * include it: about 2n comparisons instead of n log n.
 */
export function createShardSorter<Item>(
  getItems: (shard: Task[]) => Item[],
  compare: Comparator<Item>,
): (shards: TaskShards) => Item[] {
  const sortShard = weakMapMemoize((shard: Task[]) => getItems(shard).sort(compare));
  const mergeLists = weakMapMemoize((left: Item[], right: Item[]) =>
    mergeSorted(left, right, compare),
  );

  return function sortShards(shards): Item[] {
    if (shards.length <= 1) return sortShard(shards[0] ?? []);
    const middleIndex = Math.floor(shards.length / 2);
    return mergeLists(
      sortShards(shards.slice(0, middleIndex)),
      sortShards(shards.slice(middleIndex)),
    );
  };
}
