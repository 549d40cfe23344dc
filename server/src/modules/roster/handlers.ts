import type { rosterRoutes } from '@watchround/core/routes/roster';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { postById } from '../posts';
import { isUncovered } from '../shifts';
import { exportHours } from './hours';
import { copyLastWeek, createSeries } from './planning';
import { loadRoster, selectLateAndAbsent, selectRosterShifts } from './queries';

export const rosterHandlers: Handlers<typeof rosterRoutes> = {
  async getWeek(ctx, { postId, day }) {
    await postById(ctx, postId);
    return loadRoster(ctx, postId, day);
  },

  copyLastWeek,
  createSeries,
  listLateAndAbsent: (ctx, input) =>
    page(selectLateAndAbsent(ctx, input.day), ['shifts.startsAt', 'desc'], input),
  listUncovered: (ctx, input) =>
    page(
      selectRosterShifts(ctx).where(isUncovered).where('endsAt', '>', ctx.now),
      ['shifts.startsAt', 'asc'],
      input,
    ),
  exportHours: { detached: exportHours },
};
