import type { LocationFix } from '../domain/types';
import type { Unsubscribe } from './Unsubscribe';

/** `detection` may be a recent cached fix and shows no dialog; `pin` is fresh and precise. */
export type FixPurpose = 'detection' | 'pin';

export interface LocationSource {
  /** Rejects when no fix is available, and may never settle: callers apply a timeout. */
  getCurrentFix(purpose: FixPurpose): Promise<LocationFix>;
  /** Reports movement while the app is in the foreground. The watch can end without notice. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
}
