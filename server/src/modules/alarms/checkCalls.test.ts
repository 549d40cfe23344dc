import { alarmRoutes } from '@watchround/core/routes/alarms';
import { onPostRoutes } from '@watchround/core/routes/onPost';
import { HOUR, MINUTE, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { submitClocking } from '../../../../dev/actions/duty';
import { raiseSos } from '../../../../dev/actions/emergency';
import { startPatrol } from '../../../../test/support/patrolFixtures';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const listRinging = ({ supervisor }) => supervisor.call(alarmRoutes.listRinging, {});

const getDueAt = async ({ guard }) =>
  (await guard.call(alarmRoutes.getOwnStatus, {})).checkCallDueAt;

const enableCheckCalls = ({ supervisor, post }) =>
  supervisor.call(alarmRoutes.setCheckCall, { postId: post.id, intervalMinutes: 30 });

/** Clocks in 10 minutes after START_TIME, and returns the clock-in's id. */
async function startCheckCalls(company) {
  await enableCheckCalls(company);
  await company.guard.server.advanceTime(10 * MINUTE);
  return submitClocking(company.guard, 'in', company.post);
}

/** The shift ends 10 minutes after the clock-in, before the first call is due. */
async function startShortShift(company) {
  await createShift(company, { endsAt: plus(START_TIME, 20 * MINUTE) });
  return startCheckCalls(company);
}

const confirmOvertime = ({ guard }, attendanceId) =>
  guard.call(onPostRoutes.confirmOvertime, {
    attendanceId,
    until: plus(guard.server.getTime(), 2 * HOUR),
  });

test('a missed check call rings after the two-minute grace period', async ({ server, company }) => {
  await startCheckCalls(company);
  await server.advanceTime(31 * MINUTE);
  expect(await listRinging(company)).toEqual([]);
  await server.advanceTime(MINUTE);
  expect(await listRinging(company)).toMatchObject([
    { kind: 'check_call', postName: 'North Gate' },
  ]);
});

test('a confirmation restarts the check-call interval', async ({ server, company }) => {
  await startCheckCalls(company);
  await server.advanceTime(30 * MINUTE);
  await company.guard.call(alarmRoutes.confirmCheckCall, { at: server.getTime() });
  await server.advanceTime(31 * MINUTE);
  expect(await listRinging(company)).toEqual([]);
  await server.advanceTime(MINUTE);
  expect(await listRinging(company)).toHaveLength(1);
});

test('after an SOS, the next interval starts 30 minutes later', async ({ server, company }) => {
  await startCheckCalls(company);
  await server.advanceTime(29 * MINUTE);
  await raiseSos(company.guard);
  expect(await getDueAt(company)).toBe(plus(server.getTime(), HOUR));
});

test('withdrawing an SOS starts the next interval', async ({ server, company }) => {
  await startCheckCalls(company);
  const alarmId = await raiseSos(company.guard);
  await server.advanceTime(MINUTE);
  await company.guard.call(alarmRoutes.withdraw, { alarmId });
  expect(await getDueAt(company)).toBe(plus(server.getTime(), 30 * MINUTE));
});

test('check calls end at clock-out', async ({ server, company }) => {
  await startCheckCalls(company);
  await server.advanceTime(MINUTE);
  await submitClocking(company.guard, 'out', company.post);
  await server.advanceTime(HOUR);
  expect(await listRinging(company)).toEqual([]);
});

test('a forgotten clock-out raises no alarm after the shift', async ({ server, company }) => {
  await startShortShift(company);
  await server.advanceTime(HOUR);
  expect(await listRinging(company)).toEqual([]);
});

test('check calls continue during confirmed overtime', async ({ server, company }) => {
  await confirmOvertime(company, await startShortShift(company));
  await server.advanceTime(32 * MINUTE);
  expect(await listRinging(company)).toHaveLength(1);
});

test('overtime that is confirmed after the shift has ended starts a new interval', async ({
  server,
  company,
}) => {
  const clockInId = await startShortShift(company);
  await server.advanceTime(45 * MINUTE);
  await confirmOvertime(company, clockInId);
  await server.advanceTime(31 * MINUTE);
  expect(await listRinging(company)).toEqual([]);
  await server.advanceTime(MINUTE);
  expect(await listRinging(company)).toHaveLength(1);
});

test('check calls continue on a run that outlasts the shift', async ({ server, company }) => {
  await startShortShift(company);
  await startPatrol(company);
  await server.advanceTime(32 * MINUTE);
  expect(await listRinging(company)).toMatchObject([
    { kind: 'check_call', postName: 'North Gate' },
  ]);
});

test('a guard who is clocked in and on a run raises one alarm', async ({ server, company }) => {
  await startCheckCalls(company);
  await startPatrol(company);
  await server.advanceTime(32 * MINUTE);
  expect(await listRinging(company)).toHaveLength(1);
});

test('check calls end with the run of a guard who is not clocked in', async ({
  server,
  company,
}) => {
  await enableCheckCalls(company);
  await (await startPatrol(company)).endRun();
  await server.advanceTime(HOUR);
  expect(await listRinging(company)).toEqual([]);
});
