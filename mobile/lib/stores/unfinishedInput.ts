const finishCallbacks = new Set<() => Promise<unknown>>();

/**
 * For input that is not in its form yet, such as a clip being recorded. A submit first awaits
 * `finish`. Returns a function that unregisters it.
 */
export function registerUnfinishedInput(finish: () => Promise<unknown>): () => void {
  finishCallbacks.add(finish);
  return () => void finishCallbacks.delete(finish);
}

/** `task` must put its result in the form before it settles. */
export const delaySubmitUntil = (task: Promise<void>): Promise<void> =>
  task.finally(registerUnfinishedInput(() => task));

export const finishInput = (): Promise<unknown> =>
  Promise.all([...finishCallbacks].map((finish) => finish()));
