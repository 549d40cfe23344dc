interface Execution<T> {
  result: Promise<T>;
  /** Shared by the callers that arrived after this execution started. */
  nextResult?: Promise<T>;
}

/**
 * Lets concurrent callers with the same `key` share one execution of `load`. Nobody joins an
 * execution that has already started, because it may miss a change that the caller knows of.
 */
export function createCoalescer<T>(): (key: string, load: () => Promise<T>) => Promise<T> {
  const executions = new Map<string, Execution<T>>();

  return function coalesce(key, load): Promise<T> {
    const running = executions.get(key);
    if (running) {
      running.nextResult ??= Promise.allSettled([running.result]).then(() => coalesce(key, load));
      return running.nextResult;
    }
    const result = load().finally(() => executions.delete(key));
    executions.set(key, { result });
    return result;
  };
}
