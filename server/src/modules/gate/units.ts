import {
  PAIRING_CODE_MINUTES,
  type GateUnit,
  type gateUnitRoutes,
} from '@watchround/core/routes/gateUnits';
import { HOUR, MINUTE, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import { inCompany, outsideCompany, type Context } from '../../platform/context';
import { createDeviceCredential, transactAsDevice, type DeviceKind } from '../../platform/devices';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found, invalid } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';
import { randomCode } from '../../platform/secrets';
import { throttle } from '../../platform/throttle';
import { audit } from '../audit';
import { createCallAccess, finishCallsOfParty, hangUpCall, startCall } from '../calls';
import { idsInRole, supervisorIds } from '../members/directory';
import { listStaffOnShift, postById } from '../posts';

const PAIRING_CODE_LENGTH = 8;
const MAX_PAIRING_ATTEMPTS_PER_HOUR = 30;
const MAX_CALLS_PER_MINUTE = 6;

const selectUnits = ({ db }: Context) =>
  db
    .selectFrom('gateUnits')
    .innerJoin('posts', 'posts.id', 'postId')
    .select(['gateUnits.id', 'gateUnits.name', 'postId', 'pairedAt', 'posts.name as postName']);

const gateUnitKind: DeviceKind<GateUnit & { postId: string }> = {
  name: 'gate-unit',
  findDevice: (ctx, id) => selectUnits(ctx).where('gateUnits.id', '=', id).executeTakeFirst(),
};

const hashCode = (runtime: Runtime, code: string): string =>
  runtime.secrets.hash('pairing code', code);

/** The gate operators on shift at the post; failing that, all of them; failing that, the supervisors. */
async function listCalleeIds(ctx: Context, postId: string): Promise<string[]> {
  const operatorIds = await idsInRole(ctx, 'gate');
  if (operatorIds.length === 0) return supervisorIds(ctx);
  const staffOnShift = await listStaffOnShift(ctx, postId, ctx.now);
  const onShiftIds = staffOnShift.map(({ id }) => id).filter((id) => operatorIds.includes(id));
  return onShiftIds.length > 0 ? onShiftIds : operatorIds;
}

async function redeemPairingCode(ctx: Context, codeHash: string) {
  const unit = await ctx.db
    .updateTable('gateUnits')
    .set({ codeHash: null, pairedAt: ctx.now })
    .where('codeHash', '=', codeHash)
    .where('codeExpiresAt', '>', ctx.now)
    .returning(['id', 'postId'])
    .executeTakeFirst();
  if (!unit) throw invalid('code', 'gateUnits.codeInvalid');
  ctx.live.changed('gateUnits');
  return {
    credential: createDeviceCredential(ctx, gateUnitKind, unit.id),
    postName: (await postById(ctx, unit.postId)).name,
  };
}

export const gateUnitHandlers: Handlers<typeof gateUnitRoutes> = {
  list: (ctx, input) => page(selectUnits(ctx), ['gateUnits.name', 'asc'], input),

  async create(ctx, details) {
    await postById(ctx, details.postId);
    const code = randomCode(PAIRING_CODE_LENGTH);
    const { id } = await found(
      ctx.db
        .insertInto('gateUnits')
        .values({
          ...details,
          codeHash: hashCode(ctx.runtime, code),
          codeExpiresAt: plus(ctx.now, PAIRING_CODE_MINUTES * MINUTE),
        })
        .returning('id'),
    );
    await audit(ctx, 'gateUnits.audit.added', { name: details.name });
    return { id, code };
  },

  async revoke(ctx, { gateUnitId }) {
    const { name } = await found(
      ctx.db.deleteFrom('gateUnits').where('id', '=', gateUnitId).returning('name'),
    );
    await finishCallsOfParty(ctx, gateUnitId);
    await audit(ctx, 'gateUnits.audit.revoked', { name });
  },

  async pair({ runtime, request }, { code }) {
    await throttle(runtime, `pairing ${request.ip}`, MAX_PAIRING_ATTEMPTS_PER_HOUR, HOUR);
    const codeHash = hashCode(runtime, code);
    const { companyId } = await outsideCompany(runtime, ({ db }) =>
      found(
        db.selectNoFrom(sql<string | null>`company_of_pairing_code(${codeHash})`.as('companyId')),
      ),
    );
    if (!companyId) throw invalid('code', 'gateUnits.codeInvalid');
    return inCompany(runtime, companyId, (ctx) => redeemPairingCode(ctx, codeHash));
  },

  async startCall(call) {
    await throttle(call.runtime, `intercom ${call.device?.id}`, MAX_CALLS_PER_MINUTE, MINUTE);
    return transactAsDevice(call, gateUnitKind, async (ctx, unit) => {
      const caller = { id: unit.id, name: `${unit.name} · ${unit.postName}` };
      return startCall(ctx, caller, await listCalleeIds(ctx, unit.postId), 'video');
    });
  },

  hangUp: (call, { callId }) =>
    transactAsDevice(call, gateUnitKind, (ctx, unit) => hangUpCall(ctx, callId, unit.id)),
  requestAccess: (call, { callId }) =>
    transactAsDevice(call, gateUnitKind, (ctx, unit) => createCallAccess(ctx, callId, unit)),
};
