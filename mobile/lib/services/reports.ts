import { incidentRoutes, type incidentDetails } from '@watchround/core/routes/incidents';
import { SECOND } from '@watchround/core/time';
import type { z } from 'zod';
import { deviceNow } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { filesOf } from './outbox/item';
import { enqueueWrite } from './outbox/queue';
import { currentPosition } from './position';

const SUMMARY_LENGTH = 60;

export async function fileReport(details: z.output<typeof incidentDetails>): Promise<void> {
  const id = newId();
  await enqueueWrite(
    incidentRoutes.report,
    { ...details, id, at: deviceNow(), position: await currentPosition(2 * SECOND) },
    {
      id,
      label: 'incidents.queued',
      detail: details.note.slice(0, SUMMARY_LENGTH),
      files: [...filesOf('photo', details.photoIds), ...filesOf('voice', details.clipIds)],
    },
  );
}
