import { incidentRoutes } from '@watchround/core/routes/incidents';
import { HOUR } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { reportIncident } from '../../../../dev/actions/patrol';
import { drawScenePhoto } from '../../../../dev/actions/photos';
import { test } from '../../../../test/support/serverTest';

const photo = await drawScenePhoto();
const getPhotoUrl = async (member, incidentId) =>
  (await member.call(incidentRoutes.get, { incidentId })).media[0].url;

test('a photo can be uploaded after its record', async ({ server, company: { guard } }) => {
  const photoId = randomUUID();
  const incidentId = await reportIncident(guard, { photoIds: [photoId] });
  expect(await getPhotoUrl(guard, incidentId)).toBeNull();
  await guard.uploadFile(photo, 'photo', photoId);
  expect((await server.app.inject(await getPhotoUrl(guard, incidentId))).rawPayload).toEqual(photo);
});

test('a second upload under the same id does not replace the file', async ({
  server,
  company: { guard },
}) => {
  const photoId = await guard.uploadFile(photo);
  await guard.uploadFile(await drawScenePhoto(1), 'photo', photoId);
  const url = await getPhotoUrl(guard, await reportIncident(guard, { photoIds: [photoId] }));
  expect((await server.app.inject(url)).rawPayload).toEqual(photo);
});

test('a signed address expires', async ({ server, company: { guard } }) => {
  const url = await getPhotoUrl(
    guard,
    await reportIncident(guard, { photoIds: [await guard.uploadFile(photo)] }),
  );
  await server.advanceTime(HOUR);
  expect((await server.app.inject(url)).statusCode).toBe(404);
});

test('a media key alone opens nothing', async ({ company: { guard } }) => {
  expect((await guard.inject({ url: `/media/${await guard.uploadFile(photo)}` })).statusCode).toBe(
    404,
  );
});

test("a member cannot attach a colleague's upload", async ({ company: { guard, secondGuard } }) => {
  await expect(
    reportIncident(secondGuard, { photoIds: [await guard.uploadFile(photo)] }),
  ).rejects.toThrow('error.notFound');
});

test.for([
  ['media.not.photo', Buffer.from('<html></html>')],
  ['media.damaged', photo.subarray(0, 900)],
  ['media.tooLarge', Buffer.alloc(15.5 * 2 ** 20)],
])('a bad photo is rejected with %s', async ([code, bytes], { company: { guard } }) => {
  expect((await guard.sendFile(bytes)).json()).toMatchObject({ code });
});
