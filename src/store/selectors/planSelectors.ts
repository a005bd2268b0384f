import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupTasksByDay } from '../../domain/agenda';
import { buildDoneSections, buildPlanSections, getCompletionTime } from '../../domain/planSections';
import { createSearchEntry, searchTasks } from '../../domain/search';
import { compareStrings } from '../../domain/text';
import type { DayKey } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { createAppSelector } from './createAppSelector';
import { selectNowMs, selectToday } from './deviceSelectors';
import { selectAnywherePlace } from './placeSelectors';
import { selectAllTasks, selectOpenTasks } from './taskSelectors';

export const selectPlanSections = createAppSelector(
  [selectOpenTasks, (state: RootState) => selectAnywherePlace(state).id, selectNowMs],
  buildPlanSections,
);

/** Newest first. */
const selectDoneTasks = createAppSelector([selectAllTasks], (tasks) =>
  tasks
    .filter((task) => task.status === 'done')
    .sort((a, b) => compareStrings(getCompletionTime(b), getCompletionTime(a))),
);

export const selectDoneSections = createAppSelector(
  [selectDoneTasks, selectToday],
  buildDoneSections,
);

export const selectCalendarMonth = createAppSelector(
  [selectOpenTasks, (_state: RootState, month: DayKey) => month],
  groupTasksByDay,
);

// Cached per task, so that a change folds the text of one task again.
const getSearchEntry = weakMapMemoize(createSearchEntry);

const selectSearchEntries = createAppSelector(
  [selectOpenTasks, selectDoneTasks],
  (openTasks, doneTasks) =>
    [...openTasks.map(({ task }) => task), ...doneTasks].map((task) => getSearchEntry(task)),
);

/** Open tasks by due, then done tasks, newest first. */
export const selectSearchResults = createAppSelector(
  [selectSearchEntries, (_state: RootState, query: string) => query],
  searchTasks,
);
