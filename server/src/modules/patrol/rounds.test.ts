import { memberRoutes } from '@watchround/core/routes/members';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { roundRoutes } from '@watchround/core/routes/rounds';
import { runRoutes } from '@watchround/core/routes/runs';
import { between, instantAt, plusDays, timeOf } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getScore } from '../../../../dev/actions/credit';
import { startRun } from '../../../../dev/actions/patrol';
import {
  createScheduledRoute,
  excuseUnstartedRound,
  listNoticesByText,
} from '../../../../test/support/patrolFixtures';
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

const advanceToTime = (server, time, day = MONDAY) =>
  server.advanceTime(between(server.getTime(), instantAt(day, time, ZONE)));

const listDueTimes = async ({ supervisor }, day) =>
  (await supervisor.call(roundRoutes.list, { day })).items.map(({ dueAt }) => timeOf(dueAt, ZONE));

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
  expect(await getScore(company.guard)).toBe(100);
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

test('editing a route does not repeat the reminder of a due round', async ({ server, company }) => {
  await createShift(company);
  const { routeId } = await createScheduledRoute(company, { mode: 'times', times: ['10:00'] });
  await advanceToTime(server, '09:58');
  const route = await company.supervisor.call(patrolRouteRoutes.get, { routeId });
  await company.supervisor.call(patrolRouteRoutes.update, { ...route, routeId, name: 'Renamed' });
  expect(await listNoticesByText(company.guard, 'rounds.reminder')).toHaveLength(1);
});

test('an excused round shows who excused it and why', async ({ server, company }) => {
  await createScheduledRoute(company);
  await advanceToTime(server, '09:15');
  const roundId = await excuseUnstartedRound(company.supervisor, MONDAY);
  expect(await company.admin.call(roundRoutes.get, { roundId })).toMatchObject({
    excusedAt: server.getTime(),
    excuserName: 'Sam Supervisor',
    excuseReason: 'Fire next door',
    isSelfExcused: false,
  });
});

test('a round within its grace time cannot be excused', async ({ server, company }) => {
  await createScheduledRoute(company);
  await advanceToTime(server, '09:14');
  await expect(excuseUnstartedRound(company.supervisor, MONDAY)).rejects.toThrow(
    'rounds.cannotExcuse',
  );
});

test('a second excuse does not replace the first', async ({ server, company }) => {
  await createScheduledRoute(company);
  await advanceToTime(server, '10:00');
  await excuseUnstartedRound(company.supervisor, MONDAY);
  await expect(excuseUnstartedRound(company.admin, MONDAY)).rejects.toThrow('rounds.cannotExcuse');
});

test('a supervisor cannot excuse a round of their own shift', async ({ server, company }) => {
  await createShift(company, { member: company.supervisor });
  await createScheduledRoute(company);
  await advanceToTime(server, '10:00');
  await expect(excuseUnstartedRound(company.supervisor, MONDAY)).rejects.toThrow(
    'rounds.ownExcuse',
  );
});

test("the only admin's excuse of their own round is marked as unreviewed", async ({
  server,
  company,
}) => {
  const { admin, supervisor } = company;
  await createShift(company, { member: admin });
  await createScheduledRoute(company);
  await admin.call(memberRoutes.remove, { memberId: supervisor.id });
  await advanceToTime(server, '10:00');
  const roundId = await excuseUnstartedRound(admin, MONDAY);
  expect(await admin.call(roundRoutes.get, { roundId })).toMatchObject({ isSelfExcused: true });
});

test.for([
  ['09:05', true],
  ['09:30', null],
])(
  'a start at %s that syncs after an excuse gives isOnTime=%s',
  async ([time, isOnTime], { server, company }) => {
    const { routeId } = await createScheduledRoute(company);
    await advanceToTime(server, '10:00');
    await excuseUnstartedRound(company.supervisor, MONDAY);
    await company.guard.call(runRoutes.start, {
      id: randomUUID(),
      routeId,
      version: 1,
      at: instantAt(MONDAY, time, ZONE),
    });
    expect((await company.guard.call(runRoutes.list, {})).items).toMatchObject([{ isOnTime }]);
  },
);
