import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { runRoutes } from '@watchround/core/routes/runs';
import { moved } from '@watchround/core/rules/geo';
import { DAY, HOUR, MINUTE, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, requestLeave, submitRequest } from '../../../../dev/actions/approvals';
import { getScore } from '../../../../dev/actions/credit';
import { submitClocking } from '../../../../dev/actions/duty';
import { raiseSos, startEmergency } from '../../../../dev/actions/emergency';
import { completeInspection } from '../../../../dev/actions/inspections';
import { listPrintedCodes, scanCheckpoint, startRun } from '../../../../dev/actions/patrol';
import {
  createScheduledRoute,
  excuseUnstartedRound,
} from '../../../../test/support/patrolFixtures';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const month = '2027-02-01';
const period = { from: month, to: '2027-02-28' };

/** Works a shift that starts now, moves the clock to the same time tomorrow, and returns the shift's id. */
async function workShift(company, { member = company.guard, minutesLate = 0 } = {}) {
  const { server } = member;
  const startsAt = server.getTime();
  const { id } = await createShift(company, { member });
  server.setTime(plus(startsAt, minutesLate * MINUTE));
  await submitClocking(member, 'in', company.post);
  server.setTime(plus(startsAt, 8 * HOUR));
  await submitClocking(member, 'out', company.post);
  server.setTime(plus(startsAt, DAY));
  return id;
}

async function calculateDrafts({ supervisor }) {
  supervisor.server.setTime('2027-03-01T06:00:00.000Z');
  await supervisor.call(evaluationRoutes.calculate, { month });
  return (await supervisor.call(evaluationRoutes.list, { month })).items;
}

/** The guard scores 100 and the second guard 62.5. Returns the id of the guard's evaluation. */
async function publishMonth(company) {
  await workShift(company);
  await workShift(company, { member: company.secondGuard, minutesLate: 30 });
  const [{ id }] = await calculateDrafts(company);
  await company.admin.call(evaluationRoutes.publish, { month });
  return id;
}

test('missing data is not a zero', async ({ company }) => {
  await workShift(company);
  expect(await calculateDrafts(company)).toMatchObject([
    { total: 100, rates: { patrol: null, inspections: null, rating: null } },
  ]);
});

test('the same rate over more shifts gives the same total and rank', async ({ company }) => {
  for (const minutesLate of [0, 30]) await workShift(company, { minutesLate });
  for (const minutesLate of [0, 30, 0, 30])
    await workShift(company, { member: company.secondGuard, minutesLate });
  expect(await calculateDrafts(company)).toMatchObject([
    { total: 81.3, rank: 1 },
    { total: 81.3, rank: 1 },
  ]);
});

test('an absence lowers attendance, and approved leave does not', async ({ company }) => {
  await workShift(company);
  await createShift(company);
  await createShift(company, { startsAt: plus(START_TIME, 2 * DAY) });
  await decideRequest(company.supervisor, await requestLeave(company.guard, '2027-02-03'));
  expect(await calculateDrafts(company)).toMatchObject([
    { rates: { attendance: 0.5, punctuality: 1 } },
  ]);
});

test('punctuality uses an approved correction', async ({ company }) => {
  const shiftId = await workShift(company, { minutesLate: 30 });
  await decideRequest(
    company.supervisor,
    await submitRequest(company.guard, { kind: 'correction', shiftId, type: 'in', at: START_TIME }),
  );
  expect(await calculateDrafts(company)).toMatchObject([{ rates: { punctuality: 1 } }]);
});

test('patrol completion is the share of checkpoints that were not missed', async ({
  server,
  company,
}) => {
  const { supervisor, guard, post } = company;
  const checkpoints = [0, 200].map((northM) => ({
    name: `Point ${northM}`,
    ...moved(post, northM),
  }));
  const route = await supervisor.call(patrolRouteRoutes.create, {
    name: 'Round',
    postId: post.id,
    checkpoints,
  });
  const runId = await startRun(guard, route.id);
  await scanCheckpoint(guard, runId, (await listPrintedCodes(server, route.id))[0]);
  await guard.call(runRoutes.end, { runId, at: server.getTime() });
  expect(await calculateDrafts(company)).toMatchObject([{ rates: { patrol: 0.5 } }]);
});

test('an unstarted round lowers the patrol completion of each guard on shift', async ({
  server,
  company,
}) => {
  const { guard, secondGuard, post } = company;
  const { routeId, codes } = await createScheduledRoute(company, { times: ['09:00', '11:00'] });
  for (const member of [guard, secondGuard]) {
    await createShift(company, { member });
    await submitClocking(member, 'in', post);
  }
  server.setTime(plus(START_TIME, HOUR));
  const runId = await startRun(guard, routeId);
  for (const checkpoint of codes) await scanCheckpoint(guard, runId, checkpoint);
  await guard.call(runRoutes.end, { runId, at: server.getTime() });
  expect(await calculateDrafts(company)).toMatchObject([
    { rates: { patrol: 0.5 } },
    { rates: { patrol: 0.5 } },
  ]);
});

test('an excused round does not count as patrol data', async ({ server, company }) => {
  await createScheduledRoute(company, { times: ['09:00'] });
  await createShift(company);
  await submitClocking(company.guard, 'in', company.post);
  server.setTime(plus(START_TIME, 2 * HOUR));
  await excuseUnstartedRound(company.supervisor, month);
  expect(await calculateDrafts(company)).toMatchObject([{ rates: { patrol: null } }]);
});

test('the rounds of an absent guard do not count as patrol data', async ({ company }) => {
  await createScheduledRoute(company);
  await createShift(company);
  expect(await calculateDrafts(company)).toMatchObject([{ rates: { patrol: null } }]);
});

test('rounds after a call to an emergency do not count as patrol data', async ({ company }) => {
  const { supervisor, guard, secondGuard, post } = company;
  await createScheduledRoute(company);
  await createShift(company);
  await submitClocking(guard, 'in', post);
  const emergencyId = await startEmergency(supervisor, await raiseSos(secondGuard));
  await supervisor.call(emergencyCommandRoutes.callResponder, { emergencyId, memberId: guard.id });
  expect(await calculateDrafts(company)).toMatchObject([{ rates: { patrol: null } }]);
});

test('the inspection rate is the mean score while on duty', async ({ company }) => {
  const { admin, supervisor, guard, post } = company;
  await createShift(company);
  await submitClocking(guard, 'in', post);
  const { id } = await admin.call(inspectionRoutes.create, {
    inspectorId: supervisor.id,
    postId: post.id,
    plannedOn: month,
  });
  await completeInspection(supervisor, id, { 7: { result: 'fail', finding: 'Untidy' } });
  expect(await calculateDrafts(company)).toMatchObject([{ rates: { inspections: 0.96 } }]);
});

test('a rating survives a recalculation', async ({ company }) => {
  await workShift(company);
  const [{ id }] = await calculateDrafts(company);
  await company.supervisor.call(evaluationRoutes.rate, { evaluationId: id, rating: 2 });
  expect(await calculateDrafts(company)).toMatchObject([{ id, total: 80 }]);
});

test('a supervisor cannot rate themselves', async ({ company }) => {
  await workShift(company, { member: company.supervisor });
  const [{ id }] = await calculateDrafts(company);
  expect(
    (await company.supervisor.send(evaluationRoutes.rate, { evaluationId: id, rating: 5 }))
      .statusCode,
  ).toBe(403);
});

test('a guard cannot read a draft', async ({ company }) => {
  await workShift(company);
  const [{ id }] = await calculateDrafts(company);
  expect((await company.guard.send(evaluationRoutes.get, { evaluationId: id })).statusCode).toBe(
    404,
  );
});

test('a month cannot be published before it ends', async ({ company }) => {
  await expect(company.admin.call(evaluationRoutes.publish, { month })).rejects.toThrow(
    'evaluations.notEnded',
  );
});

test('publishing freezes the month', async ({ server, company }) => {
  const evaluationId = await publishMonth(company);
  await expect(calculateDrafts(company)).rejects.toThrow('evaluations.frozen');
  await expect(
    company.admin.call(evaluationRoutes.rate, { evaluationId, rating: 1 }),
  ).rejects.toThrow('evaluations.frozen');
  await expect(server.querySql('update evaluations set total = 0')).rejects.toThrow(
    'cannot be changed',
  );
});

test('a proposed reward counts once it is granted', async ({ company }) => {
  await publishMonth(company);
  expect(await getScore(company.guard)).toBe(100);
  await company.admin.call(evaluationRoutes.grantRewards, { month });
  expect([await getScore(company.guard), await getScore(company.secondGuard)]).toEqual([103, 100]);
});

test('the guard can comment on a published evaluation', async ({ company }) => {
  const evaluationId = await publishMonth(company);
  await company.guard.call(evaluationRoutes.addComment, { evaluationId, comment: 'Fair' });
  expect(
    (await company.admin.call(evaluationRoutes.get, { evaluationId })).history.at(-1).note,
  ).toBe('Fair');
});

test('statistics give rankings, distribution and trend', async ({ company }) => {
  await publishMonth(company);
  expect(
    await company.admin.call(evaluationRoutes.getStatistics, {
      ...period,
      postId: company.post.id,
    }),
  ).toEqual({
    members: [
      { name: 'Gia Guard', mean: 100 },
      { name: 'Otto Other', mean: 62.5 },
    ],
    posts: [{ name: 'North Gate', mean: 81.3 }],
    trend: [{ month, mean: 81.3 }],
    distribution: [
      { minTotal: 90, count: 1 },
      { minTotal: 60, count: 1 },
    ],
  });
});

test('the CSV leaves missing data empty', async ({ company }) => {
  await publishMonth(company);
  expect((await company.admin.send(evaluationRoutes.exportCsv, period)).body).toContain(
    '2027-02,2,Otto Other,North Gate,100,0,,,,62.5',
  );
});
