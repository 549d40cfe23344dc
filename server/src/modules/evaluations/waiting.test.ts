import { evaluationRoutes } from '@watchround/core/routes/evaluations';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { memberRoutes } from '@watchround/core/routes/members';
import { runRoutes } from '@watchround/core/routes/runs';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { DAY, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, requestLeave } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { completeInspection } from '../../../../dev/actions/inspections';
import { startPatrol } from '../../../../test/support/patrolFixtures';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const month = '2027-02-01';
/** Midnight in Helsinki. */
const MONTH_END = '2027-02-28T22:00:00.000Z';

const listWaitingMonths = async (member) =>
  (await member.call(waitingRoutes.list, {})).filter(({ params }) => params.month);

async function endMonthWithShift(company) {
  await createShift(company);
  company.admin.server.setTime(MONTH_END);
}

test.for([
  ['admin', 'waiting.publishEvaluations'],
  ['supervisor', 'waiting.rateEvaluations'],
])('an ended month with a shift waits for the %s', async ([role, text], { company }) => {
  await endMonthWithShift(company);
  expect(await listWaitingMonths(company[role])).toMatchObject([
    {
      text,
      params: { month: 'February 2027' },
      link: `/evaluations?month=${month}`,
      at: MONTH_END,
    },
  ]);
});

test("the month is named in the reader's language", async ({ company }) => {
  await endMonthWithShift(company);
  expect(
    await company.admin.call(waitingRoutes.list, {}, { 'accept-language': 'zh-CN' }),
  ).toMatchObject([{ params: { month: '2027年2月' } }]);
});

test('a month does not wait for a guard', async ({ company }) => {
  await endMonthWithShift(company);
  expect(await listWaitingMonths(company.guard)).toEqual([]);
});

test("a month does not wait before it ends in the company's zone", async ({ server, company }) => {
  await createShift(company);
  server.setTime(plus(MONTH_END, -1));
  expect(await listWaitingMonths(company.admin)).toEqual([]);
});

test('an earlier month that nobody calculated no longer waits', async ({ company }) => {
  await createShift(company, { startsAt: plus(START_TIME, -2 * DAY) });
  await endMonthWithShift(company);
  expect(await listWaitingMonths(company.admin)).toMatchObject([
    { params: { month: 'February 2027' } },
  ]);
});

test('an earlier month with drafts waits before the latest', async ({ company }) => {
  await createShift(company, { startsAt: plus(START_TIME, -2 * DAY) });
  await company.admin.call(evaluationRoutes.calculate, { month: '2027-01-01' });
  await endMonthWithShift(company);
  expect(await listWaitingMonths(company.admin)).toMatchObject([
    { params: { month: 'January 2027' } },
    { params: { month: 'February 2027' } },
  ]);
});

test('a published month no longer waits', async ({ company }) => {
  await endMonthWithShift(company);
  await company.admin.call(evaluationRoutes.publish, { month });
  expect(await listWaitingMonths(company.admin)).toEqual([]);
  expect(await listWaitingMonths(company.supervisor)).toEqual([]);
});

test('a calculated month waits only for the admin once every draft is rated', async ({
  company,
}) => {
  const { admin, supervisor } = company;
  await endMonthWithShift(company);
  await supervisor.call(evaluationRoutes.calculate, { month });
  expect(await listWaitingMonths(supervisor)).toHaveLength(1);
  const [draft] = (await supervisor.call(evaluationRoutes.list, { month })).items;
  await supervisor.call(evaluationRoutes.rate, { evaluationId: draft.id, rating: 4 });
  expect(await listWaitingMonths(supervisor)).toEqual([]);
  expect(await listWaitingMonths(admin)).toHaveLength(1);
});

test.for([
  [
    'a finished run',
    1,
    async (company) => {
      const { runId } = await startPatrol(company);
      await company.guard.call(runRoutes.end, { runId, at: START_TIME });
    },
  ],
  [
    'an inspection',
    1,
    async (company) => {
      await submitClocking(company.guard, 'in', company.post);
      const { id } = await company.admin.call(inspectionRoutes.create, {
        inspectorId: company.supervisor.id,
        postId: company.post.id,
        plannedOn: month,
      });
      await completeInspection(company.supervisor, id);
    },
  ],
  [
    'a cancelled shift',
    0,
    async (company) => {
      const shift = await createShift(company, { startsAt: plus(START_TIME, DAY) });
      await company.supervisor.call(shiftRoutes.cancel, { shiftId: shift.id });
    },
  ],
  [
    'a shift during leave',
    0,
    async (company) => {
      await createShift(company, { startsAt: plus(START_TIME, DAY) });
      await decideRequest(company.supervisor, await requestLeave(company.guard, '2027-02-02'));
    },
  ],
  [
    "a leaver's shift",
    0,
    async (company) => {
      await createShift(company);
      await company.admin.call(memberRoutes.remove, { memberId: company.guard.id });
    },
  ],
])(
  'a month with only %s waits exactly if it yields a draft',
  async ([, expectedCount, createRecord], { server, company }) => {
    const { admin } = company;
    await createRecord(company);
    server.setTime(MONTH_END);
    expect(await listWaitingMonths(admin)).toHaveLength(expectedCount);
    await admin.call(evaluationRoutes.calculate, { month });
    expect((await admin.call(evaluationRoutes.list, { month })).items).toHaveLength(expectedCount);
  },
);
