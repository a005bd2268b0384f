import { createSlice, freeze, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Task } from '../../domain/types';
import { omitTasks, splitIntoShards, upsertTasks } from '../taskShards';

// The reducers read original(state), because scanning an Immer draft creates a proxy per task.
// They freeze their result shallowly, because Immer walks and freezes every task of an unfrozen one.
export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: splitIntoShards([]),
  reducers: {
    tasksSaved: (state, action: PayloadAction<Task[]>) =>
      freeze(upsertTasks(original(state) ?? state, action.payload)),
    tasksDeleted: (state, action: PayloadAction<string[]>) =>
      freeze(omitTasks(original(state) ?? state, action.payload)),
  },
});

export const { tasksSaved, tasksDeleted } = tasksSlice.actions;
