import type { ParsedTask } from '../../domain/taskRules';
import type { Task } from '../../domain/types';

export interface TaskItem {
  type: 'task';
  key: string;
  task: Task;
}

export function toTaskItem({ task }: Pick<ParsedTask, 'task'>): TaskItem {
  return { type: 'task', key: task.id, task };
}
