import { dispatchRoutes, type GuardOnDuty } from '@watchround/core/routes/dispatch';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { useEffect, useMemo, useState } from 'react';
import { onFeed } from '@/lib/services/feed';
import { useRead, type ReadResult } from './useRead';

const RENDER_INTERVAL_MS = 250;

/** The newest fix from the feed by member id, batched to limit renders. */
function useFeedFixes(): Map<string, TrackPoint> {
  const [snapshot, setSnapshot] = useState(new Map<string, TrackPoint>());
  useEffect(() => {
    const latestFixes = new Map<string, TrackPoint>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = onFeed('positions', ({ fixes }) => {
      for (const fix of fixes) latestFixes.set(fix.memberId, fix);
      timer ??= setTimeout(() => {
        timer = undefined;
        setSnapshot(new Map(latestFixes));
      }, RENDER_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
  return snapshot;
}

/** Replaces each guard's `fix` when the feed has a newer one. */
export function useLivePositions<Guard extends GuardOnDuty>(
  guards: Guard[] | undefined,
): Guard[] | undefined {
  const feedFixes = useFeedFixes();
  return useMemo(
    () =>
      guards?.map((guard) => {
        const fix = feedFixes.get(guard.id);
        return fix && fix.at > (guard.fix?.at ?? '') ? { ...guard, fix } : guard;
      }),
    [guards, feedFixes],
  );
}

/** Everyone on duty, with positions that follow the feed. */
export function useLiveGuards(): ReadResult<GuardOnDuty[]> {
  const { data, error, refetch } = useRead(dispatchRoutes.guards, {});
  return { data: useLivePositions(data), error, refetch };
}
