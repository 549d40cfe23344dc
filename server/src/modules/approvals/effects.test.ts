import { approvalRoutes } from '@watchround/core/routes/approvals';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { memberRoutes } from '@watchround/core/routes/members';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { DAY, HOUR, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, requestLeave, submitRequest } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';
import { inCompany } from '../../platform/context';
import { listApprovedCorrections, listApprovedOvertime } from './periods';

const TOMORROW = '2027-02-02';
const TOMORROW_START = plus(START_TIME, DAY);
const listShifts = async ({ supervisor }, day = TOMORROW) =>
  (await supervisor.call(shiftRoutes.list, { day })).items;
const queryToday = (member, listRows) =>
  inCompany(member.server.runtime, member.companyId, (ctx) =>
    listRows(ctx, { from: START_TIME, to: TOMORROW_START }),
  );

async function uncoverShift(company) {
  const shift = await createShift(company, { startsAt: TOMORROW_START });
  const approvalId = await requestLeave(company.guard, TOMORROW);
  await decideRequest(company.supervisor, approvalId);
  return { shiftId: shift.id, approvalId };
}

const listRestWarnings = async (member, approvalId) =>
  (await member.call(approvalRoutes.get, { approvalId })).restWarnings;

async function requestSwap(company, colleagueShiftStart = plus(TOMORROW_START, DAY)) {
  const { guard, secondGuard } = company;
  const shift = await createShift(company, { startsAt: TOMORROW_START });
  const colleagueShift = await createShift(company, {
    member: secondGuard,
    startsAt: colleagueShiftStart,
  });
  return submitRequest(guard, {
    kind: 'swap',
    shiftId: shift.id,
    colleagueId: secondGuard.id,
    colleagueShiftId: colleagueShift.id,
  });
}

test('the approver sees the shifts that a leave would uncover', async ({ company }) => {
  await createShift(company);
  const { id } = await createShift(company, { startsAt: TOMORROW_START });
  const approvalId = await requestLeave(company.guard, TOMORROW);
  expect((await company.supervisor.call(approvalRoutes.get, { approvalId })).shifts).toMatchObject([
    { id, isUncovered: false },
  ]);
});

test('approved leave marks its shifts as uncovered', async ({ company }) => {
  await uncoverShift(company);
  expect(await listShifts(company)).toMatchObject([{ isUncovered: true }]);
  expect((await company.guard.call(attendanceRoutes.mine, {})).shifts).toEqual([]);
});

test('a colleague can be assigned to an uncovered shift', async ({ company }) => {
  const { shiftId } = await uncoverShift(company);
  await company.supervisor.call(shiftRoutes.cover, { shiftId, memberId: company.secondGuard.id });
  expect(await listShifts(company)).toMatchObject([
    { memberId: company.secondGuard.id, isUncovered: false },
  ]);
});

test('withdrawing approved leave restores its shifts', async ({ company }) => {
  const { approvalId } = await uncoverShift(company);
  await company.guard.call(approvalRoutes.withdraw, { approvalId });
  expect(await listShifts(company)).toMatchObject([{ isUncovered: false }]);
});

test('no shift can be planned during approved leave', async ({ company }) => {
  await decideRequest(company.supervisor, await requestLeave(company.guard, TOMORROW));
  await expect(createShift(company, { startsAt: TOMORROW_START })).rejects.toThrow(
    'shifts.onLeave',
  );
});

test('overlapping leave is refused', async ({ company: { guard } }) => {
  await requestLeave(guard, '2027-02-10', '2027-02-12');
  await expect(requestLeave(guard, '2027-02-12', '2027-02-14')).rejects.toThrow(
    'approvals.overlap',
  );
});

test('nobody can approve a swap before the colleague agrees', async ({ company }) => {
  await expect(decideRequest(company.admin, await requestSwap(company))).rejects.toThrow('403');
});

test('a listed swap names the colleague', async ({ company }) => {
  await requestSwap(company);
  expect((await company.guard.call(approvalRoutes.list, { view: 'mine' })).items).toMatchObject([
    { colleagueName: 'Otto Other' },
  ]);
});

test('an approved swap exchanges the shifts', async ({ company }) => {
  const approvalId = await requestSwap(company);
  await decideRequest(company.secondGuard, approvalId);
  await decideRequest(company.supervisor, approvalId);
  expect(await listShifts(company)).toMatchObject([{ memberId: company.secondGuard.id }]);
  expect(await listShifts(company, '2027-02-03')).toMatchObject([{ memberId: company.guard.id }]);
});

test.for([
  [
    'rejected',
    ({ supervisor }, approvalId) => decideRequest(supervisor, approvalId, 'rejected', 'No'),
  ],
  ['withdrawn', ({ guard }, approvalId) => guard.call(approvalRoutes.withdraw, { approvalId })],
])('a colleague who agreed is told that the swap was %s', async ([, closeRequest], { company }) => {
  const approvalId = await requestSwap(company);
  await decideRequest(company.secondGuard, approvalId);
  await closeRequest(company, approvalId);
  const { items } = await company.secondGuard.call(inboxRoutes.list, {});
  expect(items.map(({ text }) => text)).toContain('approvals.notice.swapStopped');
});

test('a swap that would double-book a member is refused', async ({ company }) => {
  const approvalId = await requestSwap(company);
  await decideRequest(company.secondGuard, approvalId);
  await createShift(company, { startsAt: plus(TOMORROW_START, DAY + HOUR) });
  await expect(decideRequest(company.supervisor, approvalId)).rejects.toThrow('shifts.overlap');
  expect(await listShifts(company)).toMatchObject([{ memberId: company.guard.id }]);
});

test.for(['secondGuard', 'supervisor'])(
  'the %s is warned of both members whom a swap leaves without a rest',
  async (reader, { company }) => {
    const approvalId = await requestSwap(company);
    await createShift(company, { startsAt: plus(TOMORROW_START, DAY + 8 * HOUR) });
    await createShift(company, {
      member: company.secondGuard,
      startsAt: plus(TOMORROW_START, -10 * HOUR),
    });
    expect(await listRestWarnings(company[reader], approvalId)).toMatchObject([
      { memberName: 'Gia Guard', workedMs: 16 * HOUR, longestBreakMs: 0 },
      { memberName: 'Otto Other', workedMs: 16 * HOUR, longestBreakMs: 2 * HOUR },
    ]);
  },
);

test('the shift that a member gives up causes no rest warning', async ({ company }) => {
  const approvalId = await requestSwap(company, plus(TOMORROW_START, 8 * HOUR));
  expect(await listRestWarnings(company.secondGuard, approvalId)).toEqual([]);
});

test('a shift that leave uncovers causes no rest warning', async ({ company }) => {
  const approvalId = await requestSwap(company);
  await createShift(company, { startsAt: plus(TOMORROW_START, 15 * HOUR) });
  await createShift(company, {
    member: company.secondGuard,
    startsAt: plus(TOMORROW_START, -10 * HOUR),
  });
  await decideRequest(company.supervisor, await requestLeave(company.secondGuard, '2027-02-01'));
  expect(await listRestWarnings(company.supervisor, approvalId)).toMatchObject([
    { memberName: 'Gia Guard' },
  ]);
});

test('a rejected swap has no rest warning', async ({ company }) => {
  const approvalId = await requestSwap(company);
  await createShift(company, { startsAt: plus(TOMORROW_START, DAY + 8 * HOUR) });
  await decideRequest(company.secondGuard, approvalId, 'rejected', 'No');
  expect(await listRestWarnings(company.guard, approvalId)).toEqual([]);
});

test('a swap closes when the colleague leaves the company', async ({ company }) => {
  const approvalId = await requestSwap(company);
  await company.admin.call(memberRoutes.remove, { memberId: company.secondGuard.id });
  expect((await company.guard.call(approvalRoutes.get, { approvalId })).state).toBe('withdrawn');
});

test('an approved correction stands beside the original record', async ({ server, company }) => {
  const { guard, supervisor, post } = company;
  const shift = await createShift(company);
  await server.advanceTime(HOUR);
  const attendanceId = await submitClocking(guard, 'in', post);
  const approvalId = await submitRequest(guard, {
    kind: 'correction',
    shiftId: shift.id,
    type: 'in',
    at: START_TIME,
  });
  await decideRequest(supervisor, approvalId);
  expect(await guard.call(attendanceRoutes.get, { attendanceId })).toMatchObject({
    at: plus(START_TIME, HOUR),
    correction: { approvalId, at: START_TIME },
  });
});

test('a correction without an original record is listed for its period', async ({ company }) => {
  const details = { shiftId: (await createShift(company)).id, type: 'in', at: START_TIME };
  await decideRequest(
    company.supervisor,
    await submitRequest(company.guard, { kind: 'correction', ...details }),
  );
  expect(await queryToday(company.guard, listApprovedCorrections)).toMatchObject([details]);
});

test('overtime is listed for its period once it is approved', async ({
  company: { guard, supervisor },
}) => {
  const period = { startsAt: START_TIME, endsAt: plus(START_TIME, HOUR) };
  const approvalId = await submitRequest(guard, { kind: 'overtime', ...period });
  expect(await queryToday(guard, listApprovedOvertime)).toEqual([]);
  await decideRequest(supervisor, approvalId);
  expect(await queryToday(guard, listApprovedOvertime)).toMatchObject([period]);
});
