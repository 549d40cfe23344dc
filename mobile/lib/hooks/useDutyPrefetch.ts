import { fieldStaff, patrollers } from '@watchround/core/roles';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { onPostRoutes } from '@watchround/core/routes/onPost';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { postRoutes } from '@watchround/core/routes/posts';
import type { Shift } from '@watchround/core/routes/shifts';
import { shiftFor } from '@watchround/core/rules/attendance';
import { useEffect } from 'react';
import { adoptClocking } from '@/lib/services/clocking';
import { adoptDutyEnd } from '@/lib/services/onPost';
import { findShiftEnd, lastClocking, type DutyEnd } from '@/lib/stores/dutyStore';
import { useHasRole } from './useMe';
import { useRead } from './useRead';
import { useOfflineRoundReminder } from './useRounds';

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

/** Keeps the reads that duty and patrol need offline in the cache, whichever screen is open. */
export function useDutyPrefetch(): void {
  const fieldStaffInput = useHasRole(fieldStaff) ? {} : null;
  useRead(postRoutes.list, fieldStaffInput);
  useRead(incidentCategoryRoutes.list, fieldStaffInput);
  useRead(patrolRouteRoutes.mine, useHasRole(patrollers) ? {} : null);
  useOfflineRoundReminder();
  const duty = useRead(attendanceRoutes.mine, fieldStaffInput).data;
  const briefing = useRead(onPostRoutes.getBriefing, fieldStaffInput).data;
  useDutyEndSync(duty?.shifts ?? [], briefing?.dutyEnd);
  const latestRecord = duty?.records[0];
  useEffect(() => {
    if (latestRecord) void adoptClocking(latestRecord);
  }, [latestRecord]);
}
