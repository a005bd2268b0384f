import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { createInitialData } from '../../domain/initialData';
import type { Instant } from '../../domain/types';

export const contextStateSlice = createSlice({
  name: 'contextState',
  initialState: createInitialData().contextState,
  reducers: {
    overrideSet(state, action: PayloadAction<{ placeId: string | null; until: Instant | null }>) {
      state.mode = 'manual';
      state.manualPlaceId = action.payload.placeId;
      state.manualUntil = action.payload.until;
    },
    overrideCleared(state) {
      state.mode = 'auto';
      state.manualPlaceId = null;
      state.manualUntil = null;
    },
    placeDetected(state, action: PayloadAction<{ placeId: string | null; fixAt: Instant }>) {
      state.lastAutoPlaceId = action.payload.placeId;
      state.lastFixAt = action.payload.fixAt;
    },
    detectedPlaceCleared(state) {
      state.lastAutoPlaceId = null;
    },
  },
});

export const { overrideSet, overrideCleared, placeDetected, detectedPlaceCleared } =
  contextStateSlice.actions;
