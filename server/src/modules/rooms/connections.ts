import {
  ROOM_CAPACITY,
  ROOM_TIMEOUT_MS,
  type Participant,
  type ParticipantState,
  type RoomCloseReason,
  type Signal,
} from '@watchround/core/rooms';
import { plus } from '@watchround/core/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import { createIceConfiguration, type RoomTicket } from './credentials';

export type Connection = RoomTicket & { id: string };

/** Serializes a room's changes across server processes. */
export const lockRoom = ({ db }: Context, roomId: string) =>
  found(db.selectFrom('rooms').selectAll().where('id', '=', roomId).forNoKeyUpdate());

export const listOpenConnections = ({ db }: Context, roomId: string) =>
  db
    .selectFrom('roomConnections')
    .selectAll()
    .where('roomId', '=', roomId)
    .where('closeReason', 'is', null)
    .orderBy('joinedAt')
    .orderBy('id')
    .execute();

/** Sends the roster to `recipientId`, or else to every connection in the room. */
async function sendRoster(
  ctx: Context,
  room: { id: string; rosterVersion: number },
  recipientId?: string,
): Promise<void> {
  const participants = (await listOpenConnections(ctx, room.id)).map(
    ({ id, participantId, name, state }): Participant => ({
      connectionId: id,
      participantId,
      name,
      state,
    }),
  );
  const recipientIds = recipientId
    ? [recipientId]
    : participants.map(({ connectionId }) => connectionId);
  for (const id of recipientIds) {
    const iceConfiguration = createIceConfiguration(ctx.runtime, id);
    const roster = {
      version: room.rosterVersion,
      participants,
      ownConnectionId: id,
      iceConfiguration,
    };
    ctx.live.send({ connectionIds: [id] }, { type: 'roster', roster });
  }
}

export async function publishRoster(ctx: Context, roomId: string): Promise<void> {
  const room = await found(
    ctx.db
      .updateTable('rooms')
      .set({ rosterVersion: sql`roster_version + 1` })
      .where('id', '=', roomId)
      .returningAll(),
  );
  await sendRoster(ctx, room);
}

export async function closeConnections(
  ctx: Context,
  connections: { id: string }[],
  reason: RoomCloseReason,
): Promise<void> {
  const connectionIds = connections.map(({ id }) => id);
  if (connectionIds.length === 0) return;
  await ctx.db
    .updateTable('roomConnections')
    .set({ closeReason: reason })
    .where('id', 'in', connectionIds)
    .execute();
  ctx.live.send({ connectionIds }, { type: 'closed', reason });
}

/** Closes connections whose server process has stopped refreshing them, and returns their count. */
async function closeStaleConnections(ctx: Context, roomId: string): Promise<number> {
  const threshold = plus(ctx.now, -ROOM_TIMEOUT_MS);
  const staleConnections = (await listOpenConnections(ctx, roomId)).filter(
    ({ seenAt }) => seenAt < threshold,
  );
  await closeConnections(ctx, staleConnections, 'disconnected');
  return staleConnections.length;
}

const updateOpenConnection = (
  { db, now }: Context,
  connectionId: string,
  changes: { state?: ParticipantState; closeReason?: RoomCloseReason } = {},
) =>
  db
    .updateTable('roomConnections')
    .set({ ...changes, seenAt: now })
    .where('id', '=', connectionId)
    .where('closeReason', 'is', null)
    .returning('id')
    .executeTakeFirst();

export async function joinRoom(
  ctx: Context,
  connection: Connection,
  state: ParticipantState,
): Promise<void> {
  const { id, roomId, participantId } = connection;
  const rejectJoin = (reason: RoomCloseReason) =>
    ctx.live.send({ connectionIds: [id] }, { type: 'closed', reason });
  const room = await lockRoom(ctx, roomId);
  if (room.endReason) return rejectJoin(room.endReason);
  if (room.removedIds.includes(participantId)) return rejectJoin('removed');

  await closeStaleConnections(ctx, roomId);
  const openConnections = await listOpenConnections(ctx, roomId);
  const ownConnections = openConnections.filter((other) => other.participantId === participantId);
  if (openConnections.length - ownConnections.length >= ROOM_CAPACITY) return rejectJoin('full');

  await closeConnections(ctx, ownConnections, 'replaced');
  await ctx.db
    .insertInto('roomConnections')
    .values({ ...connection, state, joinedAt: ctx.now, seenAt: ctx.now })
    .execute();
  await publishRoster(ctx, roomId);
}

export async function leaveRoom(ctx: Context, { id, roomId }: Connection): Promise<void> {
  await lockRoom(ctx, roomId);
  if (await updateOpenConnection(ctx, id, { closeReason: 'disconnected' }))
    await publishRoster(ctx, roomId);
}

export async function setParticipantState(
  ctx: Context,
  { id, roomId }: Connection,
  state: ParticipantState,
): Promise<void> {
  await lockRoom(ctx, roomId);
  if (await updateOpenConnection(ctx, id, { state })) await publishRoster(ctx, roomId);
}

/** Records a heartbeat and answers with the stored state, which repairs any event that the bus lost. */
export async function refreshConnection(ctx: Context, { id, roomId }: Connection): Promise<void> {
  const room = await lockRoom(ctx, roomId);
  const { closeReason } = await found(
    ctx.db.selectFrom('roomConnections').select('closeReason').where('id', '=', id),
  );
  if (closeReason)
    return ctx.live.send({ connectionIds: [id] }, { type: 'closed', reason: closeReason });
  await updateOpenConnection(ctx, id);
  if ((await closeStaleConnections(ctx, roomId)) > 0) await publishRoster(ctx, roomId);
  else await sendRoster(ctx, room, id);
}

/** Drops the signal unless both ends are in the sender's room. */
export async function relaySignal(
  ctx: Context,
  sender: Connection,
  recipientId: string,
  signal: Signal,
): Promise<void> {
  const openIds = (await listOpenConnections(ctx, sender.roomId)).map(({ id }) => id);
  if (openIds.includes(sender.id) && openIds.includes(recipientId))
    ctx.live.send({ connectionIds: [recipientId] }, { type: 'signal', from: sender.id, signal });
}
