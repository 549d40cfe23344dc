import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { moved } from '@watchround/core/rules/geo';
import { HOUR, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, submitRequest } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { listNoticesByText } from '../../../../test/support/patrolFixtures';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const day = '2027-02-01';
const SHIFT_END = plus(START_TIME, 8 * HOUR);

/** The guard clocks in, never clocks out, and requests a correction after `delayMs`. */
async function requestCorrection(company, { location = company.post, delayMs = 13 * HOUR } = {}) {
  const { guard } = company;
  const { id: shiftId } = await createShift(company);
  await submitClocking(guard, 'in', location);
  await guard.server.advanceTime(delayMs);
  return submitRequest(guard, { kind: 'correction', type: 'out', shiftId, at: SHIFT_END });
}

const countFlaggedRecords = async ({ supervisor }) => ({
  list: (await supervisor.call(attendanceRoutes.list, { day, flagged: true })).items.length,
  dashboard: (await supervisor.call(dispatchRoutes.dashboard, { day })).flagged,
});

test('an approved clock-out stands beside the original flag', async ({ company }) => {
  const approvalId = await requestCorrection(company);
  await decideRequest(company.supervisor, approvalId);
  expect((await company.guard.call(attendanceRoutes.mine, {})).records).toMatchObject([
    {
      flags: ['no_clock_out'],
      correction: null,
      clockOutCorrection: { approvalId, at: SHIFT_END },
    },
  ]);
});

test('a missing clock-out needs review until its correction is approved', async ({ company }) => {
  const approvalId = await requestCorrection(company);
  expect(await countFlaggedRecords(company)).toEqual({ list: 1, dashboard: 1 });
  await decideRequest(company.supervisor, approvalId);
  expect(await countFlaggedRecords(company)).toEqual({ list: 0, dashboard: 0 });
});

test('another flag of a corrected record still needs review', async ({ company }) => {
  const location = moved(company.post, 1000);
  await decideRequest(company.supervisor, await requestCorrection(company, { location }));
  expect(await countFlaggedRecords(company)).toEqual({ list: 1, dashboard: 1 });
});

test('the CSV describes a missing clock-out as corrected', async ({ company }) => {
  await decideRequest(company.supervisor, await requestCorrection(company));
  expect((await company.supervisor.send(attendanceRoutes.exportCsv, { day })).body).toContain(
    'Clock-out corrected to 2027-02-01 16:00',
  );
});

test('a clock-out that is corrected before it is overdue raises no notification', async ({
  server,
  company,
}) => {
  const { guard, supervisor } = company;
  await decideRequest(supervisor, await requestCorrection(company, { delayMs: 9 * HOUR }));
  await server.advanceTime(4 * HOUR);
  expect(await listNoticesByText(guard, 'attendance.missingClockOutNotice')).toEqual([]);
  expect(await listNoticesByText(supervisor, 'attendance.flagNotice')).toEqual([]);
});
