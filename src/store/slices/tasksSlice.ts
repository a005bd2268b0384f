import { createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Task } from '../../domain/types';
import { omitTasks, splitIntoShards, upsertTasks } from '../taskShards';

// The reducers read original(state), because scanning an Immer draft creates a proxy per task.
export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: splitIntoShards([]),
  reducers: {
    tasksSaved: (state, action: PayloadAction<Task[]>) =>
      upsertTasks(original(state) ?? state, action.payload),
    tasksDeleted: (state, action: PayloadAction<string[]>) =>
      omitTasks(original(state) ?? state, action.payload),
  },
});

export const { tasksSaved, tasksDeleted } = tasksSlice.actions;
