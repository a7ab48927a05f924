/** Runs `operation` after every earlier one has settled, and returns its result. */
export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = tail.then(operation);
    tail = Promise.allSettled([result]);
    return result;
  };
}
