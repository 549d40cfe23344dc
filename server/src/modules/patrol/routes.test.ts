import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { postRoutes } from '@watchround/core/routes/posts';
import { roundRoutes } from '@watchround/core/routes/rounds';
import { runRoutes } from '@watchround/core/routes/runs';
import { expect } from 'vitest';
import { listPrintedCodes, scanCheckpoint, startRun } from '../../../../dev/actions/patrol';
import {
  createPatrolRoute,
  createScheduledRoute,
  startPatrol,
} from '../../../../test/support/patrolFixtures';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

test('a route is sent to the phone without its codes', async ({ company }) => {
  const { routeId, codes } = await createPatrolRoute(company);
  const { body } = await company.guard.send(patrolRouteRoutes.get, { routeId });
  expect(body).toContain(codes[0].name);
  expect(body).not.toContain(codes[0].code);
});

test('editing a route does not change a run that has begun', async ({ company }) => {
  const { routeId, codes, getRun } = await startPatrol(company);
  const runBefore = await getRun();
  await company.supervisor.call(patrolRouteRoutes.update, {
    routeId,
    name: 'Renamed',
    postId: company.post.id,
    checkpoints: [{ ...codes[1], method: 'face' }],
  });
  expect(await getRun()).toEqual(runBefore);
});

test('a new run accepts the replacement of a code, and not the old one', async ({ company }) => {
  const { guard, supervisor } = company;
  const { routeId, codes } = await createPatrolRoute(company);
  await supervisor.call(patrolRouteRoutes.replaceCode, { routeId, checkpointId: codes[0].id });
  const [replacement, unchanged] = await listPrintedCodes(guard.server, routeId);
  const runId = await startRun(guard, routeId);
  expect((await scanCheckpoint(guard, runId, codes[0])).outcome).toBe('wrong_route');
  expect((await scanCheckpoint(guard, runId, replacement)).outcome).toBe('hit');
  expect(unchanged).toEqual(codes[1]);
});

test.skipIf(isProgramMissing('pdftotext'))(
  'the code sheet names each checkpoint',
  async ({ company }) => {
    const { routeId } = await createPatrolRoute(company, [{}, { name: '东门' }]);
    const { rawPayload } = await company.supervisor.send(patrolRouteRoutes.codeSheet, { routeId });
    expect(extractPdfText(rawPayload)).toMatch(/1\. Door.*2\. 东门/s);
  },
);

test("a post's routes exclude those of other posts", async ({ company }) => {
  const { supervisor, post } = company;
  const { routeId } = await createPatrolRoute(company);
  const otherPost = await supervisor.call(postRoutes.create, {
    name: 'Dock',
    place: post,
    radiusM: 50,
  });
  await createPatrolRoute({ ...company, post: { ...post, ...otherPost } });
  expect((await supervisor.call(patrolRouteRoutes.list, { postId: post.id })).items).toMatchObject([
    { id: routeId },
  ]);
});

test('a retired route is not offered to guards', async ({ company }) => {
  const { guard, supervisor } = company;
  await createShift(company);
  await supervisor.call(patrolRouteRoutes.retire, {
    routeId: (await createPatrolRoute(company)).routeId,
  });
  expect(await guard.call(patrolRouteRoutes.mine, {})).toEqual([]);
  expect((await guard.call(patrolRouteRoutes.list, {})).items).toEqual([]);
});

test('retiring a route cancels its future rounds', async ({ company }) => {
  const { routeId } = await createScheduledRoute(company);
  await company.supervisor.call(patrolRouteRoutes.retire, { routeId });
  expect((await company.supervisor.call(roundRoutes.list, { day: '2027-02-01' })).items).toEqual(
    [],
  );
});

test('a run that syncs after its route was retired is stored', async ({ company }) => {
  const { routeId } = await createPatrolRoute(company);
  await company.supervisor.call(patrolRouteRoutes.retire, { routeId });
  const id = await startRun(company.guard, routeId);
  expect((await company.guard.call(runRoutes.list, {})).items).toMatchObject([{ id }]);
});
