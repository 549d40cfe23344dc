import { incidentCategoryRoutes } from '../routes/incidentCategories';
import { incidentRoutes } from '../routes/incidents';
import { onPostRoutes } from '../routes/onPost';
import { patrolReportRoutes } from '../routes/patrolReports';
import { patrolRouteRoutes } from '../routes/patrolRoutes';
import { roundRoutes } from '../routes/rounds';
import { runRoutes } from '../routes/runs';

export const patrolApi = {
  incidentCategories: incidentCategoryRoutes,
  incidents: incidentRoutes,
  onPost: onPostRoutes,
  patrolReports: patrolReportRoutes,
  patrolRoutes: patrolRouteRoutes,
  rounds: roundRoutes,
  runs: runRoutes,
};

export type PatrolTopic =
  'handovers' | 'incidentCategories' | 'incidents' | 'rounds' | 'routes' | 'runs';
