import { MINUTE_MS } from '../domain/dates';
import { systemClock } from './systemClock';

const NOW_MS = Date.parse('2027-03-11T08:00:00Z');
const DAY_MS = 24 * 60 * MINUTE_MS;

let callback;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  callback = jest.fn(systemClock.getNowMs);
});

afterEach(() => jest.useRealTimers());

test.each([1500, 90_000, 30 * DAY_MS])('a callback %i ms ahead runs once, on time', (delayMs) => {
  systemClock.scheduleAt(NOW_MS + delayMs, callback);
  jest.advanceTimersByTime(delayMs + 2 * MINUTE_MS);
  expect(callback.mock.results.map(({ value }) => value)).toEqual([NOW_MS + delayMs]);
});

test('a callback in the past runs asynchronously', () => {
  systemClock.scheduleAt(NOW_MS - MINUTE_MS, callback);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(0);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a callback runs within a minute after the wall clock jumps past its time', () => {
  systemClock.scheduleAt(NOW_MS + DAY_MS, callback);
  jest.setSystemTime(NOW_MS + DAY_MS);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled callback never runs', () => {
  const cancel = systemClock.scheduleAt(NOW_MS + 5 * MINUTE_MS, callback);
  jest.advanceTimersByTime(2 * MINUTE_MS);
  cancel();
  jest.advanceTimersByTime(DAY_MS);
  expect(callback).not.toHaveBeenCalled();
});
