import { useState } from 'react';
import { formatPlaceName, getOverrideExpiry } from '../domain/currentPlace';
import type { CurrentPlace, OverrideExpiry } from '../domain/currentPlace';
import { formatAge } from '../domain/dateLabels';
import { findPlaceById } from '../domain/places';
import type { RootState } from '../store/rootReducer';
import { selectIsGranted, selectNowMs } from '../store/selectors/deviceSelectors';
import {
  selectCurrentPlace,
  selectIsFallbackOverride,
  selectPinnedPlaces,
} from '../store/selectors/placeSelectors';
import { overrideCurrentPlace } from '../store/thunks/contextThunks';
import { enableFeature } from '../store/thunks/featureThunks';
import type { AppThunk } from '../store/types';
import { useAppSelector } from './useAppStore';
import { useRunChange } from './useRunChange';
import { useServices } from './useServices';

interface ContextPicker {
  currentPlace: CurrentPlace;
  /** What automatic mode knows, or null when it cannot be offered. */
  automaticStatus: string | null;
  expiry: OverrideExpiry;
  selectAutomatic: () => void;
  selectPlace: (placeId: string) => void;
  selectExpiry: (expiry: OverrideExpiry) => void;
}

function selectAutomaticStatus(state: RootState): string | null {
  if (!selectIsGranted(state, 'location')) return null;
  const { lastAutoPlaceId, lastFixAt } = state.contextState;
  if (!state.settings.locationEnabled) return 'Switches Location on';
  if (lastFixAt === null && selectIsFallbackOverride(state)) return "Can't find you yet";
  if (lastFixAt === null) return state.device.isLocating ? 'Locating…' : 'No location yet';
  const age = formatAge(lastFixAt, state.device.nowMs);
  if (selectPinnedPlaces(state).length === 0) return `No place has a pin yet · ${age}`;
  const place = findPlaceById(state.places, lastAutoPlaceId);
  return `${place ? 'At ' : ''}${formatPlaceName(place)} · ${age}`;
}

export function useContextPicker(onPicked: () => void): ContextPicker {
  const { haptics } = useServices();
  const runChange = useRunChange();
  const currentPlace = useAppSelector(selectCurrentPlace);
  const automaticStatus = useAppSelector(selectAutomaticStatus);
  const nowMs = useAppSelector(selectNowMs);
  const isFallback = useAppSelector(selectIsFallbackOverride);
  const isUserPick = currentPlace.mode === 'manual' && !isFallback;
  const [expiry, setExpiry] = useState<OverrideExpiry>(
    isUserPick ? getOverrideExpiry(currentPlace.manualUntil, nowMs) : 'tonight',
  );

  async function pickContext(change: AppThunk<Promise<unknown>>): Promise<void> {
    haptics.playSelection();
    if ((await runChange(change)).isStored) onPicked();
  }

  /** Applies to the place that is already picked, and to the next pick. */
  async function selectExpiry(nextExpiry: OverrideExpiry): Promise<void> {
    const { place } = currentPlace;
    setExpiry(nextExpiry);
    if (!isUserPick || !place) return;
    const { isStored } = await runChange(overrideCurrentPlace(place.id, nextExpiry));
    if (!isStored) setExpiry(expiry);
  }

  return {
    currentPlace,
    automaticStatus,
    expiry,
    selectAutomatic: () => pickContext(enableFeature('location')),
    selectPlace: (placeId) => pickContext(overrideCurrentPlace(placeId, expiry)),
    selectExpiry,
  };
}
