import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { moved } from '@watchround/core/rules/geo';
import { HOUR } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCompany, inviteMember } from '../../../../dev/actions/accounts';
import { createPosition, submitClocking } from '../../../../dev/actions/duty';
import { readFacePhoto } from '../../../../dev/actions/photos';
import { test as serverTest, START_TIME } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const test = serverTest.extend({
  async attendanceId({ company }, provide) {
    await createShift(company);
    await provide(await submitClocking(company.guard, 'in', moved(company.post, 500)));
  },
});

const sendReview = async (reviewer, attendanceId, decision, reason = '') =>
  (await reviewer.send(attendanceRoutes.review, { attendanceId, decision, reason })).statusCode;
const getRecord = (member, attendanceId) => member.call(attendanceRoutes.get, { attendanceId });

test('an accepted record becomes valid, and keeps its flag and its reviewer', async ({
  company,
  attendanceId,
}) => {
  await sendReview(company.supervisor, attendanceId, 'accepted');
  expect(await getRecord(company.guard, attendanceId)).toMatchObject({
    valid: true,
    flags: ['outside_fence'],
    history: [{ actorName: 'Sam Supervisor' }],
  });
});

test('a reviewed record leaves the flagged count', async ({
  company: { supervisor },
  attendanceId,
}) => {
  await sendReview(supervisor, attendanceId, 'accepted');
  expect(await supervisor.call(dispatchRoutes.dashboard, { day: '2027-02-01' })).toMatchObject({
    flagged: 0,
  });
});

test('a rejection needs a reason', async ({ company, attendanceId }) => {
  expect(await sendReview(company.supervisor, attendanceId, 'rejected')).toBe(422);
});

test('a rejection is notified to the guard', async ({ company, attendanceId }) => {
  await sendReview(company.supervisor, attendanceId, 'rejected', 'Not on site');
  expect((await company.guard.call(inboxRoutes.list, {})).items.map(({ link }) => link)).toContain(
    `/duty/${attendanceId}`,
  );
});

test('a guard whose clock-in is rejected counts as absent', async ({
  server,
  company: { supervisor },
  attendanceId,
}) => {
  await server.advanceTime(HOUR);
  await sendReview(supervisor, attendanceId, 'rejected', 'Not on site');
  expect(await supervisor.call(dispatchRoutes.dashboard, { day: '2027-02-01' })).toMatchObject({
    clockedIn: 0,
    lateOrAbsent: 1,
  });
});

test('of two concurrent reviews, one is refused', async ({
  company: { admin, supervisor },
  attendanceId,
}) => {
  const statuses = await Promise.all([
    sendReview(admin, attendanceId, 'accepted'),
    sendReview(supervisor, attendanceId, 'rejected', 'No'),
  ]);
  expect(statuses.sort()).toEqual([200, 409]);
});

test('a later flag needs a new review', async ({ server, company, attendanceId }) => {
  await sendReview(company.supervisor, attendanceId, 'accepted');
  await server.advanceTime(13 * HOUR);
  expect(await getRecord(company.supervisor, attendanceId)).toMatchObject({
    flags: ['outside_fence', 'no_clock_out'],
    canReview: true,
  });
});

test('a late selfie does not undo a rejection', async ({
  server,
  company: { guard, supervisor, post },
}) => {
  const [id, selfieId] = [randomUUID(), randomUUID()];
  await guard.call(attendanceRoutes.clock, {
    id,
    type: 'in',
    at: START_TIME,
    position: createPosition(post),
    selfieId,
  });
  await sendReview(supervisor, id, 'rejected', 'No shift today');
  await guard.uploadFile(await readFacePhoto(), 'photo', selfieId);
  await server.runDueJobs();
  expect(await getRecord(guard, id)).toMatchObject({ face: 'not_enrolled', valid: false });
});

test('a supervisor vouches for a guard who declines face checks', async ({ company }) => {
  const member = await inviteMember(company.admin, 'guard', 'Dee Decliner', { consent: false });
  const attendanceId = await submitClocking(member, 'in', company.post);
  await sendReview(company.supervisor, attendanceId, 'vouched');
  expect(await getRecord(member, attendanceId)).toMatchObject({ valid: true, review: 'vouched' });
});

test('vouching is refused for a record that had a face check', async ({
  company,
  attendanceId,
}) => {
  expect(await sendReview(company.supervisor, attendanceId, 'vouched')).toBe(409);
});

test('a supervisor cannot review their own record', async ({ company: { supervisor, post } }) => {
  expect(
    await sendReview(supervisor, await submitClocking(supervisor, 'in', post), 'accepted', 'Mine'),
  ).toBe(403);
});

test("a sole admin's review of their own record is marked", async ({ server }) => {
  const admin = await createCompany(server);
  const attendanceId = await submitClocking(admin, 'in', { lat: 60, lng: 25 });
  await sendReview(admin, attendanceId, 'accepted', 'Working alone');
  expect((await getRecord(admin, attendanceId)).history.at(-1).text).toBe('approvals.selfReviewed');
});
