import { fieldStaff } from '@watchround/core/roles';
import { inspectionRoutes } from '@watchround/core/routes/inspections';
import { useHasRole } from './useMe';
import { useRead } from './useRead';

/** Keeps the reads that inspections need offline in the cache, whichever screen is open. */
export function useOfficePrefetch(): void {
  useRead(inspectionRoutes.listAssigned, useHasRole(fieldStaff) ? {} : null);
}
