import type { Position } from '@watchround/core/fields';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { lastClocking, type Clocking } from '@/lib/stores/dutyStore';
import { deviceNow, serverTime } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { enqueueWrite, waitingIds } from './outbox/queue';
import { beginTrack } from './tracking';

/** Returns the record's id. */
export async function recordClocking(
  type: Clocking['type'],
  position: Position,
  selfieId: string | null,
): Promise<string> {
  const id = newId();
  const clockIn = type === 'out' ? lastClocking.get() : null;
  await enqueueWrite(
    attendanceRoutes.clock,
    { id, type, at: deviceNow(), position, selfieId },
    {
      id,
      label: `attendance.type.${type}`,
      after: waitingIds('consent.title').concat(clockIn?.id ?? []),
      files: selfieId ? [{ id: selfieId, kind: 'photo' }] : [],
    },
  );
  await lastClocking.set({ id, type, at: serverTime() });
  void beginTrack();
  return id;
}

/** The server's latest record may be from another phone or a card, or have a corrected time. */
export async function adoptClocking({ id, type, at }: Clocking): Promise<void> {
  const held = lastClocking.get();
  if (!held || held.id === id || held.at < at) await lastClocking.set({ id, type, at });
}
