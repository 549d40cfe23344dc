import type { Place } from '@watchround/core/fields';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../server/apiClient';
import { createPosition } from './duty';

/** Returns the id of the alarm and its incident. */
export async function raiseSos(member: ApiClient, location?: Place): Promise<string> {
  const id = randomUUID();
  await member.call(alarmRoutes.raiseSos, {
    id,
    at: member.server.getTime(),
    position: location ? createPosition(location) : null,
  });
  return id;
}
