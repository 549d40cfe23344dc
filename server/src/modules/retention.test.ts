import { incidentRoutes } from '@watchround/core/routes/incidents';
import { retentionRoutes } from '@watchround/core/routes/retention';
import { DAY, HOUR } from '@watchround/core/time';
import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import { sendPosition, submitClocking } from '../../../dev/actions/duty';
import { reportIncident } from '../../../dev/actions/patrol';
import { drawScenePhoto } from '../../../dev/actions/photos';
import { START_TIME, test } from '../../../test/support/serverTest';

const listPointTimes = async (server) =>
  (await server.querySql('select at from track_points')).map(({ at }) => at.toISOString());
const countFiles = async (server) =>
  (await readdir(server.options.mediaDirectory, { recursive: true, withFileTypes: true })).filter(
    (entry) => entry.isFile(),
  ).length;

async function recordPoint({ guard, post }) {
  await submitClocking(guard, 'in', post);
  await sendPosition(guard, post);
}

test('tracks are kept for 180 days by default', async ({ server, company }) => {
  await recordPoint(company);
  await server.advanceTime(179 * DAY);
  expect(await listPointTimes(server)).toEqual([START_TIME]);
  await server.advanceTime(2 * DAY);
  expect(await listPointTimes(server)).toEqual([]);
});

test("the company's retention period applies", async ({ server, company }) => {
  await company.admin.call(retentionRoutes.update, { trackRetentionDays: 30 });
  await recordPoint(company);
  await server.advanceTime(31 * DAY);
  expect(await listPointTimes(server)).toEqual([]);
});

test('points around an incident outlive the retention period', async ({ server, company }) => {
  await recordPoint(company);
  await reportIncident(company.guard);
  await server.advanceTime(2 * HOUR);
  await sendPosition(company.guard, company.post);
  await server.advanceTime(200 * DAY);
  expect(await listPointTimes(server)).toEqual([START_TIME]);
});

test('only unclaimed uploads are deleted', async ({ server, company: { guard } }) => {
  await guard.uploadFile(await drawScenePhoto(1));
  await reportIncident(guard, { photoIds: [await guard.uploadFile(await drawScenePhoto(2))] });
  await server.advanceTime(8 * DAY);
  expect(await countFiles(server)).toBe(1);
});

test('a deleted upload can be sent again under its id', async ({ server, company: { guard } }) => {
  const photo = await drawScenePhoto();
  const photoId = await guard.uploadFile(photo);
  await server.advanceTime(8 * DAY);
  const incidentId = await reportIncident(guard, { photoIds: [photoId] });
  await guard.uploadFile(photo, 'photo', photoId);
  const { media } = await guard.call(incidentRoutes.get, { incidentId });
  expect((await server.app.inject(media[0].url)).rawPayload).toEqual(photo);
});
