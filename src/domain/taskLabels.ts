import { formatDateValue, formatDay, formatTime, formatTimeRange } from './dateLabels';
import type { LabelContext } from './dateLabels';
import { getDayKey, MINUTE_MS } from './dates';
import type { WaitingSummary } from './nowSections';
import { getTaskBucket, isOverdue, parseTask } from './taskRules';
import type { TaskContext } from './taskRules';
import { formatCount } from './text';
import type { DateValue, Instant, Place, Task } from './types';

const MAX_SUMMARY_PLACES = 3;

export type WaitingReason = { kind: 'time'; startAt: DateValue } | { kind: 'place'; place: Place };

/** Everything that keeps `task` waiting, time first. Empty when the task is not waiting. */
export function getWaitingReasons(task: Task, place: Place, context: TaskContext): WaitingReason[] {
  const bucket = getTaskBucket(parseTask(task), context);
  if (bucket !== 'waiting_time' && bucket !== 'waiting_place') return [];
  const reasons: WaitingReason[] = [];
  if (bucket === 'waiting_time' && task.startAt !== null) {
    reasons.push({ kind: 'time', startAt: task.startAt });
  }
  if (!context.matchedPlaceIds.has(place.id)) reasons.push({ kind: 'place', place });
  return reasons;
}

export function formatWaitingReason(reason: WaitingReason, context: LabelContext): string {
  return reason.kind === 'time'
    ? `starts ${formatDateValue(reason.startAt, context)}`
    : `needs ${reason.place.name}`;
}

/** "2 need Home · 1 needs Errands · 2 start later". */
export function formatWaitingSummary({ placeCounts, startsLaterCount }: WaitingSummary): string {
  const parts = placeCounts
    .slice(0, MAX_SUMMARY_PLACES)
    .map(({ place, taskCount }) => `${formatCount(taskCount, 'needs', 'need')} ${place.name}`);
  const otherCount = placeCounts
    .slice(MAX_SUMMARY_PLACES)
    .reduce((sum, { taskCount }) => sum + taskCount, 0);
  if (otherCount > 0)
    parts.push(formatCount(otherCount, 'needs another place', 'need other places'));
  if (startsLaterCount > 0) parts.push(`${formatCount(startsLaterCount, 'starts', 'start')} later`);
  return parts.join(' · ');
}

export function formatAvailableHere(taskCount: number): string {
  return `${formatCount(taskCount, 'task')} you can do here`;
}

/** "14:00–15:30", preceded by the day unless the block is on `impliedDay`. */
export function formatBlock(
  start: Instant,
  minutes: number,
  context: LabelContext,
  impliedDay = context.today,
): string {
  const startMs = Date.parse(start);
  const range = formatTimeRange(startMs, startMs + minutes * MINUTE_MS, context.uses24HourClock);
  const day = getDayKey(start);
  return day === impliedDay ? range : `${formatDay(day, context.today)} ${range}`;
}

/** One line that says where `task` lands. */
export function formatDestination(
  task: Task,
  place: Place,
  taskContext: TaskContext,
  labelContext: LabelContext,
): string {
  const { startAt, scheduledStart } = task;
  const bucket = getTaskBucket(parseTask(task), taskContext);
  if (bucket === 'done') return 'Stays in Done';
  if (bucket === 'planning') return 'Goes to Inbox';
  if (bucket === 'waiting_time' && startAt !== null) {
    const placeSuffix = place.kind === 'physical' ? `, at ${place.name}` : '';
    return `Waits until ${formatDateValue(startAt, labelContext)}${placeSuffix}`;
  }
  if (bucket === 'waiting_place') {
    return `Waits until you're ${place.kind === 'online' ? 'online' : `at ${place.name}`}`;
  }
  if (bucket === 'scheduled' && scheduledStart !== null) {
    return `Scheduled for ${formatTime(scheduledStart, labelContext.uses24HourClock)}`;
  }
  return isOverdue(parseTask(task), taskContext.nowMs)
    ? 'Available, and already overdue'
    : 'Available now';
}

/** A warning about a block that lies outside the task's start and due, which still saves. */
export function formatBlockConflict(task: Task): string | null {
  const { startMs, dueMs, blockStartMs } = parseTask(task);
  if (blockStartMs === null) return null;
  if (startMs !== null && blockStartMs < startMs) return 'Scheduled before it starts';
  return dueMs !== null && blockStartMs > dueMs ? 'Scheduled after it is due' : null;
}
