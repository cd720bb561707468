type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the previous one has settled. */
export function createSerialQueue(): Enqueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
