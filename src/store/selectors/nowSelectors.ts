import { startOfMinute } from 'date-fns/startOfMinute';
import { MINUTE_MS } from '../../domain/dates';
import { buildNowSections, findNextTask } from '../../domain/nowSections';
import { createTaskContext, findNextTransitionMs } from '../../domain/taskRules';
import type { RootState } from '../rootReducer';
import { createAppSelector } from './createAppSelector';
import { selectIsOnline, selectNowMs } from './deviceSelectors';
import { selectCurrentPlace, selectPlaces } from './placeSelectors';
import { selectOpenTasks } from './taskSelectors';

export const selectTaskContext = createAppSelector(
  [
    selectPlaces,
    (state: RootState) => selectCurrentPlace(state).place?.id ?? null,
    selectIsOnline,
    selectNowMs,
  ],
  createTaskContext,
);

export const selectNowSections = createAppSelector(
  [selectOpenTasks, selectPlaces, selectTaskContext],
  buildNowSections,
);

export const selectNextTask = createAppSelector(
  [selectNowSections, selectTaskContext],
  findNextTask,
);

/** When the clock must next be read: the next minute, task transition or end of the override. */
export const selectNextRefreshMs = createAppSelector(
  [selectOpenTasks, selectCurrentPlace, selectNowMs],
  (openTasks, { manualUntil }, nowMs) =>
    Math.min(
      startOfMinute(nowMs).getTime() + MINUTE_MS,
      findNextTransitionMs(openTasks, nowMs),
      manualUntil === null ? Infinity : Date.parse(manualUntil),
    ),
);
