import { yupResolver } from '@hookform/resolvers/yup';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import type { Control, FieldErrors } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { getDayKey } from '../domain/dates';
import { formatDestination } from '../domain/taskLabels';
import { needsPlanning } from '../domain/taskRules';
import { applyTaskChanges, createTask } from '../domain/tasks';
import { taskSchema } from '../domain/taskSchema';
import type { TaskFormValues } from '../domain/taskSchema';
import type { DateField, DateValue, DayKey, Instant, Task } from '../domain/types';
import { selectLabelContext } from '../store/selectors/deviceSelectors';
import { selectTaskContext } from '../store/selectors/nowSelectors';
import { selectPlaceOrAnywhere } from '../store/selectors/placeSelectors';
import { selectTaskById } from '../store/selectors/taskSelectors';
import { deleteTasks, saveTask } from '../store/thunks/taskThunks';
import { useAppSelector } from './useAppStore';
import { useDialog } from './useDialog';
import { useEditorSubmit } from './useEditorSubmit';

export interface Block {
  start: Instant;
  minutes: number;
}

export interface TaskForm {
  isNew: boolean;
  control: Control<TaskFormValues>;
  /** The task as it would be saved. */
  draft: Task;
  /** The day on which an empty date input opens: today, or the start's day when that is later. */
  earliestDay: DayKey;
  errors: FieldErrors<TaskFormValues>;
  destination: string;
  saveError: string | null;
  setDate: (field: DateField, value: DateValue | null) => void;
  setBlock: (block: Block | null) => void;
  setPlaceId: (placeId: string) => void;
  submitTask: () => void;
  confirmDeletion: () => void;
}

const SET_OPTIONS = { shouldDirty: true };

function toFormValues(task: Task): TaskFormValues {
  const { title, notes, startAt, dueAt, placeId, scheduledStart, scheduledMinutes } = task;
  return { title, notes, startAt, dueAt, placeId, scheduledStart, scheduledMinutes };
}

export function useTaskForm(taskId: string | undefined, dueAt: DayKey | null): TaskForm {
  const showDialog = useDialog();
  const taskContext = useAppSelector(selectTaskContext);
  const labelContext = useAppSelector(selectLabelContext);
  const storedTask = useAppSelector((state) => (taskId ? selectTaskById(state, taskId) : null));
  const { anywherePlaceId, nowMs } = taskContext;
  // The id exists from the start, so that saving twice stores one task.
  const [initialTask] = useState(
    () =>
      storedTask ?? createTask(createUuid(), { title: '', placeId: anywherePlaceId, dueAt }, nowMs),
  );
  const [isStartPrefilled, setIsStartPrefilled] = useState(false);
  const isNew = initialTask.id !== taskId;

  const { control, handleSubmit, setValue, trigger } = useForm({
    defaultValues: toFormValues(initialTask),
    resolver: yupResolver(taskSchema),
  });
  const { errors, isDirty } = useFormState({ control });
  const { saveError, commitAndClose } = useEditorSubmit(isDirty);

  const draft = applyTaskChanges(initialTask, useWatch({ control }), nowMs);
  const place = useAppSelector((state) => selectPlaceOrAnywhere(state, draft.placeId));
  const destination = formatDestination(draft, place, taskContext, labelContext);

  const { today } = labelContext;
  const startDay = getDayKey(draft.startAt ?? today);

  function setDate(field: DateField, value: DateValue | null): void {
    setValue(field, value, SET_OPTIONS);
    void trigger('dueAt');
  }

  function setBlock(block: Block | null): void {
    setValue('scheduledStart', block?.start ?? null, SET_OPTIONS);
    setValue('scheduledMinutes', block?.minutes ?? null, SET_OPTIONS);
    const startsWithBlock =
      draft.scheduledStart !== null && draft.startAt === getDayKey(draft.scheduledStart);
    if (block && needsPlanning(draft, anywherePlaceId)) {
      // A block alone would leave the task in Inbox, and it would never reach Now.
      setDate('startAt', getDayKey(block.start));
      setIsStartPrefilled(true);
    } else if (block && startsWithBlock) {
      // Otherwise the task could wait past its own block.
      setDate('startAt', getDayKey(block.start));
    } else if (startsWithBlock && isStartPrefilled) {
      setDate('startAt', null);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: 'Delete this task?',
      message: `“${initialTask.title}” will be gone for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await commitAndClose(deleteTasks([initialTask.id]), 'Task deleted');
  }

  return {
    isNew,
    control,
    draft,
    earliestDay: startDay > today ? startDay : today,
    errors,
    destination,
    saveError,
    setDate,
    setBlock,
    setPlaceId: (placeId) => setValue('placeId', placeId, SET_OPTIONS),
    submitTask: () =>
      handleSubmit((values) =>
        commitAndClose(saveTask(initialTask.id, values), `Saved. ${destination}`),
      )(),
    confirmDeletion,
  };
}
