import { v4 as createUuid } from 'uuid';
import { createTask } from '../../src/domain/tasks';
import type { Task } from '../../src/domain/types';
import { createRelativeDate } from './relativeDate';

const VERBS = ['Review', 'Send', 'Buy', 'Call about', 'Fix', 'Plan', 'Return', 'Print', 'Renew'];
const OBJECTS = [
  'the budget',
  'the café menu',
  'the lease',
  'the bike',
  'the résumé',
  'the tickets',
];
const NOTE_SENTENCE = 'Check the details first and keep the receipt. ';
const DONE_SHARE = 0.5;
const DAY_MS = 24 * 60 * 60_000;

/** A Park–Miller generator of numbers in [0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Half open and half done, with a mix of dates, blocks and notes. Equal seeds give equal tasks. */
export function generateTasks(
  taskCount: number,
  placeIds: readonly string[],
  nowMs: number,
  seed: number,
): Task[] {
  const getRandom = createRandom(seed);
  const getInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = (items: readonly string[]) => items[getInteger(0, items.length - 1)] ?? '';
  const getTime = () => `${getInteger(7, 20)}:${getInteger(0, 3) * 15}`;
  const getDate = (dayOffset: number) =>
    createRelativeDate(nowMs, dayOffset, getRandom() < 0.5 ? getTime() : undefined);

  return Array.from({ length: taskCount }, (_, index) => {
    const isDone = getRandom() < DONE_SHARE;
    const dayOffset = isDone ? getInteger(-700, -1) : getInteger(-20, 45);
    const hasBlock = getRandom() < 0.1;
    return createTask(
      createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)) }),
      {
        title: `${pickItem(VERBS)} ${pickItem(OBJECTS)} ${index + 1}`,
        notes: getRandom() < 0.25 ? NOTE_SENTENCE.repeat(getInteger(1, 5)).trim() : '',
        status: isDone ? 'done' : 'open',
        placeId: pickItem(placeIds),
        startAt: getRandom() < 0.35 ? getDate(dayOffset) : null,
        dueAt: getRandom() < 0.6 ? getDate(dayOffset + getInteger(1, 10)) : null,
        scheduledStart: hasBlock ? createRelativeDate(nowMs, dayOffset, getTime()) : null,
        scheduledMinutes: hasBlock ? getInteger(1, 8) * 15 : null,
        completedAt: isDone ? createRelativeDate(nowMs, dayOffset, getTime()) : null,
      },
      nowMs - Math.round((730 * DAY_MS * (taskCount - index)) / taskCount),
    );
  });
}
