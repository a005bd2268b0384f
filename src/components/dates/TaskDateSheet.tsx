import type { ReactElement } from 'react';
import { getDayKey, isDueBeforeStart } from '../../domain/dates';
import { DUE_BEFORE_START_MESSAGE } from '../../domain/taskSchema';
import type { DateValue, DayKey, Task } from '../../domain/types';
import { useSetTaskDate } from '../../hooks/useSetTaskDate';
import { DATE_FIELD_TITLES } from './dateFieldTitles';
import { DateSheet } from './DateSheet';

interface TaskDateSheetProps {
  task: Task;
  field: 'startAt' | 'dueAt';
  minDay?: DayKey;
  onClosed: () => void;
}

/** Stores a task's start or due at once, and offers only values that keep the two in order. */
export function TaskDateSheet({ task, field, minDay, onClosed }: TaskDateSheetProps): ReactElement {
  const setTaskDate = useSetTaskDate();
  const storedValue = task[field];
  const isAllowedDay = (value: DateValue) => minDay === undefined || getDayKey(value) >= minDay;

  function isInOrder(value: DateValue): boolean {
    const changedTask = { ...task, [field]: value };
    return !isDueBeforeStart(changedTask.startAt, changedTask.dueAt);
  }

  return (
    <DateSheet
      title={DATE_FIELD_TITLES[field]}
      subtitle={task.title}
      initialValue={storedValue !== null && isAllowedDay(storedValue) ? storedValue : null}
      isDaySelectable={(day) => isAllowedDay(day) && isInOrder(day)}
      validate={(value) => (isInOrder(value) ? undefined : DUE_BEFORE_START_MESSAGE)}
      onSubmit={(value) => setTaskDate(task, field, value)}
      onClosed={onClosed}
    />
  );
}
