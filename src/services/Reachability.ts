import type { Unsubscribe } from './Unsubscribe';

export interface Reachability {
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  watchReachability(listener: (isOnline: boolean) => void): Unsubscribe;
}
