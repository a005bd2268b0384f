import { groupTasksByDay } from '../../domain/agenda';
import { buildDoneSections } from '../../domain/doneTasks';
import { buildPlanSections } from '../../domain/planSections';
import { createSearchEntry, searchTasks } from '../../domain/search';
import type { SearchEntry } from '../../domain/search';
import type { DayKey, Task } from '../../domain/types';
import type { RootState } from '../rootReducer';
import { createAppSelector } from './createAppSelector';
import { selectNowMs, selectToday } from './deviceSelectors';
import { selectAnywherePlace } from './placeSelectors';
import { selectDoneTasks, selectOpenTasks } from './taskSelectors';

export const selectPlanSections = createAppSelector(
  [selectOpenTasks, (state: RootState) => selectAnywherePlace(state).id, selectNowMs],
  buildPlanSections,
);

export const selectDoneSections = createAppSelector(
  [selectDoneTasks, selectToday],
  (doneTasks, today) =>
    buildDoneSections(
      doneTasks.map(({ task }) => task),
      today,
    ),
);

export const selectCalendarMonth = createAppSelector(
  [selectOpenTasks, (_state: RootState, month: DayKey) => month],
  groupTasksByDay,
);

// Cached per task, so that a change folds the text of one task again. weakMapMemoize is slower
// here, because it allocates a cache node for every task.
const searchEntryCache = new WeakMap<Task, SearchEntry>();

function getSearchEntry({ task }: { task: Task }): SearchEntry {
  let entry = searchEntryCache.get(task);
  if (!entry) {
    entry = createSearchEntry(task);
    searchEntryCache.set(task, entry);
  }
  return entry;
}

const selectSearchEntries = createAppSelector(
  [selectOpenTasks, selectDoneTasks],
  (openTasks, doneTasks) => openTasks.map(getSearchEntry).concat(doneTasks.map(getSearchEntry)),
);

/** Open tasks by due, then done tasks, newest first. */
export const selectSearchResults = createAppSelector(
  [selectSearchEntries, (_state: RootState, query: string) => query],
  searchTasks,
);
