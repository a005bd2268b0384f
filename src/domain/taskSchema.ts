import { number, object, string } from 'yup';
import type { ObjectSchema, TestConfig } from 'yup';
import { isDueBeforeStart } from './dates';
import { MAX_BLOCK_MINUTES, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MIN_BLOCK_MINUTES } from './limits';
import { countCharacters, formatCount, formatNumber, toSingleLine } from './text';
import type { Task } from './types';

export type TaskFormValues = Pick<
  Task,
  'title' | 'notes' | 'startAt' | 'dueAt' | 'placeId' | 'scheduledStart' | 'scheduledMinutes'
>;

export const DUE_BEFORE_START_MESSAGE = 'Due must be after start';

const BLOCK_LENGTH_MESSAGE = `A block lasts from ${MIN_BLOCK_MINUTES} minutes to ${MAX_BLOCK_MINUTES / 60} hours`;

const blockMinutesSchema = number().integer().min(MIN_BLOCK_MINUTES).max(MAX_BLOCK_MINUTES);

/** A yup test of the length in characters, whose message says how much to cut. */
export function createMaxLengthTest(maxLength: number): TestConfig<string | undefined> {
  return {
    name: 'maxLength',
    test: (value = '', { createError }) => {
      const excessCount = countCharacters(value) - maxLength;
      const message = `Too long by ${formatCount(excessCount, 'character')}; the limit is ${formatNumber(maxLength)}`;
      return excessCount <= 0 || createError({ message });
    },
  };
}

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
