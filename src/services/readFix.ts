import { isUsableFix } from '../domain/geometry';
import type { LocationFix } from '../domain/types';
import type { FixPurpose, LocationSource } from './LocationSource';
import { TimeoutError, withTimeout } from './withTimeout';

export type FixFailure = 'timeout' | 'unavailable' | 'inaccurate';

export type FixResult = { fix: LocationFix } | { fix: null; failure: FixFailure };

/** Reads one usable fix. Never rejects. */
export async function readFix(
  locationSource: LocationSource,
  purpose: FixPurpose,
): Promise<FixResult> {
  try {
    const fix = await withTimeout(locationSource.getCurrentFix(purpose));
    return isUsableFix(fix) ? { fix } : { fix: null, failure: 'inaccurate' };
  } catch (error) {
    return { fix: null, failure: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
  }
}
