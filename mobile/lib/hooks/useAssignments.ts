import { fieldStaff } from '@watchround/core/roles';
import { responderState } from '@watchround/core/routes/emergencies';
import {
  emergencyResponseRoutes,
  type Assignment,
} from '@watchround/core/routes/emergencyResponse';
import { getStateItemId } from '@/lib/services/emergencyResponse';
import { useRecentItems } from '@/lib/services/outbox/queue';
import { useHasRole } from './useMe';
import { useRead, type ReadResult } from './useRead';

/** The member's emergency calls, with state changes that are still queued applied. */
export function useAssignments(): ReadResult<Assignment[]> {
  const { data, error, refetch } = useRead(
    emergencyResponseRoutes.listAssignments,
    useHasRole(fieldStaff) ? {} : null,
  );
  const recentIds = useRecentItems().map(({ id }) => id);
  const getState = (assignment: Assignment) =>
    responderState.options.findLast(
      (option) =>
        option === assignment.state || recentIds.includes(getStateItemId(assignment, option)),
    ) ?? assignment.state;
  return {
    data: data
      ?.map((assignment) => ({ ...assignment, state: getState(assignment) }))
      .filter(({ state }) => state !== 'declined'),
    error,
    refetch,
  };
}
