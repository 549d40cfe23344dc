import { fieldStaff, patrollers } from '@watchround/core/roles';
import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { postRoutes } from '@watchround/core/routes/posts';
import { useEffect } from 'react';
import { adoptClocking } from '@/lib/services/clocking';
import { useHasRole } from './useMe';
import { useRead } from './useRead';

/** Keeps the reads that duty and patrol need offline in the cache, whichever screen is open. */
export function useDutyPrefetch(): void {
  const isFieldStaff = useHasRole(fieldStaff);
  useRead(postRoutes.list, isFieldStaff ? {} : null);
  useRead(patrolRouteRoutes.mine, useHasRole(patrollers) ? {} : null);
  const latestRecord = useRead(attendanceRoutes.mine, isFieldStaff ? {} : null).data?.records[0];

  useEffect(() => {
    if (latestRecord) void adoptClocking(latestRecord);
  }, [latestRecord]);
}
