import { formatTime } from './dateLabels';
import type { LabelContext } from './dateLabels';
import { getNextMidnightMs, getStartMs, MINUTE_MS, toInstant } from './dates';
import { findPlaceById } from './places';
import type { ContextState, Instant, Place } from './types';

export interface CurrentPlace {
  /** Null is "Elsewhere". */
  place: Place | null;
  mode: ContextState['mode'];
  /** When the manual override ends, or null when there is none or it is indefinite. */
  manualUntil: Instant | null;
}

export const ELSEWHERE_NAME = 'Elsewhere';

export type OverrideExpiry = 'hour' | 'tonight' | 'indefinite';

export function resolveCurrentPlace(
  contextState: ContextState,
  places: readonly Place[],
  isLocationEnabled: boolean,
  nowMs: number,
): CurrentPlace {
  const { mode, manualPlaceId, manualUntil, lastAutoPlaceId } = contextState;
  if (mode === 'manual' && (manualUntil === null || Date.parse(manualUntil) > nowMs)) {
    return { place: findPlaceById(places, manualPlaceId), mode: 'manual', manualUntil };
  }
  return isLocationEnabled
    ? { place: findPlaceById(places, lastAutoPlaceId), mode: 'auto', manualUntil: null }
    : { place: null, mode: 'manual', manualUntil: null };
}

export function getOverrideEnd(expiry: OverrideExpiry, nowMs: number): Instant | null {
  switch (expiry) {
    case 'hour':
      return toInstant(nowMs + 60 * MINUTE_MS);
    case 'tonight':
      return toInstant(getNextMidnightMs(nowMs));
    case 'indefinite':
      return null;
  }
}

/** The choice that produces an override ending at `manualUntil`. */
export function getOverrideExpiry(manualUntil: Instant | null, nowMs: number): OverrideExpiry {
  if (manualUntil === null) return 'indefinite';
  return manualUntil === getOverrideEnd('tonight', nowMs) ? 'tonight' : 'hour';
}

export function formatPlaceName(place: Place | null): string {
  return place?.name ?? ELSEWHERE_NAME;
}

/** "Work until 15:30" or "Work until midnight". Undefined when no override is due to end. */
export function formatOverride(
  { place, manualUntil }: CurrentPlace,
  context: LabelContext,
): string | undefined {
  if (manualUntil === null) return undefined;
  const isMidnight = Date.parse(manualUntil) === getNextMidnightMs(getStartMs(context.today));
  const endLabel = isMidnight ? 'midnight' : formatTime(manualUntil, context.uses24HourClock);
  return `${formatPlaceName(place)} until ${endLabel}`;
}
