import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { getRecentAlerts } from '../../domain/arrivalAlerts';
import { createInitialData } from '../../domain/initialData';
import type { AlertLog } from '../../domain/types';

export const alertLogSlice = createSlice({
  name: 'alertLog',
  initialState: createInitialData().alertLog,
  reducers: {
    /** Appends the entry and prunes those whose cooldown has ended. */
    alertLogged: (state, { payload: entry }: PayloadAction<AlertLog>) => [
      ...getRecentAlerts(state, Date.parse(entry.firedAt)),
      entry,
    ],
    /** Removes the entry of an alert that could not be posted. */
    alertRetracted: (state, { payload: id }: PayloadAction<string>) =>
      state.filter((entry) => entry.id !== id),
  },
});

export const { alertLogged, alertRetracted } = alertLogSlice.actions;
