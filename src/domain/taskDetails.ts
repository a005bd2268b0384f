import { formatDateValue, formatDay, formatDuration, formatTime } from './dateLabels';
import type { LabelContext } from './dateLabels';
import { getDayKey, isAllDay, MINUTE_MS } from './dates';
import { formatBlock, formatWaitingReason, getWaitingReasons } from './taskLabels';
import { getTaskBucket, isOverdue, parseTask } from './taskRules';
import type { TaskContext } from './taskRules';
import { capitalize } from './text';
import type { DateValue, DayKey, Place, Task } from './types';

export type TaskDetailKind =
  | 'waitsForTime'
  | 'waitsForPlace'
  | 'inbox'
  | 'available'
  | 'done'
  | 'overdue'
  | 'dueToday'
  | 'due'
  | 'start'
  | 'block'
  | 'countdown'
  | 'place'
  | 'notes';

export interface TaskDetail {
  kind: TaskDetailKind;
  text: string;
}

export interface TaskDetailOptions {
  /**
   * `reasons` says why a task waits, `status` also names every other bucket, and `dates` lists
   * the start instead.
   */
  view: 'reasons' | 'status' | 'dates';
  /** The day under which the task is listed, which its details then need not repeat. */
  day?: DayKey;
}

/** "Due 12:00" under its own day, or "Due Sat 12:00" under another. */
function formatListedDate(
  verb: string,
  value: DateValue,
  context: LabelContext,
  day?: DayKey,
): string {
  if (getDayKey(value) !== day) return `${verb} ${formatDateValue(value, context)}`;
  return isAllDay(value) ? verb : `${verb} ${formatTime(value, context.uses24HourClock)}`;
}

function getDueDetail(
  task: Task,
  nowMs: number,
  context: LabelContext,
  day?: DayKey,
): TaskDetail | null {
  const { dueAt } = task;
  if (dueAt === null) return null;
  const label = formatDateValue(dueAt, context);
  if (isOverdue(parseTask(task), nowMs)) return { kind: 'overdue', text: `Overdue · ${label}` };
  return {
    kind: getDayKey(dueAt) === context.today ? 'dueToday' : 'due',
    text: day === undefined ? capitalize(label) : formatListedDate('Due', dueAt, context, day),
  };
}

/** The facts that a task's row shows under its title, in display order. */
export function getTaskDetails(
  task: Task,
  place: Place,
  taskContext: TaskContext,
  labelContext: LabelContext,
  { view, day }: TaskDetailOptions,
): TaskDetail[] {
  const { startAt, scheduledStart, scheduledMinutes, completedAt } = task;
  const bucket = getTaskBucket(parseTask(task), taskContext);
  const reasons = view === 'dates' ? [] : getWaitingReasons(task, place, taskContext);
  const details = reasons.map((reason): TaskDetail => ({
    kind: reason.kind === 'time' ? 'waitsForTime' : 'waitsForPlace',
    text: formatWaitingReason(reason, labelContext),
  }));

  if (bucket === 'done') {
    const completedDay = completedAt && formatDay(getDayKey(completedAt), labelContext.today);
    details.push({ kind: 'done', text: completedDay ? `Done ${completedDay}` : 'Done' });
  } else {
    if (view === 'status' && bucket === 'planning') details.push({ kind: 'inbox', text: 'Inbox' });
    if (view === 'status' && bucket === 'available') {
      details.push({ kind: 'available', text: 'Available' });
    }
    if (scheduledStart !== null && scheduledMinutes !== null) {
      const text = capitalize(formatBlock(scheduledStart, scheduledMinutes, labelContext, day));
      details.push({ kind: 'block', text });
    }
    if (view !== 'dates' && bucket === 'scheduled' && scheduledStart !== null) {
      const minutes = Math.ceil((Date.parse(scheduledStart) - taskContext.nowMs) / MINUTE_MS);
      details.push({ kind: 'countdown', text: `in ${formatDuration(minutes)}` });
    }
    // An all-day start says nothing more on the day that the task is due.
    const isStartImplied = startAt === day && task.dueAt !== null && getDayKey(task.dueAt) === day;
    if (
      view === 'dates' &&
      startAt !== null &&
      !isStartImplied &&
      getDayKey(startAt) >= (day ?? labelContext.today)
    ) {
      details.push({ kind: 'start', text: formatListedDate('Starts', startAt, labelContext, day) });
    }
    const dueDetail = getDueDetail(task, taskContext.nowMs, labelContext, day);
    if (dueDetail) details.push(dueDetail);
  }

  const isPlaceImplied = bucket === 'planning' || reasons.some(({ kind }) => kind === 'place');
  if (!isPlaceImplied) details.push({ kind: 'place', text: place.name });
  if (task.notes.trim() !== '') details.push({ kind: 'notes', text: 'Has notes' });
  return details;
}
