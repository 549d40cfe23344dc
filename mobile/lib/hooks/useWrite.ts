import type { Input, Output, Route } from '@watchround/core/route';
import type { TextKey } from '@watchround/core/translate';
import { useCallback } from 'react';
import { refreshReads } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { announceSuccess } from '@/lib/services/outcome';
import { translate } from '@/lib/utils/text';

/** Returns a function that calls `route` online, refreshes the topics it changes and shows `successText`. */
export function useWrite<R extends Route>(
  route: R,
  successText?: TextKey,
): (input: Input<R>) => Promise<Output<R>> {
  return useCallback(
    async (input) => {
      // A conflict means that the cached state is stale, so a failure refreshes too.
      const output = await request(route, input).finally(
        () => void refreshReads(route.changes ?? []),
      );
      if (successText) announceSuccess(translate(successText));
      return output;
    },
    [route, successText],
  );
}
