import { fieldStaff, patrollers } from '@watchround/core/roles';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { planRoutes } from '@watchround/core/routes/plans';
import { postRoutes } from '@watchround/core/routes/posts';
import { useHasRole } from './useMe';
import { useRead } from './useRead';

/** Keeps the reads that field work needs offline in the cache, whichever screen is open. */
export function useOfflinePrefetch(): void {
  const fieldStaffInput = useHasRole(fieldStaff) ? {} : null;
  useRead(postRoutes.list, fieldStaffInput);
  useRead(incidentCategoryRoutes.list, fieldStaffInput);
  useRead(inspectionRoutes.listAssigned, fieldStaffInput);
  useRead(planRoutes.list, fieldStaffInput);
  useRead(patrolRouteRoutes.mine, useHasRole(patrollers) ? {} : null);
}
