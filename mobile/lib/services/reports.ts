import {
  incidentRoutes,
  type followUpDetails,
  type Incident,
  type incidentDetails,
} from '@watchround/core/routes/incidents';
import { SECOND } from '@watchround/core/time';
import type { z } from 'zod';
import { deviceNow } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { filesOf, type LocalFile } from './outbox/item';
import { enqueueWrite } from './outbox/queue';
import { currentPosition } from './position';

const SUMMARY_LENGTH = 60;

type FollowUp = z.output<typeof followUpDetails>;

const listFiles = ({ photoIds, clipIds }: FollowUp): LocalFile[] => [
  ...filesOf('photo', photoIds),
  ...filesOf('voice', clipIds),
];

export async function fileReport(details: z.output<typeof incidentDetails>): Promise<void> {
  const id = newId();
  await enqueueWrite(
    incidentRoutes.report,
    { ...details, id, at: deviceNow(), position: await currentPosition(2 * SECOND) },
    {
      id,
      label: 'incidents.queued',
      detail: details.note.slice(0, SUMMARY_LENGTH),
      files: listFiles(details),
    },
  );
}

export const addFollowUp = (incident: Incident, details: FollowUp): Promise<void> =>
  enqueueWrite(
    incidentRoutes.addNote,
    { ...details, id: newId(), incidentId: incident.id, at: deviceNow() },
    { label: 'incidents.step.note', detail: `#${incident.number}`, files: listFiles(details) },
  );
