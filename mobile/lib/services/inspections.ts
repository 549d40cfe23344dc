import { inspectionRoutes, type inspectionReport } from '@watchround/core/routes/inspections';
import { SECOND } from '@watchround/core/time';
import type { z } from 'zod';
import { deviceNow } from '@/lib/utils/clock';
import { filesOf } from './outbox/item';
import { enqueueWrite, useOutboxItems } from './outbox/queue';
import { currentPosition } from './position';

const POSITION_TIMEOUT_MS = 4 * SECOND;

export async function queueInspectionResult(
  { id, postName }: { id: string; postName: string },
  report: z.output<typeof inspectionReport>,
): Promise<void> {
  const photoIds = report.answers.flatMap((answer) => answer.photoIds);
  await enqueueWrite(
    inspectionRoutes.submit,
    {
      ...report,
      inspectionId: id,
      at: deviceNow(),
      position: await currentPosition(POSITION_TIMEOUT_MS),
    },
    { id, label: 'inspections.queued', detail: postName, files: filesOf('photo', photoIds) },
  );
}

export const useIsResultQueued = (inspectionId: string): boolean =>
  useOutboxItems((items) => items.some(({ id }) => id === inspectionId));
