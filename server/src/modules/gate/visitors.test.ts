import { faceRoutes } from '@watchround/core/routes/faces';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { postRoutes } from '@watchround/core/routes/posts';
import { visitorDetails, visitorRoutes } from '@watchround/core/routes/visitors';
import { HOUR, MINUTE, plus } from '@watchround/core/time';
import { describe, expect } from 'vitest';
import { checkInVisitor } from '../../../../dev/actions/gate';
import { createStubPhoto } from '../../../../test/support/faceStub';
import { START_TIME, test as serverTest } from '../../../../test/support/serverTest';
import { inCompany } from '../../platform/context';
import { listVisitorsInside } from './visitors';

const MS_UNTIL_MIDNIGHT = 16 * HOUR;

const test = serverTest.extend({
  visitorId: async ({ company: { admin, post } }, provide) =>
    provide(await checkInVisitor(admin, post.id)),
});

const getVisitor = (member, visitorId) => member.call(visitorRoutes.get, { visitorId });
const uploadFace = async (member, face) => member.uploadFile(await createStubPhoto(face));

describe('register', () => {
  test.for([
    ['0042', '0042'],
    ['４０２ｘ', '402X'],
    [' 40 2x', '402X'],
    ['X402', undefined],
    ['402', undefined],
  ])('idLast4 "%s" parses to %s', ([input, expected]) => {
    expect(visitorDetails.shape.idLast4.safeParse(input).data).toBe(expected);
  });

  test('a repeated check-in is stored once', async ({ company: { admin, post }, visitorId }) => {
    await checkInVisitor(admin, post.id, { id: visitorId });
    expect((await admin.call(visitorRoutes.list, { postId: post.id })).items).toHaveLength(1);
  });

  test('a repeated check-out keeps the first time', async ({
    server,
    company: { admin },
    visitorId,
  }) => {
    await admin.call(visitorRoutes.checkOut, { visitorId });
    await server.advanceTime(HOUR);
    await admin.call(visitorRoutes.checkOut, { visitorId });
    expect((await getVisitor(admin, visitorId)).outAt).toBe(START_TIME);
  });

  test('listVisitorsInside omits those who left', async ({
    server,
    company: { admin, post },
    visitorId,
  }) => {
    await checkInVisitor(admin, post.id, { name: 'Still Here' });
    await admin.call(visitorRoutes.checkOut, { visitorId });
    expect(
      await inCompany(server.runtime, admin.companyId, (ctx) => listVisitorsInside(ctx, post.id)),
    ).toMatchObject([{ name: 'Still Here' }]);
  });

  test('the history is searchable by ID', async ({ company: { admin, post }, visitorId }) => {
    await checkInVisitor(admin, post.id, { idLast4: '9999' });
    expect(
      (await admin.call(visitorRoutes.list, { postId: post.id, search: '402x' })).items,
    ).toMatchObject([{ id: visitorId }]);
  });

  test("yesterday's visitor counts as inside, and not as checked in today", async ({
    server,
    company: { admin, post },
  }) => {
    await checkInVisitor(admin, post.id);
    await server.advanceTime(MS_UNTIL_MIDNIGHT);
    expect(await admin.call(visitorRoutes.getCounts, { postId: post.id })).toEqual({
      checkedIn: 0,
      checkedOut: 0,
      inside: 1,
      flagged: 1,
    });
  });
});

describe('midnight', () => {
  test('a visitor who leaves at 23:59 is not flagged', async ({
    server,
    company: { admin },
    visitorId,
  }) => {
    await server.advanceTime(MS_UNTIL_MIDNIGHT - MINUTE);
    await admin.call(visitorRoutes.checkOut, { visitorId });
    await server.advanceTime(HOUR);
    expect((await getVisitor(admin, visitorId)).isFlagged).toBe(false);
  });

  test('supervisors are notified of a flagged visitor', async ({
    server,
    company: { supervisor },
    visitorId,
  }) => {
    await server.advanceTime(MS_UNTIL_MIDNIGHT);
    expect((await supervisor.call(inboxRoutes.list, {})).items).toMatchObject([
      { link: `/gate/${visitorId}` },
    ]);
  });

  test('a visitor who leaves after a midnight outage is still flagged', async ({
    server,
    company: { admin },
    visitorId,
  }) => {
    server.setTime(plus(START_TIME, MS_UNTIL_MIDNIGHT + 3 * HOUR));
    await admin.call(visitorRoutes.checkOut, { visitorId });
    await server.runDueJobs();
    expect((await getVisitor(admin, visitorId)).isFlagged).toBe(true);
  });
});

describe('face matching', () => {
  async function matchFace(member, postId, face) {
    const photoId = await uploadFace(member, face);
    return (await member.call(visitorRoutes.matchFace, { postId, photoId, hasFaceConsent: true }))
      .match;
  }

  async function registerVisit({ admin, post }, hasFaceConsent) {
    const photoId = await uploadFace(admin, 'own');
    await checkInVisitor(admin, post.id, { photoId, hasFaceConsent });
    await admin.server.runDueJobs();
    return photoId;
  }

  test('offers the details of an earlier visit', async ({ company }) => {
    await registerVisit(company, true);
    expect(await matchFace(company.admin, company.post.id, 'own')).toEqual({
      source: 'visitor',
      details: { name: 'Wei Chen', idLast4: '402X', host: 'Reception', purpose: 'Delivery' },
    });
  });

  test('offers only the name of a member of staff', async ({ company: { admin, guard, post } }) => {
    await admin.call(faceRoutes.add, {
      memberId: guard.id,
      photoId: await uploadFace(admin, 'own'),
    });
    expect(await matchFace(admin, post.id, 'own')).toEqual({
      source: 'staff',
      details: { name: 'Gia Guard' },
    });
  });

  test('offers no doubtful match', async ({ company }) => {
    await registerVisit(company, true);
    expect(await matchFace(company.admin, company.post.id, 'doubtful')).toBeNull();
  });

  test('skips a visit without consent', async ({ company }) => {
    await registerVisit(company, false);
    expect(await matchFace(company.admin, company.post.id, 'own')).toBeNull();
  });

  test("skips another post's visitors", async ({ company }) => {
    await registerVisit(company, true);
    const otherPost = await company.admin.call(postRoutes.create, {
      name: 'South Gate',
      place: company.post,
      radiusM: 50,
    });
    expect(await matchFace(company.admin, otherPost.id, 'own')).toBeNull();
  });

  test('is refused without consent', async ({ company: { admin, post } }) => {
    const input = {
      postId: post.id,
      photoId: await uploadFace(admin, 'own'),
      hasFaceConsent: false,
    };
    expect((await admin.send(visitorRoutes.matchFace, input)).statusCode).toBe(400);
  });

  test('is refused for a photo that belongs to a record', async ({ company }) => {
    const input = {
      postId: company.post.id,
      photoId: await registerVisit(company, false),
      hasFaceConsent: true,
    };
    expect((await company.admin.send(visitorRoutes.matchFace, input)).statusCode).toBe(404);
  });

  test('asks for a retake of a photo without a face', async ({ company: { admin, post } }) => {
    await expect(matchFace(admin, post.id, 'none')).rejects.toThrow('faces.retake.no_face');
  });
});
