import { getNextMidnightMs } from './dates';
import { compareByDue, compareTimes, getTaskBucket, isBlockAhead, isOverdue } from './taskRules';
import type { ParsedTask, TaskContext } from './taskRules';
import type { DateValue, Place, Task } from './types';

export interface WaitingSummary {
  /** Tasks that wait only for a place, in the order of the places. */
  placeCounts: { place: Place; taskCount: number }[];
  startsLaterCount: number;
  overdueCount: number;
}

export interface NextTask {
  task: Task;
  availableAt: DateValue;
}

export interface NowSections {
  available: ParsedTask[];
  scheduled: ParsedTask[];
  waiting: ParsedTask[];
  waitingSummary: WaitingSummary;
  planningCount: number;
}

/** `openTasks` must be sorted by `compareByDue`, and `places` by `sortOrder`. */
export function buildNowSections(
  openTasks: readonly ParsedTask[],
  places: readonly Place[],
  context: TaskContext,
): NowSections {
  const available: ParsedTask[] = [];
  const scheduled: ParsedTask[] = [];
  const startingLater: ParsedTask[] = [];
  const tasksByNeededPlace = new Map(places.map((place) => [place.id, [] as ParsedTask[]]));
  let planningCount = 0;

  for (const parsedTask of openTasks) {
    const bucket = getTaskBucket(parsedTask, context);
    if (bucket === 'available') available.push(parsedTask);
    else if (bucket === 'scheduled') scheduled.push(parsedTask);
    else if (bucket === 'waiting_time') startingLater.push(parsedTask);
    else if (bucket === 'planning') planningCount += 1;
    else tasksByNeededPlace.get(parsedTask.task.placeId)?.push(parsedTask);
  }
  scheduled.sort((a, b) => compareTimes(a.blockStartMs, b.blockStartMs));
  startingLater.sort((a, b) => compareTimes(a.startMs, b.startMs));

  const waiting = [...tasksByNeededPlace.values(), startingLater].flat();
  const overdue = waiting.filter((parsedTask) => isOverdue(parsedTask, context.nowMs));
  const notOverdue = waiting.filter((parsedTask) => !isOverdue(parsedTask, context.nowMs));

  return {
    available,
    scheduled,
    waiting: overdue.sort(compareByDue).concat(notOverdue),
    waitingSummary: {
      placeCounts: places
        .map((place) => ({ place, taskCount: tasksByNeededPlace.get(place.id)?.length ?? 0 }))
        .filter(({ taskCount }) => taskCount > 0),
      startsLaterCount: startingLater.length,
      overdueCount: overdue.length,
    },
    planningCount,
  };
}

/** The task that time alone will make available first at the current place. */
export function findNextTask(sections: NowSections, context: TaskContext): NextTask | null {
  let nextTask: NextTask | null = null;
  let nextMs = Infinity;
  for (const { task, startMs, blockStartMs } of [...sections.scheduled, ...sections.waiting]) {
    if (!context.matchedPlaceIds.has(task.placeId)) continue;
    const startedMs = Math.max(startMs ?? context.nowMs, context.nowMs);
    const waitsForBlock = isBlockAhead(blockStartMs, startedMs, getNextMidnightMs(startedMs));
    const availableMs = waitsForBlock ? blockStartMs : startedMs;
    const availableAt = waitsForBlock ? task.scheduledStart : task.startAt;
    if (availableAt !== null && availableMs < nextMs) {
      nextMs = availableMs;
      nextTask = { task, availableAt };
    }
  }
  return nextTask;
}
