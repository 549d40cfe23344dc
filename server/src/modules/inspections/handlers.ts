import type { inspectionRoutes } from '@watchround/core/routes/inspections';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { conflict, invalid } from '../../platform/refusal';
import { listPostStaffIds } from '../office/postStaff';
import { postById } from '../posts';
import {
  assertInspector,
  cancelInspections,
  getOwnPostBounds,
  planInspection,
  resolvePlan,
} from './planning';
import {
  getInspection,
  getInspectionStatistics,
  listAssignedInspections,
  selectVisibleInspections,
} from './queries';
import { createInspectionReport } from './report';
import { submitInspection } from './submission';

export const inspectionHandlers: Handlers<typeof inspectionRoutes> = {
  get: getInspection,
  listAssigned: listAssignedInspections,
  getStatistics: getInspectionStatistics,
  submit: submitInspection,
  exportPdf: { detached: createInspectionReport },

  list(ctx, filter) {
    let query = selectVisibleInspections(ctx).where(
      'state',
      filter.finished ? '!=' : '=',
      'planned',
    );
    if (filter.postId) query = query.where('inspections.postId', '=', filter.postId);
    return page(query, ['inspections.plannedOn', filter.finished ? 'desc' : 'asc'], filter);
  },

  async create(ctx, input) {
    const { inspectorId, postId } = input;
    await assertInspector(ctx, inspectorId, 'inspectorId');
    await postById(ctx, postId);
    const staffIds = await listPostStaffIds(ctx, postId, getOwnPostBounds(ctx, input.plannedOn));
    if (staffIds.includes(inspectorId)) throw invalid('inspectorId', 'inspections.ownPost');
    return planInspection(ctx, { ...(await resolvePlan(ctx, input)), inspectorId, postId });
  },

  async cancel(ctx, { inspectionId, reason }) {
    if ((await cancelInspections(ctx, 'id', inspectionId, reason)) > 0) return;
    const { state } = await getInspection(ctx, { inspectionId });
    throw conflict('office.stateChanged', { state: `inspections.state.${state}` });
  },
};
