import { patrolReportRoutes } from '@watchround/core/routes/patrolReports';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { roundRoutes } from '@watchround/core/routes/rounds';
import { runRoutes } from '@watchround/core/routes/runs';
import { between, instantAt, plusDays, timeOf } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { submitClocking } from '../../../../dev/actions/duty';
import { reportIncident, scanCheckpoint, startRun } from '../../../../dev/actions/patrol';
import {
  createPatrolRoute,
  getCreditScore,
  listNoticesByText,
} from '../../../../test/support/patrolFixtures';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { test } from '../../../../test/support/serverTest';
import { createShift, createTestCompany } from '../../../../test/support/testServer';

const ZONE = 'Europe/Helsinki';
const MONDAY = '2027-02-01';
const mondayPeriod = { from: MONDAY, to: MONDAY };
const nightSchedule = {
  mode: 'interval',
  startTime: '22:00',
  endTime: '06:00',
  intervalMinutes: 120,
};

/** By default, Mondays at 09:00 and 11:00. */
async function createScheduledRoute(company, overrides = {}) {
  const route = await createPatrolRoute(company);
  await company.supervisor.call(patrolRouteRoutes.setSchedules, {
    routeId: route.routeId,
    schedules: [
      { mode: 'times', times: ['09:00', '11:00'], weekdays: [1], graceMinutes: 15, ...overrides },
    ],
  });
  return route;
}

const advanceToTime = (server, time, day = MONDAY) =>
  server.advanceTime(between(server.getTime(), instantAt(day, time, ZONE)));

const listDueTimes = async ({ supervisor }, day) =>
  (await supervisor.call(roundRoutes.list, { day })).items.map(({ dueAt }) => timeOf(dueAt, ZONE));

/** The 09:00 round is walked on time with Yard missed, and nobody starts the 11:00 round. */
async function recordMorning(server, company) {
  const { guard } = company;
  const { routeId, codes } = await createScheduledRoute(company);
  await advanceToTime(server, '09:00');
  const runId = await startRun(guard, routeId);
  await scanCheckpoint(guard, runId, codes[0]);
  await guard.call(runRoutes.end, { runId, at: server.getTime(), reason: 'Yard flooded' });
  await advanceToTime(server, '16:00');
  return runId;
}

test('a window across midnight belongs to the weekday on which it starts', async ({
  server,
  company,
}) => {
  await createScheduledRoute(company, nightSchedule);
  await advanceToTime(server, '07:00', '2027-02-02');
  expect(await listDueTimes(company, MONDAY)).toEqual([
    '22:00',
    '00:00',
    '02:00',
    '04:00',
    '06:00',
  ]);
  expect(await listDueTimes(company, '2027-02-02')).toEqual([]);
});

test("a run after midnight counts on its round's day", async ({ server, company }) => {
  const { routeId } = await createScheduledRoute(company, nightSchedule);
  await advanceToTime(server, '02:05', '2027-02-02');
  await startRun(company.guard, routeId);
  expect((await company.supervisor.call(runRoutes.list, mondayPeriod)).items).toMatchObject([
    { isOnTime: true },
  ]);
});

test.for([
  { saturday: '2027-03-27', expected: ['22:00', '00:00', '02:00', '05:00'] },
  { saturday: '2027-10-30', expected: ['22:00', '00:00', '02:00', '03:00', '05:00'] },
])(
  'rounds stay two hours apart over the clock change after $saturday',
  async ({ saturday, expected }, { server }) => {
    server.setTime(instantAt(plusDays(saturday, -5), '12:00', ZONE));
    const company = await createTestCompany(server);
    await createScheduledRoute(company, { ...nightSchedule, weekdays: [6] });
    await advanceToTime(server, '12:00', plusDays(saturday, 1));
    expect(await listDueTimes(company, saturday)).toEqual(expected);
    expect(await listNoticesByText(company.supervisor, 'rounds.lateNotice')).toHaveLength(
      expected.length,
    );
  },
);

test.for([
  { sunday: '2027-03-28', expected: ['04:30'] },
  { sunday: '2027-10-31', expected: ['03:30'] },
])(
  'a set time in the skipped or repeated hour of $sunday gives one round',
  async ({ sunday, expected }, { server }) => {
    server.setTime(instantAt(plusDays(sunday, -1), '12:00', ZONE));
    const company = await createTestCompany(server);
    await createScheduledRoute(company, { times: ['03:30'], weekdays: [0] });
    await advanceToTime(server, '12:00', sunday);
    expect(await listDueTimes(company, sunday)).toEqual(expected);
  },
);

test("only guards on the post's shift see its rounds", async ({ company }) => {
  await createShift(company);
  await createScheduledRoute(company);
  expect(await company.guard.call(roundRoutes.listMine, {})).toHaveLength(2);
  expect(await company.secondGuard.call(roundRoutes.listMine, {})).toEqual([]);
});

test('a guard on shift is reminded once, ten minutes before', async ({ server, company }) => {
  await createShift(company);
  await createScheduledRoute(company);
  const reminderCounts = [];
  for (const time of ['08:49', '08:50', '09:20']) {
    await advanceToTime(server, time);
    reminderCounts.push((await listNoticesByText(company.guard, 'rounds.reminder')).length);
  }
  expect(reminderCounts).toEqual([0, 1, 1]);
});

test("any guard's run satisfies the round", async ({ server, company }) => {
  await createShift(company);
  const { routeId } = await createScheduledRoute(company);
  await advanceToTime(server, '08:55');
  await startRun(company.secondGuard, routeId);
  await advanceToTime(server, '10:00');
  expect(await company.guard.call(roundRoutes.listMine, {})).toMatchObject([
    { memberName: 'Otto Other' },
    { runId: null },
  ]);
  expect(await listNoticesByText(company.supervisor, 'rounds.lateNotice')).toEqual([]);
});

test('a round that nobody starts alerts supervisors and costs no credit', async ({
  server,
  company,
}) => {
  await createShift(company);
  await createScheduledRoute(company);
  await advanceToTime(server, '09:15');
  expect(await listNoticesByText(company.supervisor, 'rounds.lateNotice')).toMatchObject([
    { params: { time: '09:00' } },
  ]);
  expect(await getCreditScore(company.guard)).toBe(100);
});

test.for([
  ['08:40', null],
  ['09:14', true],
  ['09:16', false],
])(
  'a start at %s that syncs in the afternoon gives isOnTime=%s',
  async ([time, isOnTime], { server, company }) => {
    const { routeId } = await createScheduledRoute(company);
    await advanceToTime(server, '15:00');
    await company.guard.call(runRoutes.start, {
      id: randomUUID(),
      routeId,
      version: 1,
      at: instantAt(MONDAY, time, ZONE),
    });
    expect((await company.guard.call(runRoutes.list, {})).items).toMatchObject([{ isOnTime }]);
  },
);

test('removing a schedule keeps past rounds and cancels future ones', async ({
  server,
  company,
}) => {
  const { routeId } = await createScheduledRoute(company);
  await advanceToTime(server, '10:00');
  await company.supervisor.call(patrolRouteRoutes.setSchedules, { routeId, schedules: [] });
  expect(await listDueTimes(company, MONDAY)).toEqual(['09:00']);
});

test.for([
  { groupBy: 'post', name: 'North Gate', pointsDue: 4, roundsDue: 2 },
  { groupBy: 'route', name: 'Perimeter', pointsDue: 4, roundsDue: 2 },
  { groupBy: 'day', name: MONDAY, pointsDue: 4, roundsDue: 2 },
  { groupBy: 'guard', name: 'Gia Guard', pointsDue: 2, roundsDue: 1 },
])(
  'with one unstarted round, $pointsDue points are due by $groupBy',
  async ({ groupBy, ...expected }, { server, company }) => {
    await recordMorning(server, company);
    const { groups } = await company.supervisor.call(patrolReportRoutes.getStatistics, {
      ...mondayPeriod,
      groupBy,
    });
    expect(groups).toMatchObject([{ ...expected, pointsHit: 1, roundsOnTime: 1 }]);
  },
);

test('a most missed checkpoint leads to its runs', async ({ server, company }) => {
  const runId = await recordMorning(server, company);
  const checkpoints = await company.supervisor.call(
    patrolReportRoutes.listMostMissed,
    mondayPeriod,
  );
  expect(checkpoints).toMatchObject([{ name: 'Yard', missCount: 1 }]);
  expect(
    (await company.supervisor.call(runRoutes.list, { missedCheckpointId: checkpoints[0].id }))
      .items,
  ).toMatchObject([{ id: runId }]);
});

test.for([
  ['statistics', patrolReportRoutes.exportCsv, 'North Gate,4,1,25,2,1,1,50'],
  [
    'runs',
    runRoutes.exportCsv,
    'North Gate,Perimeter,Gia Guard,2027-02-01 09:00,2027-02-01 09:00,Done,2,1,Yes,,Yard flooded',
  ],
])('%s are exported as CSV', async ([, route, expectedRow], { server, company }) => {
  await recordMorning(server, company);
  expect(
    (await company.supervisor.send(route, { ...mondayPeriod, groupBy: 'post' })).body,
  ).toContain(expectedRow);
});

test.skipIf(isProgramMissing('pdftotext')).for([
  [
    'en',
    [
      '25% (1 / 4)',
      'Otto Other',
      'Ended early: Yard flooded',
      'Yard not visited',
      'Not started',
      'No clock-in for this shift',
      '#1 Fire',
    ],
  ],
  ['zh-CN', ['安保日报', 'Yard未到位', '#1 火情']],
])(
  'the client report in %s has attendance, rounds, exceptions and incidents',
  async ([language, expectedTexts], { server, company }) => {
    const { secondGuard, supervisor, post } = company;
    await createShift(company);
    await submitClocking(secondGuard, 'in', post);
    await reportIncident(secondGuard, { category: 'fire' });
    await recordMorning(server, company);
    const { rawPayload } = await supervisor.send(patrolReportRoutes.exportClientReport, {
      postId: post.id,
      day: MONDAY,
      language,
    });
    const pdfText = extractPdfText(rawPayload);
    for (const expectedText of expectedTexts) expect(pdfText).toContain(expectedText);
  },
);
