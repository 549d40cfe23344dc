import { DEVICE_TIME_HEADER } from '@watchround/core/route';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { faceRoutes } from '@watchround/core/routes/faces';
import { memberRoutes } from '@watchround/core/routes/members';
import { moved } from '@watchround/core/rules/geo';
import { HOUR, instantAt, MINUTE } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { createPosition, submitClocking } from '../../../../dev/actions/duty';
import { createStubPhoto } from '../../../../test/support/faceStub';
import { test } from '../../../../test/support/serverTest';
import { createShift } from '../../../../test/support/testServer';

const toHelsinkiInstant = (time, day = '2027-02-01') => instantAt(day, time, 'Europe/Helsinki');

async function clockIn({ guard, post }, { face = 'own', deviceTime, ...overrides } = {}) {
  const { server } = guard;
  const selfieId = await guard.uploadFile(await createStubPhoto(face));
  const input = {
    id: randomUUID(),
    type: 'in',
    at: server.getTime(),
    position: createPosition(post),
    selfieId,
    ...overrides,
  };
  await guard.call(attendanceRoutes.clock, input, {
    [DEVICE_TIME_HEADER]: deviceTime ?? server.getTime(),
  });
  await server.runDueJobs();
  return guard.call(attendanceRoutes.get, { attendanceId: input.id });
}

test.for([
  { distanceM: 104, accuracyM: 5, valid: true, flags: [] },
  { distanceM: 106, accuracyM: 5, valid: false, flags: ['outside_fence'] },
  { distanceM: 500, accuracyM: 17_000, valid: true, flags: ['poor_accuracy'] },
])(
  '$distanceM m away with accuracy $accuracyM m gives valid=$valid',
  async ({ distanceM, accuracyM, ...expected }, { company }) => {
    await createShift(company);
    expect(
      await clockIn(company, {
        position: createPosition(moved(company.post, distanceM), accuracyM),
      }),
    ).toMatchObject(expected);
  },
);

test.for([
  { face: 'own', valid: true, flags: [] },
  { face: 'doubtful', valid: true, flags: ['doubtful_face'] },
  { face: 'other', valid: true, flags: ['other_face'] },
  { face: 'none', valid: false, flags: ['no_face'] },
])('the face $face gives valid=$valid', async ({ face, ...expected }, { company }) => {
  const { admin, guard } = company;
  await admin.call(faceRoutes.add, {
    memberId: guard.id,
    photoId: await admin.uploadFile(await createStubPhoto('own')),
  });
  await createShift(company);
  expect(await clockIn(company, { face })).toMatchObject(expected);
});

test('a mocked position is flagged', async ({ company }) => {
  await createShift(company);
  expect(
    await clockIn(company, { position: { ...createPosition(company.post), mocked: true } }),
  ).toMatchObject({ valid: true, flags: ['mocked_position'] });
});

test('without a shift, the nearest post is used and the record is flagged', async ({ company }) => {
  expect(await clockIn(company)).toMatchObject({
    valid: true,
    postName: 'North Gate',
    flags: ['no_shift'],
  });
});

test('without consent, the record is flagged and has no selfie', async ({ company }) => {
  await company.guard.call(memberRoutes.consent, { faceConsent: false, trackConsent: false });
  expect(await clockIn(company)).toMatchObject({
    selfie: null,
    flags: expect.arrayContaining(['no_consent']),
  });
});

test('a wrong phone clock is corrected and flagged', async ({ server, company }) => {
  await createShift(company);
  server.setTime(toHelsinkiInstant('08:40'));
  const deviceTime = toHelsinkiInstant('07:58');
  expect(await clockIn(company, { at: deviceTime, deviceTime })).toMatchObject({
    at: toHelsinkiInstant('08:40'),
    flags: ['wrong_clock'],
  });
});

test('a record that syncs late keeps its time and is not flagged', async ({ server, company }) => {
  await createShift(company);
  server.setTime(toHelsinkiInstant('08:40'));
  const at = toHelsinkiInstant('07:58');
  expect(await clockIn(company, { at })).toMatchObject({ at, flags: [] });
});

test("a night's clock-out belongs to the clock-in's shift", async ({ server, company }) => {
  const nextDay = '2027-02-02';
  const night = await createShift(company, {
    startsAt: toHelsinkiInstant('18:00'),
    endsAt: toHelsinkiInstant('07:00', nextDay),
  });
  await createShift(company, {
    startsAt: toHelsinkiInstant('14:00', nextDay),
    endsAt: toHelsinkiInstant('20:00', nextDay),
  });
  server.setTime(toHelsinkiInstant('18:30'));
  await submitClocking(company.guard, 'in', company.post);
  server.setTime(toHelsinkiInstant('07:10', nextDay));
  await submitClocking(company.guard, 'out', company.post);

  const { items } = await company.supervisor.call(attendanceRoutes.list, { day: '2027-02-01' });
  expect(items).toMatchObject([
    { type: 'out', shiftId: night.id, workedMs: 12 * HOUR + 40 * MINUTE },
    { type: 'in', shiftId: night.id },
  ]);
});

test('a record that is sent twice concurrently is stored once', async ({
  server,
  company: { guard, post },
}) => {
  const input = {
    id: randomUUID(),
    type: 'in',
    at: server.getTime(),
    position: createPosition(post),
    selfieId: randomUUID(),
  };
  await Promise.all([
    guard.call(attendanceRoutes.clock, input),
    guard.call(attendanceRoutes.clock, input),
  ]);
  expect((await guard.call(attendanceRoutes.mine, {})).records).toHaveLength(1);
});

test('a record waits for its check while the face engine is down', async ({ server, company }) => {
  const getValidity = async () =>
    (await company.guard.call(attendanceRoutes.mine, {})).records[0].valid;
  vi.spyOn(server.runtime.faceEngine, 'read').mockRejectedValueOnce(new Error('engine down'));
  await expect(clockIn(company)).rejects.toThrow('engine down');
  expect(await getValidity()).toBeNull();
  await server.runDueJobs();
  expect(await getValidity()).toBe(true);
});

test('the CSV export keeps a name that looks like a formula as text', async ({ company }) => {
  await company.guard.call(memberRoutes.updateMe, { name: '=1+1', language: 'en' });
  await clockIn(company);
  expect(
    (await company.supervisor.send(attendanceRoutes.exportCsv, { day: '2027-02-01' })).body,
  ).toContain("'=1+1,North Gate,Clock-in,2027-02-01 08:00");
});

test('overlapping shifts are rejected', async ({ company }) => {
  await createShift(company);
  await expect(createShift(company, { startsAt: toHelsinkiInstant('15:59') })).rejects.toThrow(
    'shifts.overlap',
  );
});
