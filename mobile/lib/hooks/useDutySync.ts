import { fieldStaff } from '@watchround/core/roles';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { onPostRoutes } from '@watchround/core/routes/onPost';
import type { Shift } from '@watchround/core/routes/shifts';
import { shiftFor } from '@watchround/core/rules/attendance';
import { useEffect } from 'react';
import { adoptClocking } from '@/lib/services/clocking';
import { adoptDutyEnd } from '@/lib/services/onPost';
import { findShiftEnd, lastClocking, type DutyEnd } from '@/lib/stores/dutyStore';
import { useHasRole } from './useMe';
import { useRead } from './useRead';

/** Stores the end of the current duty, so that background tracking stops at that time offline too. */
function useDutyEndSync(shifts: Shift[], serverEnd: DutyEnd | null | undefined): void {
  const clocking = lastClocking.useValue();
  const clockInId = clocking?.type === 'in' ? clocking.id : undefined;
  const endsAt =
    clocking &&
    (findShiftEnd(clocking, serverEnd ?? null) ?? shiftFor(shifts, clocking.at)?.endsAt);
  useEffect(() => {
    if (clockInId && endsAt) void adoptDutyEnd({ clockInId, at: endsAt });
  }, [clockInId, endsAt]);
}

/** Copies the server's latest clocking and duty end to the device. */
export function useDutySync(): void {
  const fieldStaffInput = useHasRole(fieldStaff) ? {} : null;
  const duty = useRead(attendanceRoutes.mine, fieldStaffInput).data;
  const briefing = useRead(onPostRoutes.getBriefing, fieldStaffInput).data;
  useDutyEndSync(duty?.shifts ?? [], briefing?.dutyEnd);
  const latestRecord = duty?.records[0];
  useEffect(() => {
    if (latestRecord) void adoptClocking(latestRecord);
  }, [latestRecord]);
}
