import { creditRoutes } from '@watchround/core/routes/credit';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { runRoutes } from '@watchround/core/routes/runs';
import { moved } from '@watchround/core/rules/geo';
import { expect } from 'vitest';
import { listPrintedCodes, scanCheckpoint, startRun } from '../../../../dev/actions/patrol';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { test as serverTest } from '../../../../test/support/serverTest';

const test = serverTest.extend({
  async patrol({ server, company: { supervisor, guard, post } }, provide) {
    const checkpoints = ['Door', '东门'].map((name, index) => ({
      name,
      ...moved(post, 200 * index),
    }));
    const { id: routeId } = await supervisor.call(patrolRouteRoutes.create, {
      name: 'Perimeter',
      postId: post.id,
      checkpoints,
    });
    await provide({
      routeId,
      codes: await listPrintedCodes(server, routeId),
      runId: await startRun(guard, routeId),
    });
  },
});

test.for([
  [49, 'hit'],
  [51, 'too_far'],
])(
  'a scan from %i m is %s',
  async ([distanceM, outcome], { company, patrol: { runId, codes } }) => {
    expect(
      await scanCheckpoint(company.guard, runId, codes[0], moved(codes[0], distanceM)),
    ).toMatchObject({ outcome, distanceM: expect.closeTo(distanceM) });
  },
);

test('ending a run five times, twice concurrently, charges a missed point once', async ({
  server,
  company: { guard },
  patrol: { runId, codes },
}) => {
  await scanCheckpoint(guard, runId, codes[0]);
  const endRun = () => guard.call(runRoutes.end, { runId, at: server.getTime() });
  await Promise.all([endRun(), endRun()]);
  for (let attempt = 0; attempt < 3; attempt++) await endRun();
  expect((await guard.call(creditRoutes.ledger, { memberId: guard.id })).items).toHaveLength(1);
  expect(await guard.call(creditRoutes.score, { memberId: guard.id })).toMatchObject({ score: 99 });
});

test('a route is sent to the phone without its codes', async ({
  company: { guard },
  patrol: { routeId, codes },
}) => {
  const { body } = await guard.send(patrolRouteRoutes.get, { routeId });
  expect(body).toContain(codes[0].name);
  expect(body).not.toContain(codes[0].code);
});

test("a guard cannot read a colleague's run", async ({
  company: { secondGuard },
  patrol: { runId },
}) => {
  expect((await secondGuard.send(runRoutes.get, { runId })).statusCode).toBe(404);
});

test.skipIf(isProgramMissing('pdftotext'))(
  'the code sheet names each checkpoint',
  async ({ company: { supervisor }, patrol: { routeId } }) => {
    const { rawPayload } = await supervisor.send(patrolRouteRoutes.codeSheet, { routeId });
    expect(extractPdfText(rawPayload)).toMatch(/1\. Door.*2\. 东门/s);
  },
);
