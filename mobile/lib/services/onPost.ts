import { onPostRoutes } from '@watchround/core/routes/onPost';
import { HOUR, plus } from '@watchround/core/time';
import { dutyEnd, type DutyEnd } from '@/lib/stores/dutyStore';
import { serverTime } from '@/lib/utils/clock';
import { enqueueWrite } from './outbox/queue';

export const OVERTIME_HOURS = 2;

/** For the same clock-in the later end wins, since an overtime confirmation may still be queued. */
export async function adoptDutyEnd(end: DutyEnd): Promise<void> {
  const current = dutyEnd.get();
  if (current?.clockInId !== end.clockInId || current.at < end.at) await dutyEnd.set(end);
}

export async function confirmOvertime({ clockInId, at }: DutyEnd): Promise<void> {
  const now = serverTime();
  const until = plus(at > now ? at : now, OVERTIME_HOURS * HOUR);
  await enqueueWrite(
    onPostRoutes.confirmOvertime,
    { attendanceId: clockInId, until },
    { label: 'onPost.overtimeConfirmed', after: [clockInId] },
  );
  await adoptDutyEnd({ clockInId, at: until });
}

export const addHandoverNote = (clockOutId: string, note: string): Promise<void> =>
  enqueueWrite(
    onPostRoutes.addHandoverNote,
    { attendanceId: clockOutId, note },
    { label: 'onPost.handover', after: [clockOutId] },
  );
