import { toInstant } from '../../domain/dates';
import { getRescheduledDue } from '../../domain/postponing';
import { applyTaskChanges, createTask, invertTaskChanges } from '../../domain/tasks';
import type { TaskChanges } from '../../domain/tasks';
import type { TaskFormValues } from '../../domain/taskSchema';
import type { DayKey, Task } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { selectPlaceOrAnywhere } from '../selectors/placeSelectors';
import { selectTaskById } from '../selectors/taskSelectors';
import { tasksDeleted, tasksSaved } from '../slices/tasksSlice';
import type { AppThunk } from '../types';

/** The previous values of changed fields by task id, which `undoTaskChanges` restores. */
export type TaskUndo = Map<string, TaskChanges>;

// A place can be deleted while an editor or an Undo still holds its id.
function withExistingPlace(state: RootState, task: Task): Task {
  return { ...task, placeId: selectPlaceOrAnywhere(state, task.placeId).id };
}

/** Creates or updates the task, so that a retry with the same `taskId` cannot duplicate it. */
export function saveTask(taskId: string, values: TaskFormValues): AppThunk {
  return (_dispatch, _getState, { services, commitChange }) =>
    commitChange((state) => {
      const nowMs = services.clock.getNowMs();
      const storedTask = selectTaskById(state, taskId);
      const task = storedTask
        ? applyTaskChanges(storedTask, values, nowMs)
        : createTask(taskId, values, nowMs);
      return [tasksSaved([withExistingPlace(state, task)])];
    });
}

/** Changes the tasks in one write. Ids of deleted tasks are skipped. */
export function changeTasks(
  taskIds: readonly string[],
  getChanges: (task: Task, nowMs: number) => TaskChanges,
): AppThunk<Promise<TaskUndo>> {
  return async (_dispatch, _getState, { services, commitChange }) => {
    const undo: TaskUndo = new Map();
    await commitChange((state) => {
      const nowMs = services.clock.getNowMs();
      const changedTasks: Task[] = [];
      for (const taskId of taskIds) {
        const task = selectTaskById(state, taskId);
        if (!task) continue;
        const changes = getChanges(task, nowMs);
        undo.set(taskId, invertTaskChanges(task, changes));
        changedTasks.push(withExistingPlace(state, applyTaskChanges(task, changes, nowMs)));
      }
      return [tasksSaved(changedTasks)];
    });
    return undo;
  };
}

export function undoTaskChanges(undo: TaskUndo): AppThunk<Promise<TaskUndo>> {
  return changeTasks([...undo.keys()], (task) => undo.get(task.id) ?? {});
}

export function markTaskDone(taskId: string): AppThunk<Promise<TaskUndo>> {
  return changeTasks([taskId], (_task, nowMs) => ({
    status: 'done',
    completedAt: toInstant(nowMs),
  }));
}

export function reopenTask(taskId: string): AppThunk<Promise<TaskUndo>> {
  return changeTasks([taskId], () => ({ status: 'open', completedAt: null }));
}

export function rescheduleTasks(
  taskIds: readonly string[],
  day: DayKey,
): AppThunk<Promise<TaskUndo>> {
  return changeTasks(taskIds, (task, nowMs) => ({ dueAt: getRescheduledDue(task, day, nowMs) }));
}

export function deleteTasks(taskIds: string[]): AppThunk {
  return (_dispatch, _getState, { commitChange }) => commitChange(() => [tasksDeleted(taskIds)]);
}
