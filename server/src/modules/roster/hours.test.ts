import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { memberRoutes } from '@watchround/core/routes/members';
import { rosterRoutes } from '@watchround/core/routes/roster';
import { moved } from '@watchround/core/rules/geo';
import { HOUR, plus } from '@watchround/core/time';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { decideRequest, requestLeave, submitRequest } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const getTimeAfter = (hours) => plus(START_TIME, hours * HOUR);

async function exportHours({ supervisor }, to = '2027-02-01') {
  const { body } = await supervisor.send(rosterRoutes.exportHours, { from: '2027-02-01', to });
  return parse(body, { bom: true, columns: true, cast: true });
}

function clockAfter({ guard, post }, hours, type, distanceM = 0) {
  guard.server.setTime(getTimeAfter(hours));
  return submitClocking(guard, type, moved(post, distanceM));
}

const approveRequest = async ({ supervisor, guard }, details) =>
  decideRequest(supervisor, await submitRequest(guard, details));

test('a night shift counts in full on the day it starts', async ({ company }) => {
  await createShift(company, { startsAt: getTimeAfter(10), endsAt: getTimeAfter(23) });
  await clockAfter(company, 10.5, 'in');
  await clockAfter(company, 23.25, 'out');
  expect(await exportHours(company)).toMatchObject([
    { Name: 'Gia Guard', 'Planned hours': 13, 'Hours worked': 12.75 },
  ]);
});

test.for([
  [null, 0, 8],
  ['accepted', 8, 0],
  ['rejected', 0, 0],
])(
  'an invalid clock-in with the review %s gives %i hours worked and %i awaiting review',
  async ([decision, workedHours, unreviewedHours], { company }) => {
    await createShift(company);
    const attendanceId = await clockAfter(company, 0, 'in', 500);
    await clockAfter(company, 8, 'out');
    if (decision)
      await company.supervisor.call(attendanceRoutes.review, {
        attendanceId,
        decision,
        reason: 'Checked',
      });
    expect(await exportHours(company)).toMatchObject([
      { 'Hours worked': workedHours, 'Hours awaiting review': unreviewedHours },
    ]);
  },
);

test('a missing clock-out adds no hours and is counted', async ({ company }) => {
  await clockAfter(company, 0, 'in');
  expect(await exportHours(company)).toMatchObject([
    { 'Hours worked': 0, 'Clock-ins without a clock-out': 1 },
  ]);
});

test('a corrected clock-out ends only the last part of a split shift', async ({
  server,
  company,
}) => {
  const { id: shiftId } = await createShift(company);
  for (const [hours, type] of [
    [0, 'in'],
    [3, 'out'],
    [4, 'in'],
  ])
    await clockAfter(company, hours, type);
  server.setTime(getTimeAfter(14));
  await approveRequest(company, { kind: 'correction', shiftId, type: 'out', at: getTimeAfter(8) });
  expect(await exportHours(company)).toMatchObject([
    { 'Hours worked': 7, 'Clock-ins without a clock-out': 0 },
  ]);
});

test('two corrections give hours to a shift without records', async ({ server, company }) => {
  const { id: shiftId } = await createShift(company);
  server.setTime(getTimeAfter(9));
  await approveRequest(company, { kind: 'correction', shiftId, type: 'in', at: START_TIME });
  await approveRequest(company, { kind: 'correction', shiftId, type: 'out', at: getTimeAfter(6) });
  expect(await exportHours(company)).toMatchObject([{ 'Hours worked': 6 }]);
});

test('overtime and leave count only inside the period', async ({ company }) => {
  await approveRequest(company, {
    kind: 'overtime',
    startsAt: getTimeAfter(-9),
    endsAt: getTimeAfter(-6.5),
  });
  await decideRequest(
    company.supervisor,
    await requestLeave(company.guard, '2027-02-02', '2027-02-04'),
  );
  expect(await exportHours(company, '2027-02-03')).toMatchObject([
    { 'Approved overtime hours': 1.5, 'Leave days': 2 },
  ]);
});

test('the time of a member who leaves during a shift awaits review', async ({
  server,
  company,
}) => {
  await createShift(company);
  await clockAfter(company, 0, 'in');
  server.setTime(getTimeAfter(3));
  await company.admin.call(memberRoutes.remove, { memberId: company.guard.id });
  expect(await exportHours(company)).toMatchObject([
    { 'Hours awaiting review': 3, 'Clock-ins without a clock-out': 0 },
  ]);
});
