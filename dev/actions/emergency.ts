import type { Place } from '@watchround/core/fields';
import type { Input } from '@watchround/core/route';
import { alarmRoutes } from '@watchround/core/routes/alarms';
import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { emergencyResponseRoutes } from '@watchround/core/routes/emergencyResponse';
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

/** Returns the emergency's id. */
export async function startEmergency(
  commander: ApiClient,
  incidentId: string,
  details: Partial<Input<typeof emergencyRoutes.start>> = {},
): Promise<string> {
  return (
    await commander.call(emergencyRoutes.start, {
      incidentId,
      planId: null,
      level: 3,
      isDrill: false,
      ...details,
    })
  ).id;
}

/** Answers the responder's current call to the emergency. */
export async function reportResponderState(
  responder: ApiClient,
  emergencyId: string,
  state: Input<typeof emergencyResponseRoutes.setState>['state'],
): Promise<void> {
  const assignments = await responder.call(emergencyResponseRoutes.listAssignments, {});
  const { calledAt } = assignments.find(({ id }) => id === emergencyId)!;
  await responder.call(emergencyResponseRoutes.setState, {
    id: randomUUID(),
    emergencyId,
    calledAt,
    state,
    at: responder.server.getTime(),
  });
}
