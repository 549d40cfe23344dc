import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { onPostRoutes } from '@watchround/core/routes/onPost';
import { postRoutes } from '@watchround/core/routes/posts';
import { between, HOUR, plus } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createPosition, sendPosition, submitClocking } from '../../../../dev/actions/duty';
import { listNoticesByText } from '../../../../test/support/patrolFixtures';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const test = serverTest.extend({
  /** The guard's clock-in at the start of an eight-hour shift. */
  async clockInId({ company }, provide) {
    await createShift(company);
    await provide(await submitClocking(company.guard, 'in', company.post));
  },
});

const getRecord = (member, attendanceId) => member.call(attendanceRoutes.get, { attendanceId });

/** Sends a position at each of `hours` after START_TIME, and returns those that were stored. */
async function listTrackedHours({ guard, post }, hours) {
  for (const hour of hours) {
    guard.server.setTime(plus(START_TIME, hour * HOUR));
    await sendPosition(guard, post);
  }
  const rows = await guard.server.querySql('select at from track_points order by at');
  return rows.map(({ at }) => between(START_TIME, at.toISOString()) / HOUR);
}

test('only staff with a shift at a post get its orders', async ({ company }) => {
  const { supervisor, guard, secondGuard, post } = company;
  await supervisor.call(postRoutes.update, {
    ...post,
    postId: post.id,
    place: post,
    orders: 'Lock the gate at ten',
  });
  await createShift(company);
  expect((await guard.call(onPostRoutes.getBriefing, {})).posts).toMatchObject([
    { orders: 'Lock the gate at ten' },
  ]);
  expect((await secondGuard.call(onPostRoutes.getBriefing, {})).posts).toEqual([]);
});

test('the next guard gets a repeated handover note once', async ({ company }) => {
  const { guard, secondGuard, post } = company;
  const input = {
    attendanceId: await submitClocking(guard, 'out', post),
    note: 'Lift is out of order',
  };
  await guard.call(onPostRoutes.addHandoverNote, input);
  await guard.call(onPostRoutes.addHandoverNote, input);
  await submitClocking(secondGuard, 'in', post);
  expect(
    (await secondGuard.call(onPostRoutes.getBriefing, {})).posts[0].handoverNotes,
  ).toMatchObject([{ note: input.note, authorName: 'Gia Guard' }]);
});

test('a guard who is already on duty is notified of a handover note once', async ({ company }) => {
  const { guard, secondGuard, post } = company;
  await submitClocking(secondGuard, 'in', post);
  const input = { attendanceId: await submitClocking(guard, 'out', post), note: 'Gate 2 is open' };
  await guard.call(onPostRoutes.addHandoverNote, input);
  await guard.call(onPostRoutes.addHandoverNote, input);
  expect(await listNoticesByText(secondGuard, 'onPost.handoverNotice')).toHaveLength(1);
});

test('tracking stops at the end of the shift', async ({ company, clockInId }) => {
  expect((await company.guard.call(onPostRoutes.getBriefing, {})).dutyEnd).toEqual({
    clockInId,
    at: plus(START_TIME, 8 * HOUR),
  });
  expect(await listTrackedHours(company, [7, 9])).toEqual([7]);
});

test('confirmed overtime extends tracking', async ({ company, clockInId }) => {
  await company.guard.call(onPostRoutes.confirmOvertime, {
    attendanceId: clockInId,
    until: plus(START_TIME, 10 * HOUR),
  });
  expect(await listTrackedHours(company, [9, 11])).toEqual([9]);
});

test('overtime that syncs after the clock-out does not extend past it', async ({
  server,
  company,
  clockInId,
}) => {
  await server.advanceTime(9 * HOUR);
  await submitClocking(company.guard, 'out', company.post);
  await company.guard.call(onPostRoutes.confirmOvertime, {
    attendanceId: clockInId,
    until: plus(START_TIME, 10 * HOUR),
  });
  expect(await listTrackedHours(company, [8.5, 9.5])).toEqual([8.5]);
});

test('a forgotten clock-out is flagged', async ({ server, company, clockInId }) => {
  await server.advanceTime(12 * HOUR);
  expect((await company.guard.call(attendanceRoutes.mine, {})).records).toMatchObject([
    { id: clockInId, flags: ['no_clock_out'] },
  ]);
});

test('a member is notified of their forgotten clock-out', async ({
  server,
  company,
  clockInId,
}) => {
  await server.advanceTime(12 * HOUR);
  expect(await listNoticesByText(company.guard, 'attendance.missingClockOutNotice')).toMatchObject([
    { link: `/duty/${clockInId}` },
  ]);
});

test('a clock-out on the next morning adds no time worked', async ({
  server,
  company: { guard, post },
  clockInId,
}) => {
  await server.advanceTime(23 * HOUR);
  expect((await getRecord(guard, await submitClocking(guard, 'out', post))).workedMs).toBeNull();
  expect((await getRecord(guard, clockInId)).flags).toEqual(['no_clock_out']);
});

test('a forgotten clock-out does not block the next shift', async ({
  server,
  company,
  clockInId,
}) => {
  const { guard, post } = company;
  await server.advanceTime(10 * HOUR);
  const nextShift = await createShift(company);
  expect(await getRecord(guard, await submitClocking(guard, 'in', post))).toMatchObject({
    shiftId: nextShift.id,
    valid: true,
    flags: [],
  });
  expect((await getRecord(guard, clockInId)).flags).toEqual(['no_clock_out']);
});

test('a clock-out that syncs late removes the flag', async ({
  server,
  company: { guard, post },
  clockInId,
}) => {
  await server.advanceTime(20 * HOUR);
  await guard.call(attendanceRoutes.clock, {
    id: randomUUID(),
    type: 'out',
    at: plus(START_TIME, 8 * HOUR),
    position: createPosition(post),
    selfieId: null,
  });
  expect((await getRecord(guard, clockInId)).flags).toEqual([]);
});
