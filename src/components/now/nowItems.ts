import type { Tone } from '../../constants/theme';
import type { NowSections } from '../../domain/nowSections';
import type { ParsedTask } from '../../domain/taskRules';
import { toTaskItem } from '../tasks/taskListItems';
import type { TaskItem } from '../tasks/taskListItems';

export type NowItem =
  | TaskItem
  | { type: 'header'; key: string; title: string; taskCount: number; countTone: Tone }
  | { type: 'empty' | 'waitingHeader' | 'planningLink'; key: string };

function buildSection(title: string, countTone: Tone, tasks: readonly ParsedTask[]): NowItem[] {
  if (tasks.length === 0) return [];
  const header: NowItem = { type: 'header', key: title, title, taskCount: tasks.length, countTone };
  return [header, ...tasks.map(toTaskItem)];
}

/** The sections of Now as the rows of one list. */
export function buildNowItems(sections: NowSections, isWaitingExpanded: boolean): NowItem[] {
  const { available, scheduled, waiting, planningCount } = sections;
  const groups: NowItem[][] = [
    available.length === 0 ? [{ type: 'empty', key: 'empty' }] : [],
    buildSection('Available', 'accent', available),
    buildSection('Scheduled', 'neutral', scheduled),
    waiting.length > 0 ? [{ type: 'waitingHeader', key: 'waitingHeader' }] : [],
    isWaitingExpanded ? waiting.map(toTaskItem) : [],
    planningCount > 0 ? [{ type: 'planningLink', key: 'planningLink' }] : [],
  ];
  return groups.flat();
}
