import { incidentRoutes } from '@watchround/core/routes/incidents';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { runRoutes } from '@watchround/core/routes/runs';
import { moved } from '@watchround/core/rules/geo';
import { DAY, HOUR, MINUTE, plus } from '@watchround/core/time';
import { createPosition, sendPosition } from '../../actions/duty';
import { listPrintedCodes, reportIncident, scanCheckpoint, startRun } from '../../actions/patrol';
import { drawScenePhoto } from '../../actions/photos';
import type { ApiClient } from '../../server/apiClient';
import type { SampleCompany } from '../company';
import { samplePosts } from '../sites';

async function completeRun(
  guard: ApiClient,
  routeId: string,
  startedAt: string,
  skippedIndex?: number,
): Promise<void> {
  const { server } = guard;
  server.setTime(startedAt);
  const runId = await startRun(guard, routeId);
  for (const [index, checkpoint] of (await listPrintedCodes(server, routeId)).entries()) {
    server.setTime(plus(startedAt, 2 * (index + 1) * MINUTE));
    await sendPosition(guard, moved(checkpoint, 9, -7));
    if (index !== skippedIndex)
      await scanCheckpoint(guard, runId, checkpoint, moved(checkpoint, 9, -7));
  }
  await guard.call(runRoutes.end, { runId, at: server.getTime() });
}

async function seedIncidents({
  server,
  now,
  supervisor,
  guards,
  posts,
}: SampleCompany): Promise<void> {
  const reports = [
    {
      ageMs: DAY,
      category: 'damage',
      note: 'The lock of the loading bay door is bent and the door does not close. Secured it with a chain.',
    },
    {
      ageMs: 40 * MINUTE,
      category: 'intrusion',
      note: 'Side door to the courtyard found open. Nobody inside on the ground floor.',
    },
    { ageMs: 15 * MINUTE, category: 'hazard', note: '温室门口路面结冰，已放置警示牌。' },
  ] as const;
  for (const [index, { ageMs, ...details }] of reports.entries()) {
    server.setTime(plus(now, -ageMs));
    const guard = guards[index]!;
    const photoIds = [await guard.uploadFile(await drawScenePhoto(index))];
    const incidentId = await reportIncident(guard, {
      ...details,
      photoIds,
      position: createPosition(moved(posts[index]!, -40, -110)),
    });
    if (index === 0)
      await supervisor.call(incidentRoutes.move, { incidentId, from: 'open', to: 'handling' });
  }
}

export async function seedRecords(company: SampleCompany): Promise<void> {
  const { now, supervisor, guards, posts } = company;
  for (const [index, post] of posts.entries()) {
    const route = await supervisor.call(patrolRouteRoutes.create, {
      ...samplePosts[index]!.route,
      postId: post.id,
    });
    await completeRun(guards[index]!, route.id, plus(now, -DAY), index === 0 ? 2 : undefined);
    await completeRun(
      guards[index + posts.length]!,
      route.id,
      plus(now, -HOUR),
      index === 1 ? 1 : undefined,
    );
  }
  await seedIncidents(company);
}
