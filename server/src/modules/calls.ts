import type { RoomAccess, RoomEndReason } from '@watchround/core/rooms';
import { RING_TIMEOUT_MS, type CallKind, type callRoutes } from '@watchround/core/routes/calls';
import { MINUTE, plus } from '@watchround/core/time';
import type { Selectable } from 'kysely';
import type { Context } from '../platform/context';
import { takeTurn } from '../platform/database';
import type { Handlers } from '../platform/handlers';
import { enqueue, type Job } from '../platform/jobs';
import { conflict, found, notFound } from '../platform/refusal';
import type { Tables } from '../platform/tables';
import { notify } from './inbox';
import { activeMember } from './members/directory';
import { enqueuePush } from './push';
import { createRoomAccess } from './rooms/credentials';
import { createRoom, endRoom, listAttendance, listLiveConnections } from './rooms/rooms';

/** An answered call ends once a party has been disconnected for this long. */
const ABSENCE_TIMEOUT_MS = MINUTE;

type CallRow = Selectable<Tables['calls']>;
/** A member or a device. */
type Party = { id: string; name: string };

const listPartyIds = (call: CallRow): string[] => [call.callerId, ...call.calleeIds];

/** One lock per company, so that two callers cannot both reach the same member. */
const lockCalls = (ctx: Context) => takeTurn(ctx.db, `calls:${ctx.company.id}`);

const listOpenCalls = ({ db }: Context) =>
  db.selectFrom('calls').selectAll().where('state', 'in', ['ringing', 'active']).execute();

async function lockCall(ctx: Context, callId: string): Promise<CallRow> {
  await lockCalls(ctx);
  return found(ctx.db.selectFrom('calls').selectAll().where('id', '=', callId));
}

async function lockOwnCall(ctx: Context, callId: string, partyId: string): Promise<CallRow> {
  const call = await lockCall(ctx, callId);
  if (!listPartyIds(call).includes(partyId)) throw notFound();
  return call;
}

const announceCallChange = (ctx: Context, call: CallRow): void =>
  ctx.live.send({ memberIds: call.calleeIds }, { type: 'changed', topics: ['calls'] });

async function updateCall(ctx: Context, call: CallRow, changes: Partial<CallRow>): Promise<void> {
  await ctx.db.updateTable('calls').set(changes).where('id', '=', call.id).execute();
  announceCallChange(ctx, call);
}

async function finishCall(
  ctx: Context,
  call: CallRow,
  state: RoomEndReason = call.state === 'ringing' ? 'missed' : 'ended',
): Promise<void> {
  await updateCall(ctx, call, { state });
  await endRoom(ctx, call.id, state);
  if (state === 'missed' || state === 'busy')
    await notify(ctx, call.calleeIds, {
      text: 'calls.missedNotice',
      params: { name: call.callerName },
      link: '/inbox',
    });
}

export async function finishCallsOfParty(ctx: Context, partyId: string): Promise<void> {
  await lockCalls(ctx);
  for (const call of await listOpenCalls(ctx))
    if (listPartyIds(call).includes(partyId)) await leaveCall(ctx, call, partyId);
}

async function leaveCall(ctx: Context, call: CallRow, partyId: string): Promise<void> {
  if (call.state === 'active' || call.callerId === partyId) return finishCall(ctx, call);
  const calleeIds = call.calleeIds.filter((id) => id !== partyId);
  return calleeIds.length > 0
    ? updateCall(ctx, call, { calleeIds })
    : finishCall(ctx, call, 'declined');
}

export const expireRingingJob: Job<{ callId: string }> = {
  name: 'calls.expireRinging',
  run: (job, { callId }) =>
    job.transact(async (ctx) => {
      const call = await lockCall(ctx, callId);
      if (call.state === 'ringing') await finishCall(ctx, call);
    }),
};

export const endAbandonedCallJob: Job<{ callId: string }> = {
  name: 'calls.endAbandoned',
  run: (job, { callId }) =>
    job.transact(async (ctx) => {
      const call = await lockCall(ctx, callId);
      if (call.state !== 'active') return;
      const threshold = plus(ctx.now, -ABSENCE_TIMEOUT_MS);
      const presentParties = (await listAttendance(ctx, callId)).filter(
        ({ lastSeenAt }) => lastSeenAt > threshold,
      );
      await (presentParties.length < 2 ? finishCall(ctx, call) : scheduleAbsenceCheck(ctx, callId));
    }),
};

const scheduleAbsenceCheck = (ctx: Context, callId: string): Promise<void> =>
  enqueue(ctx, endAbandonedCallJob, { callId }, { at: plus(ctx.now, ABSENCE_TIMEOUT_MS) });

/** Rings those of `memberIds` who are in no other call or meeting. The first to answer gets the call. */
export async function startCall(
  ctx: Context,
  caller: Party,
  memberIds: string[],
  kind: CallKind,
): Promise<{ id: string }> {
  await finishCallsOfParty(ctx, caller.id);
  const busyIds = [
    ...(await listOpenCalls(ctx)).flatMap(listPartyIds),
    ...(await listLiveConnections(ctx, {})).map(({ participantId }) => participantId),
  ];
  const calleeIds = memberIds.filter((id) => !busyIds.includes(id));
  const call = await found(
    ctx.db
      .insertInto('calls')
      .values({
        id: await createRoom(ctx),
        kind,
        callerId: caller.id,
        callerName: caller.name,
        calleeIds,
        state: 'ringing',
        createdAt: ctx.now,
      })
      .returningAll(),
  );
  if (calleeIds.length === 0) {
    await finishCall(ctx, { ...call, calleeIds: memberIds }, 'busy');
  } else {
    announceCallChange(ctx, call);
    await enqueuePush(ctx, calleeIds, {
      link: '/inbox',
      createBody: (t) => t('calls.incomingNotice', { name: caller.name }),
    });
    await enqueue(
      ctx,
      expireRingingJob,
      { callId: call.id },
      { at: plus(ctx.now, RING_TIMEOUT_MS) },
    );
  }
  return { id: call.id };
}

export async function hangUpCall(ctx: Context, callId: string, partyId: string): Promise<void> {
  const call = await lockOwnCall(ctx, callId, partyId);
  if (call.state === 'ringing' || call.state === 'active') await leaveCall(ctx, call, partyId);
}

export async function createCallAccess(
  ctx: Context,
  callId: string,
  party: Party,
): Promise<RoomAccess> {
  const call = await lockOwnCall(ctx, callId, party.id);
  if (call.state === 'ringing' && call.callerId !== party.id) throw notFound();
  return createRoomAccess(ctx, callId, party);
}

export const callHandlers: Handlers<typeof callRoutes> = {
  async start(ctx, { memberId, kind }) {
    const callee = await activeMember(ctx, memberId);
    if (memberId === ctx.me.id) throw conflict('calls.cannotCallSelf');
    return { ...(await startCall(ctx, ctx.me, [memberId], kind)), calleeName: callee.name };
  },

  getIncoming: async (ctx) => ({
    call: (await listOpenCalls(ctx)).find(
      ({ state, calleeIds }) => state === 'ringing' && calleeIds.includes(ctx.me.id),
    ),
  }),

  async answer(ctx, { callId }) {
    const call = await lockCall(ctx, callId);
    const isOpen = call.state === 'ringing' || call.state === 'active';
    if (!isOpen || !call.calleeIds.includes(ctx.me.id)) throw conflict('calls.notRinging');
    if (call.state === 'active') return;
    await updateCall(ctx, call, { state: 'active', calleeIds: [ctx.me.id] });
    await scheduleAbsenceCheck(ctx, callId);
  },

  hangUp: (ctx, { callId }) => hangUpCall(ctx, callId, ctx.me.id),
  requestAccess: (ctx, { callId }) => createCallAccess(ctx, callId, ctx.me),
};
