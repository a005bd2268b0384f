import { formatSaveError } from '../store/formatSaveError';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';
import { useToast } from './useToast';

type ChangeResult<Value> = { isStored: true; value: Value } | { isStored: false };

export type RunChange = <Value>(change: AppThunk<Promise<Value>>) => Promise<ChangeResult<Value>>;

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
