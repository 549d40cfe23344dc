import type { dispatchRoutes } from '@watchround/core/routes/dispatch';
import type { Handlers } from '../platform/handlers';
import { countAttendance } from './attendance/queries';
import { countUnclosedIncidents, listUnclosedIncidents } from './incidents/queries';
import { countRunPoints } from './patrol/statistics';
import { countShifts } from './shifts';
import { countOpenTasks } from './tasks';
import { guardsOnDuty } from './tracks/duty';

export const dispatchHandlers: Handlers<typeof dispatchRoutes> = {
  guards: guardsOnDuty,
  incidents: listUnclosedIncidents,
  dashboard: async (ctx, { day }) => ({
    ...(await countShifts(ctx, day)),
    ...(await countAttendance(ctx, day)),
    ...(await countRunPoints(ctx, day)),
    ...(await countUnclosedIncidents(ctx)),
    ...(await countOpenTasks(ctx)),
  }),
};
