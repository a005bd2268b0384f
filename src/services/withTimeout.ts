const DEVICE_TIMEOUT_MS = 10_000;

export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` when a call to the device does not settle in time. */
export function withTimeout<Value>(deviceCall: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`The device did not answer within ${DEVICE_TIMEOUT_MS} ms`)),
      DEVICE_TIMEOUT_MS,
    );
    void deviceCall.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
