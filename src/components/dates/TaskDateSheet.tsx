import type { ReactElement } from 'react';
import {
  addCalendarDays,
  getDueMs,
  getNextHour,
  getStartMs,
  isDueBeforeStart,
  toDayKey,
} from '../../domain/dates';
import { DUE_BEFORE_START_MESSAGE } from '../../domain/taskSchema';
import type { DateField, DateValue, Task } from '../../domain/types';
import { useSetTaskDate } from '../../hooks/useSetTaskDate';
import { DATE_FIELD_TITLES } from './dateFieldTitles';
import { DateSheet } from './DateSheet';

interface TaskDateSheetProps {
  task: Task;
  field: DateField;
  /** Only values that begin after this time are accepted. */
  afterMs?: number;
  onClosed: () => void;
}

/** Stores a task's start or due at once, and offers only values that keep the two in order. */
export function TaskDateSheet({
  task,
  field,
  afterMs,
  onClosed,
}: TaskDateSheetProps): ReactElement {
  const setTaskDate = useSetTaskDate();
  const storedValue = task[field];

  function isInOrder(value: DateValue): boolean {
    const changedTask = { ...task, [field]: value };
    return !isDueBeforeStart(changedTask.startAt, changedTask.dueAt);
  }

  function validateValue(value: DateValue): string | undefined {
    if (afterMs !== undefined && getStartMs(value) <= afterMs) return 'Pick a later day or time';
    return isInOrder(value) ? undefined : DUE_BEFORE_START_MESSAGE;
  }

  function getInitialValue(): DateValue | null {
    if (afterMs === undefined) return storedValue;
    const candidates = [storedValue, addCalendarDays(toDayKey(afterMs), 1), getNextHour(afterMs)];
    return candidates.find((value) => value !== null && !validateValue(value)) ?? null;
  }

  return (
    <DateSheet
      title={DATE_FIELD_TITLES[field]}
      subtitle={task.title}
      initialValue={getInitialValue()}
      isDaySelectable={(day) => getDueMs(day) > (afterMs ?? -Infinity) && isInOrder(day)}
      validate={validateValue}
      onSubmit={(value) => setTaskDate(task, field, value)}
      onClosed={onClosed}
    />
  );
}
