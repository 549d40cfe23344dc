import { postRoutes } from '@watchround/core/routes/posts';
import { shiftRoutes } from '@watchround/core/routes/shifts';
import { HOUR, plus } from '@watchround/core/time';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCompany, inviteMember } from '../../dev/actions/accounts';
import {
  createControlledServer,
  type ControlledServer,
  type ControlledServerOptions,
} from '../../dev/server/controlledServer';
import { dropDatabase } from '../../dev/server/databases';
import { acquireDatabase, releaseDatabase } from './databasePool';

/** A server on its own database and media directory, both of which `stop` empties. */
export async function createTestServer(
  options: Partial<ControlledServerOptions> = {},
): Promise<ControlledServer> {
  const databaseUrl = options.databaseUrl ?? (await acquireDatabase());
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'watchround-test-'));
  const server = await createControlledServer({ databaseUrl, mediaDirectory, ...options });
  return {
    ...server,
    async stop() {
      await server.stop();
      await (options.databaseUrl ? dropDatabase : releaseDatabase)(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** A company in Europe/Helsinki with one post of 100 m radius, and no shifts. */
export async function createTestCompany(server: ControlledServer) {
  const admin = await createCompany(server);
  const details = { name: 'North Gate', radiusM: 100 };
  const place = { lat: 60.1712, lng: 24.944 };
  return {
    admin,
    supervisor: await inviteMember(admin, 'supervisor', 'Sam Supervisor'),
    guard: await inviteMember(admin, 'guard', 'Gia Guard'),
    secondGuard: await inviteMember(admin, 'guard', 'Otto Other'),
    post: { ...details, ...place, ...(await admin.call(postRoutes.create, { ...details, place })) },
  };
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

/** By default an eight-hour shift for `guard` that starts now. */
export function createShift(
  { supervisor, guard, post }: TestCompany,
  { member = guard, startsAt = guard.server.getTime(), endsAt = plus(startsAt, 8 * HOUR) } = {},
) {
  return supervisor.call(shiftRoutes.create, {
    postId: post.id,
    memberId: member.id,
    startsAt,
    endsAt,
  });
}
