import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * `createSelector` with a cache of one result. The default cache keeps a result for every primitive
 * argument that it has seen, which would retain the task lists of every past minute.
 */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
