import type { Place, Position } from '@watchround/core/fields';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { trackRoutes } from '@watchround/core/routes/tracks';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../server/apiClient';
import { readFacePhoto } from './photos';

export const createPosition = ({ lat, lng }: Place, accuracyM = 5): Position => ({
  lat,
  lng,
  accuracyM,
  mocked: false,
});

/** Clocks in or out now with a selfie, runs the face check, and returns the record's id. */
export async function submitClocking(
  member: ApiClient,
  type: 'in' | 'out',
  location: Place,
): Promise<string> {
  const id = randomUUID();
  const selfieId = await member.uploadFile(await readFacePhoto());
  await member.call(attendanceRoutes.clock, {
    id,
    type,
    at: member.server.getTime(),
    position: createPosition(location),
    selfieId,
  });
  await member.server.runDueJobs();
  return id;
}

export async function sendPosition(member: ApiClient, location: Place): Promise<void> {
  await member.call(trackRoutes.send, {
    points: [{ ...createPosition(location), at: member.server.getTime() }],
  });
}
