import { accountApi } from './api/account';
import { archiveApi } from './api/archive';
import { contractsApi } from './api/contracts';
import { dutyApi } from './api/duty';
import { emergencyApi } from './api/emergency';
import { gateApi } from './api/gate';
import { meetingsApi } from './api/meetings';
import { officeApi } from './api/office';
import { patrolApi } from './api/patrol';
import { publishingApi } from './api/publishing';
import { workforceApi } from './api/workforce';
import type { Route } from './route';

/** Every route table. The server does not compile without a handler for each entry. */
export const api = {
  ...accountApi,
  ...archiveApi,
  ...contractsApi,
  ...dutyApi,
  ...emergencyApi,
  ...gateApi,
  ...meetingsApi,
  ...officeApi,
  ...patrolApi,
  ...publishingApi,
  ...workforceApi,
};

export const allRoutes: Route[] = Object.values(api).flatMap((table) =>
  Object.values<Route>(table),
);
