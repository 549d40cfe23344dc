import { incidentHandlers } from '../modules/incidents';
import { patrolRouteHandlers } from '../modules/patrol/routes';
import { runHandlers } from '../modules/patrol/runs';
import type { Job } from '../platform/jobs';

export const patrolAreaHandlers = {
  incidents: incidentHandlers,
  patrolRoutes: patrolRouteHandlers,
  runs: runHandlers,
};

export const patrolAreaJobs: Job[] = [];
