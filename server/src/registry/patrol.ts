import { dutyEndJob } from '../modules/attendance/dutyEnd';
import { onPostHandlers } from '../modules/attendance/onPost';
import { incidentCategoryHandlers } from '../modules/incidents/categories';
import { incidentHandlers } from '../modules/incidents/handlers';
import { runDeadlineJob } from '../modules/patrol/reconcile';
import { patrolReportHandlers } from '../modules/patrol/reports';
import { roundHandlers, scheduleJob } from '../modules/patrol/rounds';
import { patrolRouteHandlers } from '../modules/patrol/routes';
import { runHandlers } from '../modules/patrol/runs';
import { checkpointFaceJob } from '../modules/patrol/scans';
import type { Job } from '../platform/jobs';

export const patrolAreaHandlers = {
  incidentCategories: incidentCategoryHandlers,
  incidents: incidentHandlers,
  onPost: onPostHandlers,
  patrolReports: patrolReportHandlers,
  patrolRoutes: patrolRouteHandlers,
  rounds: roundHandlers,
  runs: runHandlers,
};

export const patrolAreaJobs: Job[] = [checkpointFaceJob, dutyEndJob, runDeadlineJob, scheduleJob];
