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
  return async (change, message) => {
    const result = await runChange(change);
    if (result.isStored) {
      const undoChange = () => void runChange(undoTaskChanges(result.value));
      showToast({ message, action: { label: 'Undo', onPress: undoChange } });
    }
    return result.isStored;
  };
}
