import { z } from 'zod';
import { id } from './fields';
import { SECOND } from './time';

export const ROOM_SOCKET_PATH = '/room-socket';
export const ROOM_CAPACITY = 8;
export const ROOM_HEARTBEAT_MS = 5 * SECOND;
/** Both ends treat a connection that is silent for this long as lost. */
export const ROOM_TIMEOUT_MS = 4 * ROOM_HEARTBEAT_MS;

export const roomAccess = z.object({ ticket: z.string() });
export type RoomAccess = z.infer<typeof roomAccess>;

const participantState = z.object({
  isMicrophoneOn: z.boolean(),
  isCameraOn: z.boolean(),
  isSharingScreen: z.boolean(),
  isHandRaised: z.boolean(),
});
export type ParticipantState = z.infer<typeof participantState>;

/** Each offer starts a new peer connection, which `attempt` identifies. */
const signal = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), attempt: z.int(), sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    attempt: z.int(),
    candidate: z.string(),
    sdpMid: z.string().nullish(),
    sdpMLineIndex: z.int().nullish(),
  }),
]);
export type Signal = z.infer<typeof signal>;

/** What a client sends on the room socket. The first command must be `join`. */
export const roomCommand = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), ticket: z.string(), state: participantState }),
  z.object({ type: z.literal('state'), state: participantState }),
  z.object({ type: z.literal('signal'), to: id, signal }),
]);
export type RoomCommand = z.infer<typeof roomCommand>;

export interface Participant {
  /** Changes on each rejoin. */
  connectionId: string;
  /** The id of the member or device. */
  participantId: string;
  name: string;
  state: ParticipantState;
}

export type RoomEndReason = 'ended' | 'declined' | 'missed' | 'busy';
export type RoomCloseReason = RoomEndReason | 'full' | 'removed' | 'replaced' | 'disconnected';

export interface IceConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface Roster {
  /** Rosters from different server processes can arrive out of order. */
  version: number;
  participants: Participant[];
  ownConnectionId: string;
  iceConfiguration: IceConfiguration;
}

export type RoomEvent =
  | { type: 'roster'; roster: Roster }
  | { type: 'signal'; from: string; signal: Signal }
  | { type: 'mute' }
  | { type: 'closed'; reason: RoomCloseReason };

const UPLINK_BITS_PER_SECOND = 1_200_000;

/** Each participant uploads one copy per peer, so the copies share one uplink budget. */
export function getVideoEncoding(peerCount: number, isSharingScreen: boolean) {
  const maxBitrate = Math.floor(UPLINK_BITS_PER_SECOND / Math.max(1, peerCount));
  // Shared text must stay legible, so a screen loses frame rate instead of resolution.
  if (isSharingScreen) return { maxBitrate, scaleResolutionDownBy: 1, maxFramerate: 5 };
  if (peerCount <= 1) return { maxBitrate, scaleResolutionDownBy: 1, maxFramerate: 24 };
  if (peerCount <= 3) return { maxBitrate, scaleResolutionDownBy: 1.5, maxFramerate: 20 };
  return { maxBitrate, scaleResolutionDownBy: 2, maxFramerate: 15 };
}
