import { rosterRoutes } from '@watchround/core/routes/roster';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { DAY, MINUTE, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, requestLeave } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { listNoticesByText } from '../../../../test/support/patrolFixtures';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const listAbsenceNotices = ({ supervisor }) =>
  listNoticesByText(supervisor, 'shifts.absenceNotice');

test('absences with the same start time give supervisors one notice', async ({
  server,
  company,
}) => {
  await createShift(company);
  await createShift(company, { member: company.secondGuard });
  await server.advanceTime(15 * MINUTE);
  expect(await listAbsenceNotices(company)).toMatchObject([
    { params: { time: '08:00', count: 2 } },
  ]);
});

test('only the member without a clock-in is reminded', async ({ server, company }) => {
  const { guard, secondGuard, post } = company;
  await createShift(company);
  await createShift(company, { member: secondGuard });
  await submitClocking(guard, 'in', post);
  await server.advanceTime(15 * MINUTE);
  expect(await listNoticesByText(guard, 'shifts.clockInReminder')).toEqual([]);
  expect(await listNoticesByText(secondGuard, 'shifts.clockInReminder')).toHaveLength(1);
});

test('each shift of a series is checked', async ({ server, company }) => {
  await company.supervisor.call(rosterRoutes.createSeries, {
    postId: company.post.id,
    memberId: company.guard.id,
    day: '2027-02-01',
    lastDay: '2027-02-02',
    weekdays: [1, 2],
    startTime: '08:00',
    endTime: '16:00',
  });
  await server.advanceTime(15 * MINUTE);
  await server.advanceTime(DAY);
  expect(await listAbsenceNotices(company)).toHaveLength(2);
});

test('a cancelled shift is not an absence', async ({ server, company }) => {
  const { id: shiftId } = await createShift(company);
  await company.supervisor.call(shiftRoutes.cancel, { shiftId });
  await server.advanceTime(15 * MINUTE);
  expect(await listAbsenceNotices(company)).toEqual([]);
});

test('approved leave is not an absence', async ({ server, company }) => {
  await createShift(company, { startsAt: plus(START_TIME, DAY) });
  await decideRequest(company.supervisor, await requestLeave(company.guard, '2027-02-02'));
  await server.advanceTime(DAY + 15 * MINUTE);
  expect(await listAbsenceNotices(company)).toEqual([]);
});
