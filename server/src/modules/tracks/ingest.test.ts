import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { memberRoutes } from '@watchround/core/routes/members';
import { trackRoutes } from '@watchround/core/routes/tracks';
import { MINUTE, plus } from '@watchround/core/time';
import pg from 'pg';
import { expect, vi } from 'vitest';
import { createPosition, sendPosition, submitClocking } from '../../../../dev/actions/duty';
import { countBlockedQueries } from '../../../../test/support/races';
import { START_TIME, test } from '../../../../test/support/serverTest';

const listStoredTimes = async (server) =>
  (await server.querySql('select at from track_points order by at')).map(({ at }) =>
    at.toISOString(),
  );
const createPoints = (location, minutes) =>
  minutes.map((minute) => ({ ...createPosition(location), at: plus(START_TIME, minute * MINUTE) }));

test('keeps only points whose own time is on duty', async ({
  server,
  company: { guard, post },
}) => {
  await submitClocking(guard, 'in', post);
  await server.advanceTime(10 * MINUTE);
  await submitClocking(guard, 'out', post);
  await server.advanceTime(10 * MINUTE);
  await guard.call(trackRoutes.send, { points: createPoints(post, [-1, 5, 11]) });
  expect(await listStoredTimes(server)).toEqual([plus(START_TIME, 5 * MINUTE)]);
});

test('stores a repeated point once', async ({ server, company: { guard, post } }) => {
  await submitClocking(guard, 'in', post);
  await Promise.all([sendPosition(guard, post), sendPosition(guard, post)]);
  expect(await listStoredTimes(server)).toEqual([START_TIME]);
});

test('stores a time that one request repeats once', async ({
  server,
  company: { guard, post },
}) => {
  await submitClocking(guard, 'in', post);
  await guard.call(trackRoutes.send, { points: createPoints(post, [0, 0]) });
  expect(await listStoredTimes(server)).toEqual([START_TIME]);
});

test('stores the new points of a request that overlaps the track', async ({
  server,
  company: { guard, post },
}) => {
  await submitClocking(guard, 'in', post);
  await guard.call(trackRoutes.send, { points: createPoints(post, [1]) });
  const points = createPoints(post, [0, 1, 2]);
  await guard.call(trackRoutes.send, { points });
  expect(await listStoredTimes(server)).toEqual(points.map(({ at }) => at));
});

test('stores the other points when a concurrent commit stores one first', async ({
  server,
  company: { guard, post },
}) => {
  await submitClocking(guard, 'in', post);
  const otherProcess = new pg.Client(server.options.databaseUrl);
  await otherProcess.connect();
  await otherProcess.query(`begin; insert into track_points
    values ('${guard.companyId}', '${guard.id}', '${START_TIME}', 60, 25, 5, false, 'app')`);

  const points = createPoints(post, [0, 1]);
  const request = guard.call(trackRoutes.send, { points });
  await vi.waitUntil(() => countBlockedQueries(server), 10_000);
  await otherProcess.query('commit');
  await otherProcess.end();
  await request;
  expect(await listStoredTimes(server)).toEqual(points.map(({ at }) => at));
});

test('drops a point from the future', async ({ server, company: { guard, post } }) => {
  await submitClocking(guard, 'in', post);
  await guard.call(trackRoutes.send, { points: createPoints(post, [0, 3]) });
  expect(await listStoredTimes(server)).toEqual([START_TIME]);
});

test('requests in one commit each get their own status', async ({ company }) => {
  const { admin, guard, secondGuard, post } = company;
  await admin.call(memberRoutes.remove, { memberId: secondGuard.id });
  const responses = await Promise.all(
    [secondGuard, guard, secondGuard].map((member) =>
      member.send(trackRoutes.send, { points: createPoints(post, [0]) }),
    ),
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([401, 200, 401]);
});

test('stores no points without consent', async ({ server, company: { guard, post } }) => {
  await submitClocking(guard, 'in', post);
  await guard.call(memberRoutes.consent, { faceConsent: true, trackConsent: false });
  await sendPosition(guard, post);
  expect(await listStoredTimes(server)).toEqual([]);
});

test('an older point does not replace the last fix', async ({
  server,
  company: { supervisor, guard, post },
}) => {
  await submitClocking(guard, 'in', post);
  await server.advanceTime(10 * MINUTE);
  await sendPosition(guard, post);
  await guard.call(trackRoutes.send, { points: createPoints(post, [5]) });
  expect(await supervisor.call(dispatchRoutes.guards, {})).toMatchObject([
    { id: guard.id, fix: { at: server.getTime() } },
  ]);
});
