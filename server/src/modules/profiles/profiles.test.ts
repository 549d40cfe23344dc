import { feedbackRoutes } from '@watchround/core/routes/feedback';
import { faceRoutes } from '@watchround/core/routes/faces';
import { memberRoutes } from '@watchround/core/routes/members';
import { profileRoutes } from '@watchround/core/routes/profiles';
import { expect } from 'vitest';
import { createCompany } from '../../../../dev/actions/accounts';
import { addPhoneNumber } from '../../../../dev/actions/cards';
import { submitClocking } from '../../../../dev/actions/duty';
import { raiseSos } from '../../../../dev/actions/emergency';
import { reportIncident } from '../../../../dev/actions/patrol';
import { readFacePhoto } from '../../../../dev/actions/photos';
import { LICENCE_NO, setLicenceExpiry } from '../../../../test/support/licences';
import { test as serverTest } from '../../../../test/support/serverTest';

const getCode = async (member) =>
  (await member.call(profileRoutes.getCode, { memberId: member.id })).id;

const test = serverTest.extend({
  profileCodeId: async ({ company }, provide) => provide(await getCode(company.guard)),
  outsider: async ({ server }, provide) =>
    provide(await createCompany(server, { name: 'Mall Services', adminName: 'Olli Outsider' })),
});

const sendPraise = async (author, profileCodeId) =>
  (
    await author.send(profileRoutes.giveFeedback, {
      profileCodeId,
      kind: 'praise',
      text: 'Very helpful',
    })
  ).statusCode;

test("another company's user gets the record and no contact or ID data", async ({
  company: { guard, post },
  outsider,
  profileCodeId,
}) => {
  await addPhoneNumber(guard, '+358401234567');
  await submitClocking(guard, 'in', post);
  await reportIncident(guard);
  await raiseSos(guard);
  expect(await outsider.call(profileRoutes.get, { profileCodeId })).toEqual({
    name: 'Gia Guard',
    companyName: 'Harbour Guard',
    canGiveFeedback: true,
    record: {
      photo: null,
      licenceStatus: 'none',
      dutyYears: 0,
      score: 100,
      shiftCount: 1,
      patrolCount: 0,
      incidentCount: 1,
      rewardCount: 0,
    },
  });
});

test.for([
  ['2024-02-01', 3],
  ['2024-02-02', 2],
])(
  'a member hired on %s has %i duty years',
  async ([hiredOn, dutyYears], { server, outsider, profileCodeId }) => {
    await server.querySql('update members set hired_on = $1', [hiredOn]);
    expect((await outsider.call(profileRoutes.get, { profileCodeId })).record).toMatchObject({
      dutyYears,
    });
  },
);

test("another company's user can open the photo", async ({
  company: { admin, guard },
  outsider,
  profileCodeId,
}) => {
  await admin.call(faceRoutes.add, {
    memberId: guard.id,
    photoId: await admin.uploadFile(await readFacePhoto()),
  });
  const { record } = await outsider.call(profileRoutes.get, { profileCodeId });
  expect((await outsider.inject({ url: record.photo.url })).headers['content-type']).toMatch(
    /^image/,
  );
});

test('only the new code works after a replacement', async ({
  company: { admin, guard },
  profileCodeId,
}) => {
  const { id } = await admin.call(profileRoutes.replaceCode, { memberId: guard.id });
  expect((await admin.send(profileRoutes.get, { profileCodeId })).statusCode).toBe(404);
  expect(await admin.call(profileRoutes.get, { profileCodeId: id })).toMatchObject({
    name: 'Gia Guard',
  });
});

test('a leaver shows as no longer employed', async ({
  company: { admin, guard },
  outsider,
  profileCodeId,
}) => {
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect(await outsider.call(profileRoutes.get, { profileCodeId })).toMatchObject({
    name: 'Gia Guard',
    record: null,
    canGiveFeedback: false,
  });
});

test("a guard cannot read a colleague's code", async ({ company: { guard, secondGuard } }) => {
  expect((await secondGuard.send(profileRoutes.getCode, { memberId: guard.id })).statusCode).toBe(
    404,
  );
});

test("another company's feedback reaches the guard's supervisor", async ({
  company,
  outsider,
  profileCodeId,
}) => {
  await sendPraise(outsider, profileCodeId);
  const [{ id }] = (await company.supervisor.call(feedbackRoutes.list, {})).items;
  expect(await company.supervisor.call(feedbackRoutes.get, { feedbackId: id })).toMatchObject({
    state: 'pending',
    authorName: 'Olli Outsider · Mall Services',
  });
});

test('a guard cannot praise themselves', async ({ company, profileCodeId }) => {
  expect(await sendPraise(company.guard, profileCodeId)).toBe(422);
});

test('the fourth feedback on one profile in a day is refused', async ({
  outsider,
  profileCodeId,
}) => {
  const statuses = [];
  for (let count = 0; count < 4; count++) statuses.push(await sendPraise(outsider, profileCodeId));
  expect(statuses).toEqual([200, 200, 200, 429]);
});

test("an author's eleventh feedback in a day is refused", async ({
  company: { admin, supervisor, guard, secondGuard },
  outsider,
}) => {
  const codes = await Promise.all([admin, supervisor, guard, secondGuard].map(getCode));
  const statuses = [];
  for (let count = 0; count < 11; count++)
    statuses.push(await sendPraise(outsider, codes[count % codes.length]));
  expect(statuses).toEqual([...Array(10).fill(200), 429]);
});

test('an expired licence shows without its number', async ({
  company,
  outsider,
  profileCodeId,
}) => {
  await setLicenceExpiry(company.guard, '2027-01-31');
  const { body } = await outsider.send(profileRoutes.get, { profileCodeId });
  expect(JSON.parse(body).record.licenceStatus).toBe('expired');
  expect(body).not.toContain(LICENCE_NO);
});
