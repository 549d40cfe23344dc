import { cameraRoutes } from '@watchround/core/routes/cameras';
import { meetingRoomRoutes } from '@watchround/core/routes/meetings';
import { memberRoutes } from '@watchround/core/routes/members';
import { MINUTE } from '@watchround/core/time';
import Fastify from 'fastify';
import { expect } from 'vitest';
import { joinMeeting, scheduleMeeting } from '../../../../dev/actions/meetings';
import { ApiClient } from '../../../../dev/server/apiClient';
import { START_TIME, test as unconfiguredTest } from '../../../../test/support/serverTest';
import { createTestServer } from '../../../../test/support/testServer';

const createCamera = ({ admin, post }) =>
  admin.call(cameraRoutes.create, { name: 'Yard', postId: post.id });
const getFirstCamera = async (member) => (await member.call(cameraRoutes.list, {})).items[0];
const getStreamPath = (url) => new URL(url).pathname.slice(1).replace('/index.m3u8', '');

/** Sends the request that MediaMTX sends when a client opens `url`. */
async function getAuthorizationStatus(server, action, url, path = getStreamPath(url)) {
  const { password, search } = new URL(url);
  return (
    await new ApiClient(server).send(cameraRoutes.authorize, {
      action,
      path,
      password,
      query: search.slice(1),
    })
  ).statusCode;
}

const test = unconfiguredTest.extend({
  async mediaApi({}, provide) {
    const items = [];
    const app = Fastify({ forceCloseConnections: true }).get('/v3/paths/list', async () => ({
      items,
    }));
    await provide({ app, items, url: await app.listen({ host: '127.0.0.1', port: 0 }) });
    await app.close();
  },
  async server({ mediaApi }, provide) {
    const environment = {
      MEDIAMTX_API_URL: mediaApi.url,
      MEDIAMTX_HLS_URL: mediaApi.url,
      MEDIAMTX_PUBLISH_URL: mediaApi.url.replace('http', 'rtsp'),
    };
    const server = await createTestServer({ startTime: START_TIME, environment });
    await provide(server);
    await server.stop();
  },
  async liveCamera({ company, mediaApi }, provide) {
    const { publishUrl } = await createCamera(company);
    mediaApi.items.push({ name: getStreamPath(publishUrl), ready: true });
    await provide({ publishUrl, ...(await getFirstCamera(company.supervisor)) });
  },
});

unconfiguredTest('without MediaMTX a camera is unconfigured', async ({ company }) => {
  await createCamera(company);
  expect(await getFirstCamera(company.admin)).toMatchObject({
    status: 'unconfigured',
    streamUrl: null,
  });
});

test('a camera that does not publish is offline', async ({ company }) => {
  await createCamera(company);
  expect((await getFirstCamera(company.admin)).status).toBe('offline');
});

test('a stopped MediaMTX is reported as unreachable', async ({ company, mediaApi }) => {
  await createCamera(company);
  await mediaApi.app.close();
  expect((await getFirstCamera(company.admin)).status).toBe('unreachable');
});

test.for([
  ['publish', 'publishUrl', 200],
  ['read', 'publishUrl', 401],
  ['api', 'publishUrl', 401],
  ['read', 'streamUrl', 200],
  ['publish', 'streamUrl', 401],
  ['playback', 'streamUrl', 401],
])('%s with the %s gets %i', async ([action, urlName, expectedStatus], { server, liveCamera }) => {
  expect(await getAuthorizationStatus(server, action, liveCamera[urlName])).toBe(expectedStatus);
});

test.for(['rotateSecret', 'remove'])(
  '%s revokes the publishing address',
  async (routeName, { server, company, liveCamera }) => {
    await company.admin.call(cameraRoutes[routeName], { cameraId: liveCamera.id });
    expect(await getAuthorizationStatus(server, 'publish', liveCamera.publishUrl)).toBe(401);
  },
);

test('a camera publishes to its new address', async ({ server, company, liveCamera }) => {
  const { publishUrl } = await company.admin.call(cameraRoutes.rotateSecret, {
    cameraId: liveCamera.id,
  });
  expect(await getAuthorizationStatus(server, 'publish', publishUrl)).toBe(200);
});

test('a ticket opens no other camera', async ({ server, company, liveCamera }) => {
  const otherPath = getStreamPath((await createCamera(company)).publishUrl);
  expect(await getAuthorizationStatus(server, 'read', liveCamera.streamUrl, otherPath)).toBe(401);
});

test('a ticket expires within 10 minutes', async ({ server, liveCamera }) => {
  await server.advanceTime(10 * MINUTE);
  expect(await getAuthorizationStatus(server, 'read', liveCamera.streamUrl)).toBe(401);
});

test("a leaver's ticket is refused", async ({
  server,
  company: { admin, supervisor },
  liveCamera,
}) => {
  await admin.call(memberRoutes.remove, { memberId: supervisor.id });
  expect(await getAuthorizationStatus(server, 'read', liveCamera.streamUrl)).toBe(401);
});

test.for(['rotateSecret', 'remove'])(
  '%s revokes the publishing URL',
  async (routeName, { server, company: { admin }, liveCamera }) => {
    await admin.call(cameraRoutes[routeName], { cameraId: liveCamera.id });
    expect(await getAuthorizationStatus(server, 'publish', liveCamera.publishUrl)).toBe(401);
  },
);

test("a guard sees a meeting's camera only inside the room", async ({
  company: { supervisor, guard },
  liveCamera,
}) => {
  const meetingId = await scheduleMeeting(supervisor, [guard]);
  await supervisor.call(meetingRoomRoutes.showCamera, { meetingId, cameraId: liveCamera.id });
  expect(await guard.call(meetingRoomRoutes.getCamera, { meetingId })).toEqual({ camera: null });
  await joinMeeting(guard, meetingId);
  expect(await guard.call(meetingRoomRoutes.getCamera, { meetingId })).toMatchObject({
    camera: { status: 'live' },
  });
});
