import { incidentRoutes } from '../routes/incidents';
import { patrolRouteRoutes } from '../routes/patrolRoutes';
import { runRoutes } from '../routes/runs';

export const patrolApi = {
  incidents: incidentRoutes,
  patrolRoutes: patrolRouteRoutes,
  runs: runRoutes,
};

export type PatrolTopic = 'incidents' | 'routes' | 'runs';
