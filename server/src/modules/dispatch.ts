import type { dispatchRoutes } from '@watchround/core/routes/dispatch';
import type { Handlers } from '../platform/handlers';
import { countAttendance } from './attendance/queries';
import { countUnclosedIncidents, listUnclosedIncidents } from './incidents/queries';
import { memberById } from './members/directory';
import { countRunPoints } from './patrol/statistics';
import { countLateAndAbsent } from './roster/queries';
import { countShifts } from './shifts';
import { countOpenTasks } from './tasks';
import { getTrackOfDay, guardsOnDuty } from './tracks/duty';

export const dispatchHandlers: Handlers<typeof dispatchRoutes> = {
  guards: guardsOnDuty,
  incidents: listUnclosedIncidents,
  async getTrack(ctx, { memberId, day }) {
    await memberById(ctx, memberId);
    return getTrackOfDay(ctx, memberId, day);
  },
  dashboard: async (ctx, { day }) => ({
    ...(await countShifts(ctx, day)),
    ...(await countAttendance(ctx, day)),
    ...(await countLateAndAbsent(ctx, day)),
    ...(await countRunPoints(ctx, day)),
    ...(await countUnclosedIncidents(ctx)),
    ...(await countOpenTasks(ctx)),
  }),
};
