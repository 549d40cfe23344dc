import { creditRoutes } from '@watchround/core/routes/credit';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { runRoutes } from '@watchround/core/routes/runs';
import { trackRoutes } from '@watchround/core/routes/tracks';
import { moved } from '@watchround/core/rules/geo';
import { HOUR, MINUTE, plus, SECOND } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getScore, listLedger } from '../../../../dev/actions/credit';
import { createPosition } from '../../../../dev/actions/duty';
import { scanCheckpoint } from '../../../../dev/actions/patrol';
import {
  createPatrolRoute,
  listNoticesByText,
  startPatrol,
} from '../../../../test/support/patrolFixtures';
import { test } from '../../../../test/support/serverTest';
import { inCompany } from '../../platform/context';
import { releaseFromPatrol } from './release';

const releaseGuard = ({ server, companyId, id }) =>
  inCompany(server.runtime, companyId, (ctx) => releaseFromPatrol(ctx, id));

test.for([
  [49, 'hit'],
  [51, 'too_far'],
])('a scan from %i m is recorded as %s', async ([metres, outcome], { company }) => {
  const { runId, codes, getRun } = await startPatrol(company);
  await scanCheckpoint(company.guard, runId, codes[0], moved(codes[0], metres));
  expect((await getRun()).scans).toMatchObject([{ outcome, distanceM: expect.closeTo(metres) }]);
});

test('three nearby points scanned in 6 s are three hits, and the run is flagged', async ({
  server,
  company,
}) => {
  const { runId, codes, getRun } = await startPatrol(
    company,
    [0, 20, 40].map((metres) => moved(company.post, metres)),
  );
  for (const code of codes) {
    await scanCheckpoint(company.guard, runId, code, company.post);
    await server.advanceTime(3 * SECOND);
  }
  expect(await getRun()).toMatchObject({ state: 'done', hitCount: 3, flags: ['too_quick'] });
});

test('a mocked track point flags the run', async ({ server, company }) => {
  const { endRun } = await startPatrol(company);
  await company.guard.call(trackRoutes.send, {
    points: [{ ...createPosition(company.post), mocked: true, at: server.getTime() }],
  });
  await endRun();
  expect((await company.supervisor.call(runRoutes.list, { flagged: true })).items).toMatchObject([
    { flags: ['mocked_position'] },
  ]);
});

test('ending a run five times, twice concurrently, charges a missed point once', async ({
  company,
}) => {
  const { guard } = company;
  const { runId, codes, endRun } = await startPatrol(company);
  await scanCheckpoint(guard, runId, codes[0]);
  await Promise.all([endRun(), endRun()]);
  for (let attempt = 0; attempt < 3; attempt++) await endRun();
  expect((await guard.call(creditRoutes.ledger, { memberId: guard.id })).items).toHaveLength(1);
  expect(await getScore(guard)).toBe(99);
});

test('an unfinished run is abandoned after four hours, and its missed points are charged', async ({
  server,
  company,
}) => {
  await startPatrol(company);
  await server.advanceTime(4 * HOUR);
  expect((await company.guard.call(runRoutes.list, {})).items).toMatchObject([
    { state: 'abandoned' },
  ]);
  expect(await getScore(company.guard)).toBe(98);
});

test('a guard is notified of their abandoned run', async ({ server, company }) => {
  const { runId } = await startPatrol(company);
  await server.advanceTime(4 * HOUR);
  expect(await listNoticesByText(company.guard, 'patrol.abandonedNotice')).toMatchObject([
    { link: `/runs/${runId}` },
  ]);
});

test.for([
  { scanHours: 1, expectedScore: 99 },
  { scanHours: 4.5, expectedScore: 98 },
])(
  'a late-synced scan made after $scanHours h gives an abandoned run the score $expectedScore',
  async ({ scanHours, expectedScore }, { server, company }) => {
    const { runId, codes } = await startPatrol(company);
    const at = plus(server.getTime(), scanHours * HOUR);
    await server.advanceTime(5 * HOUR);
    await scanCheckpoint(company.guard, runId, codes[0], codes[0], { at });
    expect(await getScore(company.guard)).toBe(expectedScore);
  },
);

test('an excuse offsets the charge', async ({ company }) => {
  const { runId, codes, endRun } = await startPatrol(company);
  await endRun();
  await company.supervisor.call(runRoutes.excusePoint, {
    runId,
    checkpointId: codes[0].id,
    reason: 'Locked',
  });
  expect(await getScore(company.guard)).toBe(99);
});

test('an excuse, a late hit and an upheld appeal reverse a missed point once', async ({
  company,
}) => {
  const { runId, codes, endRun } = await startPatrol(company, [{}]);
  await endRun();
  const [{ id: creditEventId }] = await listLedger(company.guard);
  await company.guard.call(creditRoutes.appeal, { creditEventId, reason: 'I was there' });
  await company.supervisor.call(runRoutes.excusePoint, {
    runId,
    checkpointId: codes[0].id,
    reason: 'Locked',
  });
  await scanCheckpoint(company.guard, runId, codes[0]);
  await company.admin.call(creditRoutes.decideAppeal, {
    creditEventId,
    decision: 'upheld',
    reason: 'Confirmed',
  });
  expect(await listLedger(company.guard)).toHaveLength(2);
  expect(await getScore(company.guard)).toBe(100);
});

test('a supervisor cannot excuse their own missed point', async ({ company }) => {
  const { runId, codes, endRun } = await startPatrol({ ...company, guard: company.supervisor });
  await endRun();
  await expect(
    company.supervisor.call(runRoutes.excusePoint, {
      runId,
      checkpointId: codes[0].id,
      reason: 'Locked',
    }),
  ).rejects.toThrow('patrol.ownExcuse');
});

test('a run that syncs after a call to an emergency costs no credit', async ({
  server,
  company,
}) => {
  const { guard } = company;
  const { routeId } = await createPatrolRoute(company);
  const start = { id: randomUUID(), routeId, version: 1, at: server.getTime() };
  await server.advanceTime(5 * MINUTE);
  await releaseGuard(guard);
  await guard.call(runRoutes.start, start);
  await guard.call(runRoutes.end, { runId: start.id, at: server.getTime() });
  expect(await getScore(guard)).toBe(100);
});

test('a run that starts after a call to an emergency is charged', async ({ server, company }) => {
  await releaseGuard(company.guard);
  await server.advanceTime(HOUR);
  await (await startPatrol(company)).endRun();
  expect(await getScore(company.guard)).toBe(98);
});

test('a failed answer opens one incident that names the checkpoint', async ({ company }) => {
  const { runId, codes } = await startPatrol(company, [
    { questions: [{ text: 'Is it locked?', expectedAnswer: true }] },
  ]);
  const details = { id: randomUUID(), answers: [false], note: 'Latch broken' };
  await scanCheckpoint(company.guard, runId, codes[0], codes[0], details);
  await scanCheckpoint(company.guard, runId, codes[0], codes[0], details);
  expect(
    await company.supervisor.call(incidentRoutes.get, { incidentId: details.id }),
  ).toMatchObject({
    number: 1,
    run: { id: runId },
    locationNote: 'Door · Perimeter',
    note: 'Is it locked? No\nLatch broken',
  });
});

test("a guard cannot read a colleague's run", async ({ company }) => {
  const { runId } = await startPatrol(company);
  expect((await company.secondGuard.send(runRoutes.get, { runId })).statusCode).toBe(404);
});
