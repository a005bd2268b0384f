import { MINUTE_MS } from './dates';
import { isPinned } from './geometry';
import type { AlertLog, PinnedPlace, Place } from './types';

const ALERT_COOLDOWN_MINUTES = 30;

export function getAlertPlaces(places: readonly Place[]): PinnedPlace[] {
  return places.filter(isPinned).filter((place) => place.arrivalAlert);
}

/** The entries that still hold a cooldown. Setting the clock back does not prolong one for long. */
export function getRecentAlerts(alertLog: readonly AlertLog[], nowMs: number): AlertLog[] {
  return alertLog.filter(
    ({ firedAt }) => Math.abs(nowMs - Date.parse(firedAt)) < ALERT_COOLDOWN_MINUTES * MINUTE_MS,
  );
}
