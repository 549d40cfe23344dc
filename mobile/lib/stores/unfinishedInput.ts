type Finish = () => Promise<unknown>;

const unfinished = new Set<Finish>();

/**
 * For input that is not in its form yet, such as a clip being recorded. Submitting first calls
 * `finish`, so that nothing is left behind. The returned function takes the hold away.
 */
export function holdSubmit(finish: Finish): () => void {
  unfinished.add(finish);
  return () => void unfinished.delete(finish);
}

export const finishInput = (): Promise<unknown> =>
  Promise.all([...unfinished].map((finish) => finish()));
