import { useRef } from 'react';
import { undoTaskChanges } from '../store/thunks/taskThunks';
import type { TaskUndo } from '../store/thunks/taskThunks';
import type { AppThunk } from '../store/types';
import { useRunChange } from './useRunChange';
import { useToast } from './useToast';

/** Resolves to whether the change was stored. */
export type RunUndoableChange = (
  change: AppThunk<Promise<TaskUndo>>,
  message: string,
) => Promise<boolean>;

/** Runs a change to tasks and, once it is stored, shows `message` with Undo. */
export function useUndoableChange(): RunUndoableChange {
  const runChange = useRunChange();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  return async (change, message) => {
    // The Undo of a repeated press would restore the value that the first press stored.
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    const result = await runChange(change);
    isRunningRef.current = false;
    if (result.isStored) {
      const undoChange = () => void runChange(undoTaskChanges(result.value));
      showToast({ message, action: { label: 'Undo', onPress: undoChange } });
    }
    return result.isStored;
  };
}
