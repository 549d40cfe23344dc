import type { IceConfiguration, RoomAccess } from '@watchround/core/rooms';
import { MINUTE, SECOND } from '@watchround/core/time';
import { createHmac } from 'node:crypto';
import type { Context } from '../../platform/context';
import { unauthorised } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';

const TICKET_LIFETIME_MS = MINUTE;
const TURN_CREDENTIAL_LIFETIME_MS = 10 * MINUTE;

export interface RoomTicket {
  companyId: string;
  roomId: string;
  participantId: string;
  name: string;
}

/** The caller has checked that `participant` may enter the room. */
export function createRoomAccess(
  { runtime, company }: Context,
  roomId: string,
  participant: { id: string; name: string },
): RoomAccess {
  const encodedName = Buffer.from(participant.name).toString('base64url');
  const expiresAt = runtime.clock.now() + TICKET_LIFETIME_MS;
  return {
    ticket: runtime.secrets.seal('room', [
      company.id,
      roomId,
      participant.id,
      encodedName,
      expiresAt,
    ]),
  };
}

export function verifyRoomTicket({ secrets, clock }: Runtime, ticket: string): RoomTicket {
  const [companyId, roomId, participantId, encodedName = '', expiresAt] =
    secrets.unseal('room', ticket) ?? [];
  if (!companyId || !roomId || !participantId || Number(expiresAt) <= clock.now())
    throw unauthorised();
  return {
    companyId,
    roomId,
    participantId,
    name: Buffer.from(encodedName, 'base64url').toString(),
  };
}

/** The credential follows coturn's `use-auth-secret` scheme. */
export function createIceConfiguration(
  { settings, clock }: Runtime,
  connectionId: string,
): IceConfiguration {
  const { TURN_URLS, TURN_SECRET, TURN_RELAY_ONLY } = settings;
  if (!TURN_URLS || !TURN_SECRET) return { iceServers: [], iceTransportPolicy: 'all' };
  const username = `${Math.floor((clock.now() + TURN_CREDENTIAL_LIFETIME_MS) / SECOND)}:${connectionId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return {
    iceServers: [{ urls: TURN_URLS, username, credential }],
    iceTransportPolicy: TURN_RELAY_ONLY ? 'relay' : 'all',
  };
}
