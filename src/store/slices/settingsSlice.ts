import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createInitialData } from '../../domain/initialData';
import type { Settings } from '../../domain/types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createInitialData().settings,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
