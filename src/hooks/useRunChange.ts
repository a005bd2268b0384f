import { UserError } from '../domain/UserError';
import { StorageFullError } from '../store/persistence/storageErrors';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useToast } from './useToast';

type ChangeResult<Value> = { isStored: true; value: Value } | { isStored: false };

export type RunChange = <Value>(change: AppThunk<Promise<Value>>) => Promise<ChangeResult<Value>>;

export function formatSaveError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (error instanceof StorageFullError)
    return 'Storage is full. Clear done tasks in Plan to make room.';
  return "Couldn't save; try again";
}

/** Dispatches a change to stored data, and shows an error toast when it is not stored. */
export function useRunChange(): RunChange {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (change) =>
    dispatch(change).then(
      (value) => ({ isStored: true, value }),
      (error: unknown) => {
        showToast({ message: formatSaveError(error), isError: true });
        return { isStored: false };
      },
    );
}
