import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeDevice } from './FakeDevice';

const POLL_INTERVAL_MS = 500;

/** Follows `Date` plus the device's offset. It polls, because either can jump at any time. */
export class FakeClock implements Clock {
  constructor(private readonly device: FakeDevice) {}

  getNowMs(): number {
    return Date.now() + this.device.state.clockOffsetMs;
  }

  scheduleAt(timeMs: number, callback: () => void): Unsubscribe {
    const scheduledMs = this.getNowMs();
    const checkTime = () => {
      const nowMs = this.getNowMs();
      if (nowMs >= scheduledMs && nowMs < timeMs) return;
      cancel();
      callback();
    };
    const interval = setInterval(checkTime, POLL_INTERVAL_MS);
    const stopWatching = this.device.watchField('clockOffsetMs', checkTime);
    const cancel = () => {
      clearInterval(interval);
      stopWatching();
    };
    return cancel;
  }
}
