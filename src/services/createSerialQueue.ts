export type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in order. A rejection reaches only that operation's caller. */
export function createSerialQueue(): Enqueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
