import { incidentCategoryHandlers } from '../modules/incidents/categories';
import { incidentHandlers } from '../modules/incidents/handlers';
import { patrolRouteHandlers } from '../modules/patrol/routes';
import { runHandlers } from '../modules/patrol/runs';
import type { Job } from '../platform/jobs';

export const patrolAreaHandlers = {
  incidentCategories: incidentCategoryHandlers,
  incidents: incidentHandlers,
  patrolRoutes: patrolRouteHandlers,
  runs: runHandlers,
};

export const patrolAreaJobs: Job[] = [];
