import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createInitialData } from '../../domain/initialData';
import type { Place } from '../../domain/types';

export const placesSlice = createSlice({
  name: 'places',
  initialState: createInitialData().places,
  reducers: {
    /** Takes all places in display order and numbers their `sortOrder` to match. */
    placesReplaced: (_state, action: PayloadAction<Place[]>) =>
      action.payload.map((place, sortOrder) => ({ ...place, sortOrder })),
  },
});

export const { placesReplaced } = placesSlice.actions;
