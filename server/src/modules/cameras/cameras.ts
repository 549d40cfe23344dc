import type { Parsed } from '@watchround/core/route';
import type { Camera, cameraRoutes } from '@watchround/core/routes/cameras';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { inCompany, type Context, type MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found, unauthorised } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';
import { randomCode } from '../../platform/secrets';
import { audit } from '../audit';
import { memberById } from '../members/directory';
import { postById } from '../posts';
import {
  createPublishUrl,
  createStreamUrl,
  fetchLivePaths,
  findTicketViewer,
  getStreamPath,
} from './mediamtx';

const SECRET_LENGTH = 24;
const streamPathParts = z.tuple([z.uuid(), z.uuid()]);

const selectCameras = ({ db }: Context) =>
  db
    .selectFrom('cameras')
    .innerJoin('posts', 'posts.id', 'postId')
    .selectAll('cameras')
    .select('posts.name as postName');

export const getCameraRow = (ctx: Context, cameraId: string) =>
  found(selectCameras(ctx).where('cameras.id', '=', cameraId));
type CameraRow = Awaited<ReturnType<typeof getCameraRow>>;

/** Queries MediaMTX, so call it outside a transaction. */
export async function addStreamStatus(
  runtime: Runtime,
  rows: CameraRow[],
  viewerId: string,
): Promise<Camera[]> {
  if (rows.length === 0) return [];
  const livePaths = await fetchLivePaths(runtime);
  return rows.map((row) => {
    const path = getStreamPath(row);
    if (typeof livePaths === 'string') return { ...row, status: livePaths, streamUrl: null };
    if (!livePaths.has(path)) return { ...row, status: 'offline', streamUrl: null };
    return { ...row, status: 'live', streamUrl: createStreamUrl(runtime, path, viewerId) };
  });
}

const hashSecret = (runtime: Runtime, secret: string): string =>
  runtime.secrets.hash('camera secret', secret);

function generateCredentials({ runtime, company }: MemberContext) {
  const secret = randomCode(SECRET_LENGTH);
  const streamId = randomUUID();
  const publishUrl = createPublishUrl(
    runtime,
    getStreamPath({ companyId: company.id, streamId }),
    secret,
  );
  return { columns: { streamId, secretHash: hashSecret(runtime, secret) }, publishUrl };
}

async function isAuthorized(
  runtime: Runtime,
  { action, path, password, query }: Parsed<typeof cameraRoutes.authorize>,
): Promise<boolean> {
  if (action === 'api') return runtime.secrets.unseal('mediamtx api', password) !== null;
  const pathParts = streamPathParts.safeParse(path.split('/'));
  if (!pathParts.success) return false;
  const [companyId, streamId] = pathParts.data;
  const camera = await runtime.database.transaction(companyId, (db) =>
    db
      .selectFrom('cameras')
      .select('secretHash')
      .where('streamId', '=', streamId)
      .executeTakeFirst(),
  );
  if (!camera) return false;
  if (action === 'publish') return camera.secretHash === hashSecret(runtime, password);
  const viewerId = findTicketViewer(runtime, path, query);
  if (action !== 'read' || !viewerId) return false;
  return (
    (await inCompany(runtime, companyId, (ctx) => memberById(ctx, viewerId))).status === 'active'
  );
}

export const cameraHandlers: Handlers<typeof cameraRoutes> = {
  list: {
    async detached(call, input) {
      const { items, next, viewerId } = await call.transact(async (ctx) => ({
        ...(await page(selectCameras(ctx), ['cameras.name', 'asc'], input)),
        viewerId: ctx.me.id,
      }));
      return { items: await addStreamStatus(call.runtime, items, viewerId), next };
    },
  },

  async create(ctx, details) {
    await postById(ctx, details.postId);
    const { columns, publishUrl } = generateCredentials(ctx);
    const { id } = await found(
      ctx.db
        .insertInto('cameras')
        .values({ ...details, ...columns })
        .returning('id'),
    );
    await audit(ctx, 'cameras.audit.added', { name: details.name });
    return { id, publishUrl };
  },

  async rotateSecret(ctx, { cameraId }) {
    const { columns, publishUrl } = generateCredentials(ctx);
    const { name } = await found(
      ctx.db.updateTable('cameras').set(columns).where('id', '=', cameraId).returning('name'),
    );
    await audit(ctx, 'cameras.audit.rotated', { name });
    return { id: cameraId, publishUrl };
  },

  async remove(ctx, { cameraId }) {
    const { name } = await found(
      ctx.db.deleteFrom('cameras').where('id', '=', cameraId).returning('name'),
    );
    await audit(ctx, 'cameras.audit.removed', { name });
  },

  async authorize({ runtime }, input) {
    if (!(await isAuthorized(runtime, input))) throw unauthorised();
  },
};
