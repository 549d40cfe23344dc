import { incidentCategoryRoutes } from '../routes/incidentCategories';
import { incidentRoutes } from '../routes/incidents';
import { patrolRouteRoutes } from '../routes/patrolRoutes';
import { runRoutes } from '../routes/runs';

export const patrolApi = {
  incidentCategories: incidentCategoryRoutes,
  incidents: incidentRoutes,
  patrolRoutes: patrolRouteRoutes,
  runs: runRoutes,
};

export type PatrolTopic = 'incidentCategories' | 'incidents' | 'routes' | 'runs';
