import type { Input } from '@watchround/core/route';
import { faceRoutes } from '@watchround/core/routes/faces';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { roundRoutes } from '@watchround/core/routes/rounds';
import { runRoutes } from '@watchround/core/routes/runs';
import { moved } from '@watchround/core/rules/geo';
import { listPrintedCodes, startRun } from '../../dev/actions/patrol';
import type { ApiClient } from '../../dev/server/apiClient';
import { createStubPhoto } from './faceStub';
import type { TestCompany } from './testServer';

type CheckpointOverrides = Partial<Input<typeof patrolRouteRoutes.create>['checkpoints'][number]>;

const CHECKPOINT_NAMES = ['Door', 'Yard', 'Roof'];

/** Creates the route "Perimeter", with one checkpoint per entry of `overrides`, 80 m apart. */
export async function createPatrolRoute(
  { supervisor, post }: TestCompany,
  overrides: CheckpointOverrides[] = [{}, {}],
) {
  const checkpoints = overrides.map((override, index) => ({
    name: CHECKPOINT_NAMES[index]!,
    ...moved(post, 80 * index),
    ...override,
  }));
  const { id: routeId } = await supervisor.call(patrolRouteRoutes.create, {
    name: 'Perimeter',
    postId: post.id,
    checkpoints,
  });
  return { routeId, codes: await listPrintedCodes(supervisor.server, routeId) };
}

/** Creates a route and starts a run of it as `company.guard`. */
export async function startPatrol(company: TestCompany, overrides?: CheckpointOverrides[]) {
  const { guard } = company;
  const route = await createPatrolRoute(company, overrides);
  const runId = await startRun(guard, route.routeId);
  return {
    ...route,
    runId,
    getRun: () => guard.call(runRoutes.get, { runId }),
    endRun: (reason = '') =>
      guard.call(runRoutes.end, { runId, reason, at: guard.server.getTime() }),
  };
}

export const listNoticesByText = async (member: ApiClient, text: string) =>
  (await member.call(inboxRoutes.list, {})).items.filter((notice) => notice.text === text);

export const enrolStubFace = async (admin: ApiClient, member: ApiClient) =>
  admin.call(faceRoutes.add, {
    memberId: member.id,
    photoId: await admin.uploadFile(await createStubPhoto('own')),
  });

/** By default, Mondays at 09:00 and 11:00. */
export async function createScheduledRoute(company: TestCompany, overrides = {}) {
  const route = await createPatrolRoute(company);
  await company.supervisor.call(patrolRouteRoutes.setSchedules, {
    routeId: route.routeId,
    schedules: [
      { mode: 'times', times: ['09:00', '11:00'], weekdays: [1], graceMinutes: 15, ...overrides },
    ],
  });
  return route;
}

/** Excuses the first unstarted round of `day`, and returns its id. */
export async function excuseUnstartedRound(excuser: ApiClient, day: string): Promise<string> {
  const { items } = await excuser.call(roundRoutes.list, { day });
  const roundId = items.find(({ runId }) => runId === null)!.id;
  await excuser.call(roundRoutes.excuse, { roundId, reason: 'Fire next door' });
  return roundId;
}
