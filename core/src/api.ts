import { accountApi } from './api/account';
import { dutyApi } from './api/duty';
import { emergencyApi } from './api/emergency';
import { meetingsApi } from './api/meetings';
import { officeApi } from './api/office';
import { patrolApi } from './api/patrol';
import type { Route } from './route';

/** Every route table. The server does not compile without a handler for each entry. */
export const api = {
  ...accountApi,
  ...dutyApi,
  ...emergencyApi,
  ...meetingsApi,
  ...officeApi,
  ...patrolApi,
};

export const allRoutes: Route[] = Object.values(api).flatMap((table) =>
  Object.values<Route>(table),
);
