import { useEffect } from 'react';
import { selectIsGranted, selectNowMs } from '../store/selectors/deviceSelectors';
import { selectNextRefreshMs } from '../store/selectors/nowSelectors';
import { selectCurrentPlace, selectPinnedPlaces } from '../store/selectors/placeSelectors';
import { deviceChanged } from '../store/slices/deviceSlice';
import { trackLocation } from '../store/thunks/contextThunks';
import { readClock, readDeviceState } from '../store/thunks/deviceThunks';
import { reconcileFeatures } from '../store/thunks/featureThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

function useClockSync(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMs);
  const nextRefreshMs = useAppSelector(selectNextRefreshMs);
  // `nowMs` is a dependency so that a timer that fires early is set again.
  useEffect(
    () => clock.scheduleAt(nextRefreshMs, () => dispatch(readClock())),
    [clock, dispatch, nextRefreshMs, nowMs],
  );
}

function useLocationSync(resumeCount: number): void {
  const dispatch = useAppDispatch();
  const canTrack = useAppSelector(
    (state) =>
      state.device.isInForeground &&
      state.settings.locationEnabled &&
      selectIsGranted(state, 'location'),
  );
  const mode = useAppSelector((state) => selectCurrentPlace(state).mode);
  const pinnedPlaces = useAppSelector(selectPinnedPlaces);
  // A resume, a return to automatic mode and a changed pin each need a fresh fix.
  useEffect(
    () => (canTrack ? dispatch(trackLocation()) : undefined),
    [canTrack, dispatch, mode, pinnedPlaces, resumeCount],
  );
}

/** Keeps the store's view of the clock, network, permissions and location current. */
export function useDeviceSync(): void {
  const { appHost, reachability } = useServices();
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector((state) => state.device.isInForeground);
  const resumeCount = useAppSelector((state) => state.device.resumeCount);

  useEffect(() => {
    // The store may have been opened much earlier, by a background launch.
    dispatch(readDeviceState());
    return appHost.onForegroundChange(() => dispatch(readDeviceState()));
  }, [appHost, dispatch]);

  useEffect(() => {
    if (!isInForeground) return undefined;
    // After a failure the features stay as they are until the next resume.
    dispatch(reconcileFeatures()).catch(() => undefined);
    return reachability.watchReachability((isOnline) => dispatch(deviceChanged({ isOnline })));
  }, [dispatch, isInForeground, reachability, resumeCount]);

  useClockSync();
  useLocationSync(resumeCount);
}
