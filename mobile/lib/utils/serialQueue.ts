/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
