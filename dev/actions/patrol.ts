import type { Place } from '@watchround/core/fields';
import type { Input } from '@watchround/core/route';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { incidentRoutes } from '@watchround/core/routes/incidents';
import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { runRoutes } from '@watchround/core/routes/runs';
import type { CategoryKey } from '@watchround/core/rules/incident';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../server/apiClient';
import type { ControlledServer } from '../server/controlledServer';
import { createPosition } from './duty';

export type PrintedCode = Place & { id: string; name: string; routeName: string; code: string };

/** The codes on the printed sheets, which no JSON route returns. Lists all routes without `routeId`. */
export const listPrintedCodes = (
  server: ControlledServer,
  routeId?: string,
): Promise<PrintedCode[]> =>
  server.querySql(
    `select point.id, point.name, route.name as "routeName", code, lat, lng
     from routes route join checkpoints point on point.route_id = route.id and point.version = route.version
     where $1::uuid is null or route.id = $1 order by route.name, seq`,
    [routeId],
  );

/** Returns the run's id. */
export async function startRun(guard: ApiClient, routeId: string): Promise<string> {
  const id = randomUUID();
  const { version } = await guard.call(patrolRouteRoutes.get, { routeId });
  await guard.call(runRoutes.start, { id, routeId, version, at: guard.server.getTime() });
  return id;
}

export const scanCheckpoint = (
  guard: ApiClient,
  runId: string,
  checkpoint: PrintedCode,
  location: Place = checkpoint,
  overrides: Partial<Input<typeof runRoutes.scan>> = {},
) =>
  guard.call(runRoutes.scan, {
    id: randomUUID(),
    runId,
    code: checkpoint.code,
    at: guard.server.getTime(),
    position: createPosition(location),
    ...overrides,
  });

/** Returns the incident's id. `category` is the key of a built-in category. */
export async function reportIncident(
  reporter: ApiClient,
  {
    category,
    ...details
  }: Partial<Input<typeof incidentRoutes.report>> & { category?: CategoryKey } = {},
): Promise<string> {
  const categories = category ? await reporter.call(incidentCategoryRoutes.list, {}) : [];
  const report = {
    id: randomUUID(),
    categoryId: categories.find(({ key }) => key === category)?.id,
    at: reporter.server.getTime(),
    position: null,
    ...details,
  };
  await reporter.call(incidentRoutes.report, report);
  return report.id;
}
