import type { NowSections } from '../../domain/nowSections';
import { toTaskItem } from '../tasks/taskListItems';
import type { TaskItem } from '../tasks/taskListItems';

export type NowItem =
  | TaskItem
  | { type: 'header'; key: string; title: 'Available' | 'Scheduled'; taskCount: number }
  | { type: 'empty' | 'waitingHeader' | 'planningLink'; key: string };

/** The sections of Now as the rows of one list. */
export function buildNowItems(sections: NowSections, isWaitingExpanded: boolean): NowItem[] {
  const { available, scheduled, waiting, planningCount } = sections;
  const groups: NowItem[][] = [];

  for (const [title, tasks] of [
    ['Available', available],
    ['Scheduled', scheduled],
  ] as const) {
    if (tasks.length === 0) continue;
    groups.push(
      [{ type: 'header', key: title, title, taskCount: tasks.length }],
      tasks.map(toTaskItem),
    );
  }
  if (available.length === 0) groups.unshift([{ type: 'empty', key: 'empty' }]);
  if (waiting.length > 0) groups.push([{ type: 'waitingHeader', key: 'waitingHeader' }]);
  if (isWaitingExpanded) groups.push(waiting.map(toTaskItem));
  if (planningCount > 0) groups.push([{ type: 'planningLink', key: 'planningLink' }]);
  return groups.flat();
}
