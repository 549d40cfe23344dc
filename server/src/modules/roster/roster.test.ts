import { inboxRoutes } from '@watchround/core/routes/inbox';
import { memberRoutes } from '@watchround/core/routes/members';
import { rosterRoutes } from '@watchround/core/routes/roster';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { DAY, MINUTE, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { decideRequest, requestLeave, submitRequest } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { setLicenceExpiry } from '../../../../test/support/licences';
import { START_TIME, test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const MONDAY = '2027-02-01';
const NEXT_MONDAY = '2027-02-08';

/** By default, night shifts on Tuesday and Sunday of the first week. */
const sendSeries = async ({ supervisor, guard, post }, overrides = {}) =>
  (
    await supervisor.send(rosterRoutes.createSeries, {
      postId: post.id,
      memberId: guard.id,
      day: MONDAY,
      lastDay: '2027-02-07',
      weekdays: [2, 0],
      startTime: '22:00',
      endTime: '06:00',
      ...overrides,
    })
  ).json();
const getWeek = ({ supervisor, post }, day = MONDAY) =>
  supervisor.call(rosterRoutes.getWeek, { postId: post.id, day });
const copyLastWeek = ({ supervisor, post }, day = NEXT_MONDAY) =>
  supervisor.call(rosterRoutes.copyLastWeek, { postId: post.id, day });
const listLateAndAbsent = async ({ supervisor }) =>
  (await supervisor.call(rosterRoutes.listLateAndAbsent, { day: MONDAY })).items.map(
    ({ arrival }) => arrival,
  );
const listUncovered = async ({ supervisor }) =>
  (await supervisor.call(rosterRoutes.listUncovered, {})).items;
const approveLeave = async ({ supervisor, guard }, day) =>
  decideRequest(supervisor, await requestLeave(guard, day));
const removeGuard = ({ admin, guard }) => admin.call(memberRoutes.remove, { memberId: guard.id });

test("a series fills its weekdays, and Sunday's night shift belongs to the week it starts in", async ({
  company,
}) => {
  await sendSeries(company);
  expect((await getWeek(company, '2027-02-07')).shifts).toMatchObject([
    { startsAt: '2027-02-02T20:00:00.000Z', endsAt: '2027-02-03T04:00:00.000Z' },
    { startsAt: '2027-02-07T20:00:00.000Z', endsAt: '2027-02-08T04:00:00.000Z' },
  ]);
});

test('a series gives its member one notice', async ({ company }) => {
  await sendSeries(company);
  expect((await company.guard.call(inboxRoutes.list, {})).items).toMatchObject([
    { params: { count: 2 } },
  ]);
});

test('one overlap refuses the whole series and names its day', async ({ company }) => {
  await createShift(company, { startsAt: '2027-02-07T18:00:00.000Z' });
  expect((await sendSeries(company)).fields).toEqual({
    memberId: '7 Feb 2027: Gia Guard already has a shift at North Gate then',
  });
  expect((await getWeek(company)).shifts).toHaveLength(1);
});

test.for([
  [{ lastDay: '2027-06-01' }, 'lastDay'],
  [{ lastDay: MONDAY }, 'weekdays'],
])('the series %j is refused at %s', async ([overrides, field], { company }) => {
  expect((await sendSeries(company, overrides)).fields).toHaveProperty(field);
});

test('copying last week twice at once adds each shift once', async ({ company }) => {
  await sendSeries(company);
  await Promise.all([copyLastWeek(company), copyLastWeek(company)]);
  expect((await getWeek(company, NEXT_MONDAY)).shifts).toHaveLength(2);
});

test('a copy keeps the wall-clock time across a daylight-saving change', async ({ company }) => {
  await sendSeries(company, { day: '2027-03-23', lastDay: '2027-03-23' });
  await copyLastWeek(company, '2027-03-29');
  expect((await getWeek(company, '2027-03-29')).shifts).toMatchObject([
    { startsAt: '2027-03-30T19:00:00.000Z' },
  ]);
});

test('a copy skips and reports a shift during leave', async ({ company }) => {
  await sendSeries(company);
  await approveLeave(company, '2027-02-09');
  expect(await copyLastWeek(company)).toMatchObject({
    shiftCount: 1,
    skipped: [{ text: 'shifts.onLeave' }],
  });
});

test("a copy skips and reports a leaver's shift", async ({ company }) => {
  await createShift(company);
  await removeGuard(company);
  expect(await copyLastWeek(company)).toMatchObject({
    shiftCount: 0,
    skipped: [{ text: 'people.hasLeft' }],
  });
});

test('the roster shows leave and the shift that it uncovers', async ({ company }) => {
  await sendSeries(company);
  await approveLeave(company, '2027-02-02');
  expect(await getWeek(company)).toMatchObject({
    leave: [{ memberName: 'Gia Guard' }],
    shifts: [{ isUncovered: true }, { isUncovered: false }],
  });
});

test("a leaver's shift is uncovered until someone takes it", async ({ company }) => {
  const { id: shiftId } = await createShift(company, { startsAt: plus(START_TIME, DAY) });
  await removeGuard(company);
  expect(await listUncovered(company)).toMatchObject([{ id: shiftId, isVacated: true }]);
  await company.supervisor.call(shiftRoutes.cover, { shiftId, memberId: company.secondGuard.id });
  expect((await getWeek(company)).shifts).toMatchObject([
    { memberName: 'Otto Other', isUncovered: false },
  ]);
});

test('a replacement does not inherit the clock-in of the guard on leave', async ({ company }) => {
  const { id: shiftId } = await createShift(company);
  await submitClocking(company.guard, 'in', company.post);
  await approveLeave(company, MONDAY);
  await company.supervisor.call(shiftRoutes.cover, { shiftId, memberId: company.secondGuard.id });
  expect((await getWeek(company)).shifts).toMatchObject([
    { memberName: 'Otto Other', arrivedAt: null },
  ]);
});

test("a leaver's shift can be removed from the roster", async ({ company }) => {
  const { id: shiftId } = await createShift(company, { startsAt: plus(START_TIME, DAY) });
  await removeGuard(company);
  await company.supervisor.call(shiftRoutes.cancel, { shiftId });
  expect(await listUncovered(company)).toEqual([]);
});

test.for([
  [5, false, []],
  [6, false, ['absent']],
  [5, true, []],
  [6, true, ['late']],
])(
  'after %i minutes, with a clock-in: %s, the list holds %j',
  async ([minutes, hasClockIn, expectedArrivals], { server, company }) => {
    await createShift(company);
    await server.advanceTime(minutes * MINUTE);
    if (hasClockIn) await submitClocking(company.guard, 'in', company.post);
    expect(await listLateAndAbsent(company)).toEqual(expectedArrivals);
  },
);

test('a guard on leave is not absent', async ({ server, company }) => {
  await createShift(company);
  await approveLeave(company, MONDAY);
  await server.advanceTime(30 * MINUTE);
  expect(await listLateAndAbsent(company)).toEqual([]);
});

test('an approved correction clears an absence', async ({ server, company }) => {
  const { id: shiftId } = await createShift(company);
  await server.advanceTime(30 * MINUTE);
  await decideRequest(
    company.supervisor,
    await submitRequest(company.guard, { kind: 'correction', shiftId, type: 'in', at: START_TIME }),
  );
  expect(await listLateAndAbsent(company)).toEqual([]);
});

test('a correction to a later time makes a punctual clock-in late', async ({ server, company }) => {
  const { id: shiftId } = await createShift(company);
  await submitClocking(company.guard, 'in', company.post);
  await server.advanceTime(30 * MINUTE);
  const at = server.getTime();
  await decideRequest(
    company.supervisor,
    await submitRequest(company.guard, { kind: 'correction', shiftId, type: 'in', at }),
  );
  expect(await listLateAndAbsent(company)).toEqual(['late']);
});

test("shifts after the licence's last day are marked", async ({ company }) => {
  await sendSeries(company);
  await setLicenceExpiry(company.guard, '2027-02-02');
  expect((await getWeek(company)).shifts.map((shift) => shift.hasExpiredLicence)).toEqual([
    false,
    true,
  ]);
});
