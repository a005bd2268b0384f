import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNowMs(): number;
  /** Calls `callback` once, when the clock reaches `timeMs`. */
  scheduleAt(timeMs: number, callback: () => void): Unsubscribe;
}
