import { ROOM_TIMEOUT_MS, type RoomEndReason } from '@watchround/core/rooms';
import { plus } from '@watchround/core/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import { closeConnections, listOpenConnections, lockRoom, publishRoster } from './connections';

export async function createRoom({ db }: Context): Promise<string> {
  return (await found(db.insertInto('rooms').defaultValues().returning('id'))).id;
}

export async function endRoom(
  ctx: Context,
  roomId: string,
  endReason: RoomEndReason,
): Promise<void> {
  await ctx.db.updateTable('rooms').set({ endReason }).where('id', '=', roomId).execute();
  await closeConnections(ctx, await listOpenConnections(ctx, roomId), endReason);
}

/** Disconnects `revokedIds` and invalidates their tickets. `grantedIds` lifts an earlier revocation. */
export async function updateRoomAccess(
  ctx: Context,
  roomId: string,
  { grantedIds, revokedIds }: { grantedIds: string[]; revokedIds: string[] },
): Promise<void> {
  const room = await lockRoom(ctx, roomId);
  const removedIds = [...room.removedIds, ...revokedIds].filter((id) => !grantedIds.includes(id));
  await ctx.db.updateTable('rooms').set({ removedIds }).where('id', '=', roomId).execute();
  if (revokedIds.length === 0) return;
  const connections = await listOpenConnections(ctx, roomId);
  await closeConnections(
    ctx,
    connections.filter(({ participantId }) => revokedIds.includes(participantId)),
    'removed',
  );
  await publishRoster(ctx, roomId);
}

export const listLiveConnections = (
  { db, now }: Context,
  filter: { roomId?: string; participantId?: string },
) =>
  db
    .selectFrom('roomConnections')
    .select(['id', 'participantId'])
    .where((eb) => eb.and(filter))
    .where('closeReason', 'is', null)
    .where('seenAt', '>=', plus(now, -ROOM_TIMEOUT_MS))
    .execute();

export async function muteParticipant(
  ctx: Context,
  roomId: string,
  participantId: string,
): Promise<void> {
  const connections = await listLiveConnections(ctx, { roomId, participantId });
  ctx.live.send({ connectionIds: connections.map(({ id }) => id) }, { type: 'mute' });
}

/** Each participant's total connected time, to within one heartbeat. */
export const listAttendance = ({ db }: Context, roomId: string) =>
  db
    .selectFrom('roomConnections')
    .select(({ fn }) => [
      'participantId as id',
      fn.max('name').as('name'),
      fn.max('seenAt').as('lastSeenAt'),
      sql<number>`extract(epoch from sum(seen_at - joined_at)) * 1000`.as('durationMs'),
    ])
    .where('roomId', '=', roomId)
    .groupBy('participantId')
    .orderBy('name')
    .execute();
