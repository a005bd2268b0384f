import { useNavigation } from '@react-navigation/native';
import type { Task } from '../domain/types';
import { markTaskDone, reopenTask } from '../store/thunks/taskThunks';
import { useHoldRows } from './useHoldRows';
import { useServices } from './useServices';
import { useUndoableChange } from './useUndoableChange';

interface TaskActions {
  toggleDone: () => void;
  /** Opens Later, or Reschedule for an overdue task. */
  postponeTask: () => void;
}

export function useTaskActions(task: Task, isDone: boolean, isOverdue: boolean): TaskActions {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const holdRows = useHoldRows();
  const runUndoableChange = useUndoableChange();

  return {
    toggleDone() {
      holdRows();
      if (isDone) {
        haptics.playSelection();
        void runUndoableChange(reopenTask(task.id), `Reopened: ${task.title}`);
      } else {
        haptics.playSuccess();
        void runUndoableChange(markTaskDone(task.id), `Done: ${task.title}`);
      }
    },
    postponeTask() {
      if (isOverdue) navigation.navigate('Reschedule', { taskIds: [task.id] });
      else navigation.navigate('Later', { taskId: task.id });
    },
  };
}
