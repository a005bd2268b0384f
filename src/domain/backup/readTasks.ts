import { isAllDay } from '../dates';
import {
  MAX_BLOCK_MINUTES,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_BLOCK_MINUTES,
} from '../limits';
import type { DateValue, Place, Task } from '../types';
import {
  BOOLEAN,
  createEnumType,
  createIntegerType,
  createNullableType,
  createTextType,
  DATE_VALUE,
  ID,
  INSTANT,
  OPTIONAL_INSTANT,
  OPTIONAL_STRING,
} from './fieldTypes';
import { createUniquenessCheck, quoteValue } from './RecordReader';
import type { RecordReader } from './RecordReader';

const TITLE = createTextType(MAX_TITLE_LENGTH);
const NOTES = createTextType(MAX_NOTES_LENGTH);
const STATUS = createEnumType(['open', 'done']);
const OPTIONAL_DATE = createNullableType(DATE_VALUE);
const BLOCK_MINUTES = createNullableType(createIntegerType(MIN_BLOCK_MINUTES, MAX_BLOCK_MINUTES));

function readTask(reader: RecordReader): Task {
  return {
    id: reader.readField('id', ID),
    title: reader.readField('title', TITLE),
    notes: reader.readField('notes', NOTES),
    status: reader.readField('status', STATUS),
    startAt: reader.readField('startAt', OPTIONAL_DATE),
    startAllDay: reader.readField('startAllDay', BOOLEAN),
    dueAt: reader.readField('dueAt', OPTIONAL_DATE),
    dueAllDay: reader.readField('dueAllDay', BOOLEAN),
    placeId: reader.readField('placeId', ID),
    scheduledStart: reader.readField('scheduledStart', OPTIONAL_INSTANT),
    scheduledMinutes: reader.readField('scheduledMinutes', BLOCK_MINUTES),
    completedAt: reader.readField('completedAt', OPTIONAL_INSTANT),
    sourceReminderId: reader.readField('sourceReminderId', OPTIONAL_STRING),
    createdAt: reader.readField('createdAt', INSTANT),
    updatedAt: reader.readField('updatedAt', INSTANT),
  };
}

function matchesAllDayFlag(value: DateValue | null, allDay: boolean): boolean {
  return allDay === (value !== null && isAllDay(value));
}

// The order of start and due is not checked: travel can put a stored start after an all-day due.
function findTaskProblem(task: Task, placeIds: ReadonlySet<string>): string | null {
  if (task.title.trim() === '') return 'has an empty title';
  if (!placeIds.has(task.placeId)) {
    return `names the place ${quoteValue(task.placeId)}, which is missing from the file`;
  }
  if (!matchesAllDayFlag(task.startAt, task.startAllDay)) {
    return "has a “startAllDay” that doesn't match its “startAt”";
  }
  if (!matchesAllDayFlag(task.dueAt, task.dueAllDay)) {
    return "has a “dueAllDay” that doesn't match its “dueAt”";
  }
  if ((task.scheduledStart === null) !== (task.scheduledMinutes === null)) {
    return 'must have both “scheduledStart” and “scheduledMinutes”, or neither';
  }
  if ((task.status === 'done') !== (task.completedAt !== null)) {
    return "has a “completedAt” that doesn't match its “status”";
  }
  return null;
}

export function readTasks(file: RecordReader, places: readonly Place[]): Task[] {
  const placeIds = new Set(places.map((place) => place.id));
  const checkUniqueId = createUniquenessCheck('id');
  return file.readRecords('tasks', 'task').map((reader) => {
    const task = readTask(reader);
    const problem = findTaskProblem(task, placeIds);
    if (problem !== null) throw reader.createError(problem);
    checkUniqueId(task.id, reader);
    return task;
  });
}
