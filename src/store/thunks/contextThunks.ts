import { getOverrideEnd } from '../../domain/currentPlace';
import type { OverrideExpiry } from '../../domain/currentPlace';
import { MINUTE_MS, toInstant } from '../../domain/dates';
import { findPlaceAt, isUsableFix } from '../../domain/geometry';
import type { LocationFix } from '../../domain/types';
import { readFix } from '../../services/readFix';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectCurrentPlace, selectIsFallbackOverride } from '../selectors/placeSelectors';
import { overrideSet, placeDetected } from '../slices/contextStateSlice';
import { deviceChanged } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

const FALLBACK_OVERRIDE_MINUTES = 5;

export function overrideCurrentPlace(placeId: string | null, expiry: OverrideExpiry): AppThunk {
  return (_dispatch, _getState, { services, commitChange }) =>
    commitChange(() => [
      overrideSet({ placeId, until: getOverrideEnd(expiry, services.clock.getNowMs()) }),
    ]);
}

function recordFix(fix: LocationFix): AppThunk {
  return (_dispatch, _getState, { services, commitChange }) =>
    commitChange((state) => {
      const placeId = findPlaceAt(state.places, fix)?.id ?? null;
      const detection = placeDetected({ placeId, fixAt: toInstant(services.clock.getNowMs()) });
      // Ending the fallback here would start another read, which can fail again and loop.
      return selectIsFallbackOverride(state)
        ? [detection, overrideSet({ placeId, until: state.contextState.manualUntil })]
        : [detection];
    });
}

/** Keeps the last detected place as a short override, whose end retries automatic mode. */
function recordMissingFix(): AppThunk {
  return (_dispatch, _getState, { services, commitChange }) =>
    commitChange((state) => {
      const { place, mode } = selectCurrentPlace(state);
      if (mode !== 'auto') return [];
      const until = toInstant(services.clock.getNowMs() + FALLBACK_OVERRIDE_MINUTES * MINUTE_MS);
      return [
        deviceChanged({ fallbackUntil: until }),
        overrideSet({ placeId: place?.id ?? null, until }),
      ];
    });
}

/** Reads the location once and then follows it, until the returned function is called. */
export function trackLocation(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    let isAwaitingFirstFix = true;

    function stopAwaitingFirstFix(): void {
      isAwaitingFirstFix = false;
      dispatch(deviceChanged({ isLocating: false }));
    }

    function recordResult(fix: LocationFix | null): void {
      stopAwaitingFirstFix();
      dispatch(deviceChanged({ isFixMissing: fix === null }));
      // No user action is waiting on this write, and the next fix repeats it.
      dispatch(fix ? recordFix(fix) : recordMissingFix()).catch(() => undefined);
    }

    dispatch(deviceChanged({ isLocating: true }));
    void readFix(services.locationSource, 'detection').then((result) => {
      if (isAwaitingFirstFix) recordResult(result.fix);
    });
    const stopWatching = services.locationSource.watchFixes((fix) => {
      if (isUsableFix(fix)) recordResult(fix);
    });

    return () => {
      stopAwaitingFirstFix();
      stopWatching();
    };
  };
}
