import type { Place } from '@watchround/core/fields';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { runRoutes } from '@watchround/core/routes/runs';
import { trackRoutes } from '@watchround/core/routes/tracks';
import { moved } from '@watchround/core/rules/geo';
import { TRACK_INTERVAL_MS } from '@watchround/core/rules/track';
import { DAY, HOUR, MINUTE, plus, timeOf } from '@watchround/core/time';
import { createPosition } from '../../actions/duty';
import { listPrintedCodes, scanCheckpoint, startRun } from '../../actions/patrol';
import type { ApiClient } from '../../server/apiClient';
import type { SampleCompany } from '../company';
import { samplePosts } from '../sites';

const ZONE = 'Europe/Helsinki';
const ROUND_INTERVAL_MS = 2 * HOUR;
const TRACK_POINTS_PER_LEG = 6;

const firstCheckpointDetails = {
  instructions: 'Try the handle and look for damage to the lock.',
  method: 'either' as const,
  questions: [{ text: 'Is the door locked?', expectedAnswer: true }],
};

interface SampleRun {
  startedAt: string;
  skipsLastPoint?: boolean;
  hasFailedAnswer?: boolean;
}

/** Sends the track from `origin` to `target`, and moves the clock to the arrival. */
async function walkLeg(guard: ApiClient, origin: Place, target: Place): Promise<void> {
  const departedAt = guard.server.getTime();
  const points = Array.from({ length: TRACK_POINTS_PER_LEG }, (_, index) => {
    const fraction = (index + 1) / TRACK_POINTS_PER_LEG;
    const location = {
      lat: origin.lat + fraction * (target.lat - origin.lat),
      lng: origin.lng + fraction * (target.lng - origin.lng),
    };
    return {
      ...createPosition(moved(location, 5 * (index % 3), -7)),
      at: plus(departedAt, (index + 1) * TRACK_INTERVAL_MS),
    };
  });
  guard.server.setTime(points.at(-1)!.at);
  await guard.call(trackRoutes.send, { points });
}

async function completeRun(
  guard: ApiClient,
  routeId: string,
  { startedAt, skipsLastPoint, hasFailedAnswer }: SampleRun,
): Promise<void> {
  const { server } = guard;
  server.setTime(startedAt);
  const runId = await startRun(guard, routeId);
  const checkpoints = (await listPrintedCodes(server, routeId)).slice(
    0,
    skipsLastPoint ? -1 : undefined,
  );
  for (const [index, checkpoint] of checkpoints.entries()) {
    await walkLeg(guard, checkpoints[index - 1] ?? moved(checkpoint, -30), checkpoint);
    await scanCheckpoint(guard, runId, checkpoint, moved(checkpoint, 9, -7), {
      answers: index === 0 ? [!hasFailedAnswer] : [],
    });
  }
  if (skipsLastPoint)
    await guard.call(runRoutes.end, {
      runId,
      at: server.getTime(),
      reason: 'Called to let a delivery in.',
    });
}

/** Each route has three rounds a day, of which today's second is due now. */
export async function seedRecords({
  server,
  now,
  supervisor,
  guards,
  posts,
}: SampleCompany): Promise<void> {
  const firstRoundAt = plus(now, -ROUND_INTERVAL_MS);
  for (const [index, post] of posts.entries()) {
    server.setTime(plus(firstRoundAt, -DAY - HOUR));
    const {
      name,
      checkpoints: [first, ...others],
    } = samplePosts[index]!.route;
    const { id: routeId } = await supervisor.call(patrolRouteRoutes.create, {
      name,
      postId: post.id,
      checkpoints: [{ ...first!, ...firstCheckpointDetails }, ...others],
    });
    await supervisor.call(patrolRouteRoutes.setSchedules, {
      routeId,
      schedules: [
        {
          mode: 'interval',
          weekdays: [0, 1, 2, 3, 4, 5, 6],
          startTime: timeOf(firstRoundAt, ZONE),
          endTime: timeOf(plus(now, ROUND_INTERVAL_MS), ZONE),
          intervalMinutes: ROUND_INTERVAL_MS / MINUTE,
          graceMinutes: 20,
        },
      ],
    });
    const [guard, colleague] = [guards[index]!, guards[index + posts.length]!];
    await completeRun(guard, routeId, {
      startedAt: plus(firstRoundAt, -DAY),
      skipsLastPoint: index === 0,
      hasFailedAnswer: index === 0,
    });
    await completeRun(colleague, routeId, { startedAt: plus(now, -DAY + 13 * index * MINUTE) });
    if (index !== 1)
      await completeRun(guard, routeId, { startedAt: plus(now, ROUND_INTERVAL_MS - DAY) });
    await completeRun(colleague, routeId, { startedAt: firstRoundAt, skipsLastPoint: index !== 2 });
  }
}
