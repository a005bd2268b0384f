import { MINUTE_MS } from '../domain/dates';
import type { Clock } from '../services/Clock';

// A timer measures elapsed time, so it misses device sleep and changes to the wall clock, and it
// overflows after 24 days. Comparing with the wall clock at this interval avoids all three.
const MAX_TIMER_DELAY_MS = MINUTE_MS;

export const systemClock: Clock = {
  getNowMs: () => Date.now(),

  scheduleAt(timeMs, callback) {
    let timer: ReturnType<typeof setTimeout>;

    function startTimer(): void {
      const delayMs = Math.min(Math.max(timeMs - Date.now(), 0), MAX_TIMER_DELAY_MS);
      timer = setTimeout(() => (Date.now() >= timeMs ? callback() : startTimer()), delayMs);
    }

    startTimer();
    return () => clearTimeout(timer);
  },
};
