import { faceRoutes } from '@watchround/core/routes/faces';
import { inviteRoutes } from '@watchround/core/routes/invites';
import { postRoutes, type Post } from '@watchround/core/routes/posts';
import { DAY, plus } from '@watchround/core/time';
import { readdir } from 'node:fs/promises';
import { createCompany, inviteMember } from '../actions/accounts';
import { readFacePhoto } from '../actions/photos';
import type { ApiClient } from '../server/apiClient';
import type { ControlledServer } from '../server/controlledServer';
import { samplePosts } from './sites';
import { sampleStaff, toSampleEmail } from './staff';

const COMPANY_AGE_MS = 60 * DAY;

export interface SampleCompany {
  server: ControlledServer;
  /** The present. A seeder moves the server's clock back to create older records. */
  now: string;
  admin: ApiClient;
  supervisor: ApiClient;
  secondSupervisor: ApiClient;
  gate: ApiClient;
  editor: ApiClient;
  /** `guards[i]` works at `posts[i % posts.length]`. All but the first are on duty now. */
  guards: ApiClient[];
  posts: Post[];
}

async function createSampleCompany(server: ControlledServer, now: string): Promise<SampleCompany> {
  const admin = await createCompany(server, {
    name: 'Aurora Security',
    licenceNo: 'FI-2291-TS',
    adminName: 'Helena Koski',
    contact: toSampleEmail('admin'),
  });
  // Only an association may have an editor.
  await server.querySql('update companies set is_association = true where id = $1', [
    admin.companyId,
  ]);
  const staff: ApiClient[] = [];
  for (const { login, role, name } of sampleStaff) {
    const member = await inviteMember(admin, role, name, { contact: toSampleEmail(login) });
    await admin.call(faceRoutes.add, {
      memberId: member.id,
      photoId: await admin.uploadFile(await readFacePhoto()),
    });
    staff.push(member);
  }
  const posts: Post[] = [];
  for (const { name, place, radiusM } of samplePosts)
    posts.push({
      name,
      radiusM,
      ...place,
      ...(await admin.call(postRoutes.create, { name, place, radiusM })),
    });
  const [supervisor, secondSupervisor, gate, editor, ...guards] = staff as [
    ApiClient,
    ApiClient,
    ApiClient,
    ApiClient,
    ...ApiClient[],
  ];
  return { server, now, admin, supervisor, secondSupervisor, gate, editor, guards, posts };
}

/** Creates the company through the API, then runs `seedRecords` of each file in `seeders/`, by name. */
export async function loadSampleCompany(server: ControlledServer): Promise<SampleCompany> {
  const now = server.getTime();
  server.setTime(plus(now, -COMPANY_AGE_MS));
  const company = await createSampleCompany(server, now);
  server.setTime(now);
  await company.admin.call(inviteRoutes.create, { name: 'Lauri Heikkinen', role: 'guard' });
  const seederDirectory = new URL('seeders/', import.meta.url);
  for (const file of (await readdir(seederDirectory)).sort()) {
    server.setTime(now);
    await (await import(new URL(file, seederDirectory).href)).seedRecords(company);
  }
  server.setTime(now);
  await server.runDueJobs();
  await server.querySql('update notices set read_at = created_at where created_at < $1', [
    plus(now, -DAY),
  ]);
  // Jobs that were queued under the moved clock have a wrong `run_at`.
  await server.querySql(
    `update graphile_worker._private_jobs set run_at = (payload->>'dueAt')::timestamptz`,
  );
  return company;
}
