import type { Unsubscribe } from './Unsubscribe';

export interface Reachability {
  /**
   * Calls `listener` with the current state soon after subscribing, then on every change.
   * A suspended app receives no changes, so subscribe again on resume.
   */
  watchReachability(listener: (isOnline: boolean) => void): Unsubscribe;
}
