import { formatDayHeading } from '../../domain/dateLabels';
import { DONE_VISIBLE_DAY_COUNT } from '../../domain/doneTasks';
import type { DoneSections } from '../../domain/doneTasks';
import type { PlanSections, PlanSegment } from '../../domain/planSections';
import type { DayKey, Task } from '../../domain/types';

export type PlanView = PlanSegment | 'done';

export type PlanItem =
  | { type: 'task'; key: string; task: Task; day?: DayKey }
  | { type: 'header'; key: string; title: string; detail?: string; taskCount?: number }
  | { type: 'olderTasks'; key: string; tasks: Task[] }
  | { type: 'empty'; key: string };

const EMPTY_ITEM: PlanItem = { type: 'empty', key: 'empty' };

function buildSection(title: string, tasks: Task[], day?: DayKey): PlanItem[] {
  if (tasks.length === 0) return [EMPTY_ITEM];
  return [
    { type: 'header', key: title, title, taskCount: tasks.length },
    ...toTaskItems(tasks, day),
  ];
}

function toTaskItems(tasks: Task[], day?: DayKey): PlanItem[] {
  return tasks.map((task) => ({ type: 'task', key: task.id, task, day }));
}

export function buildSegmentItems(
  sections: PlanSections,
  segment: PlanSegment,
  today: DayKey,
): PlanItem[] {
  switch (segment) {
    case 'inbox':
      return buildSection('Needs planning', sections.inbox);
    case 'today':
      return buildSection('For today', sections.today, today);
    case 'overdue':
      return buildSection('Past due', sections.overdue);
    case 'upcoming':
      if (sections.upcoming.length === 0) return [EMPTY_ITEM];
      return sections.upcoming.flatMap(({ day, tasks }) => [
        { type: 'header', key: day, ...formatDayHeading(day, today) },
        ...toTaskItems(tasks, day),
      ]);
  }
}

export function buildDoneItems({ recent, older }: DoneSections): PlanItem[] {
  const items = buildSection(`Last ${DONE_VISIBLE_DAY_COUNT} days`, recent);
  return older.length > 0
    ? [...items, { type: 'olderTasks', key: 'olderTasks', tasks: older }]
    : items;
}
