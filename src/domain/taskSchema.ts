import { number, object, string } from 'yup';
import type { ObjectSchema } from 'yup';
import { createMaxLengthTest } from './createMaxLengthTest';
import { isDueBeforeStart } from './dates';
import { MAX_BLOCK_MINUTES, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MIN_BLOCK_MINUTES } from './limits';
import { toSingleLine } from './text';
import type { Task } from './types';

export type TaskFormValues = Pick<
  Task,
  'title' | 'notes' | 'startAt' | 'dueAt' | 'placeId' | 'scheduledStart' | 'scheduledMinutes'
>;

export const DUE_BEFORE_START_MESSAGE = 'Due must be after start';

const BLOCK_LENGTH_MESSAGE = `A block lasts from ${MIN_BLOCK_MINUTES} minutes to ${MAX_BLOCK_MINUTES / 60} hours`;

const blockMinutesSchema = number().integer().min(MIN_BLOCK_MINUTES).max(MAX_BLOCK_MINUTES);

export const taskSchema: ObjectSchema<TaskFormValues> = object({
  title: string()
    .transform(toSingleLine)
    .required('Give the task a title')
    .test(createMaxLengthTest(MAX_TITLE_LENGTH)),
  notes: string().defined().test(createMaxLengthTest(MAX_NOTES_LENGTH)),
  startAt: string().nullable().defined(),
  dueAt: string()
    .nullable()
    .defined()
    .test(
      'dueAfterStart',
      DUE_BEFORE_START_MESSAGE,
      (dueAt, { parent }) => !isDueBeforeStart(parent.startAt, dueAt),
    ),
  placeId: string().required(),
  scheduledStart: string().nullable().defined(),
  scheduledMinutes: blockMinutesSchema.nullable().defined(),
});

export function validateBlockMinutes(minutes: number): string | undefined {
  return blockMinutesSchema.isValidSync(minutes) ? undefined : BLOCK_LENGTH_MESSAGE;
}
