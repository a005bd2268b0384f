import { formatDateValue } from '../domain/dateLabels';
import type { DateField, DateValue, Task } from '../domain/types';
import { selectLabelContext } from '../store/selectors/deviceSelectors';
import { changeTasks } from '../store/thunks/taskThunks';
import { useAppSelector } from './useAppStore';
import { useUndoableChange } from './useUndoableChange';

type SetTaskDate = (task: Task, field: DateField, value: DateValue) => Promise<boolean>;

/** Stores one date of a task and offers Undo. Resolves to whether it was stored. */
export function useSetTaskDate(): SetTaskDate {
  const runUndoableChange = useUndoableChange();
  const labelContext = useAppSelector(selectLabelContext);
  return (task, field, value) => {
    const verb = field === 'startAt' ? 'Starts' : 'Due';
    return runUndoableChange(
      changeTasks([task.id], () => ({ [field]: value })),
      `${verb} ${formatDateValue(value, labelContext)}: ${task.title}`,
    );
  };
}
