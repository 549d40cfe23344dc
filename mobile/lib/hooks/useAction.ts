import { useRef, useState } from 'react';
import { announceFailure } from '@/lib/services/outcome';

/** Wraps `action` so that it never runs concurrently and a rejection is shown as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): { runAction(...args: Args): Promise<void>; isPending: boolean } {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = action(...args);
      if (!(result instanceof Promise)) return;
      setIsPending(true);
      await result;
    } catch (error) {
      announceFailure(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }
  return { runAction, isPending };
}
