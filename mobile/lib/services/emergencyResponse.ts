import type { Input } from '@watchround/core/route';
import {
  emergencyResponseRoutes,
  type Assignment,
  type timelineNote,
} from '@watchround/core/routes/emergencyResponse';
import type { z } from 'zod';
import { deviceNow } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { filesOf } from './outbox/item';
import { enqueueWrite } from './outbox/queue';

export type ReportedState = Input<typeof emergencyResponseRoutes.setState>['state'];

export const getStateItemId = ({ id, calledAt }: Assignment, state: Assignment['state']): string =>
  `${id}-${calledAt}-${state}`;

export const reportResponderState = (assignment: Assignment, state: ReportedState): Promise<void> =>
  enqueueWrite(
    emergencyResponseRoutes.setState,
    {
      id: newId(),
      emergencyId: assignment.id,
      calledAt: assignment.calledAt,
      state,
      at: deviceNow(),
    },
    { id: getStateItemId(assignment, state), label: `emergencies.state.${state}` },
  );

export const completeStep = ({ id, text }: { id: string; text: string }): Promise<void> =>
  enqueueWrite(
    emergencyResponseRoutes.completeStep,
    { emergencyStepId: id, at: deviceNow() },
    { id, label: 'plans.step', detail: text },
  );

export const confirmOrder = (id: string): Promise<void> =>
  enqueueWrite(
    emergencyResponseRoutes.confirmOrder,
    { emergencyOrderId: id },
    { id, label: 'emergencies.orderRead' },
  );

export async function addTimelineNote(
  emergencyId: string,
  note: z.output<typeof timelineNote>,
): Promise<void> {
  const id = newId();
  await enqueueWrite(
    emergencyResponseRoutes.addNote,
    { ...note, id, emergencyId, at: deviceNow() },
    {
      id,
      label: 'emergencies.log.note',
      files: [...filesOf('photo', note.photoIds), ...filesOf('voice', note.clipIds)],
    },
  );
}
