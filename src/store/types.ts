import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { RootState } from './rootReducer';

/**
 * Queues a change to persisted state. `createActions` sees the state after all earlier changes, and
 * its actions are stored in one write. On failure the state is rolled back and the promise rejects.
 */
export type CommitChange = (createActions: (state: RootState) => UnknownAction[]) => Promise<void>;

interface ThunkDependencies {
  services: Services;
  commitChange: CommitChange;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
