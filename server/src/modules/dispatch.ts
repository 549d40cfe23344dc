import type { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { LONGEST_SHIFT_MS } from '@watchround/core/routes/shifts';
import { dayOf, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { countAttendance } from './attendance/queries';
import { countUnclosedIncidents, listUnclosedIncidents } from './incidents/queries';
import { memberById } from './members/directory';
import { countRunPoints } from './patrol/statistics';
import { countLateAndAbsent } from './roster/queries';
import { countShifts } from './shifts';
import { countOpenTasks } from './tasks';
import { getTrackOfDay } from './tracks/duty';
import { listGuardsOnDuty } from './tracks/guardsOnDuty';

async function getDutyDay({ db, now, company }: Context): Promise<{ day: string }> {
  const { medianStartsAt } = await db
    .selectFrom('shifts')
    .select(
      sql<string | null>`percentile_disc(0.5) within group (order by starts_at desc)`.as(
        'medianStartsAt',
      ),
    )
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>', plus(now, -LONGEST_SHIFT_MS))
    .where('startsAt', '<=', now)
    .where('endsAt', '>', now)
    .executeTakeFirstOrThrow();
  return { day: dayOf(medianStartsAt ?? now, company.timeZone) };
}

const countDashboard = async (ctx: Context, { day }: { day: string }) => ({
  ...(await countShifts(ctx, day)),
  ...(await countAttendance(ctx, day)),
  ...(await countLateAndAbsent(ctx, day)),
  ...(await countRunPoints(ctx, day)),
  ...(await countUnclosedIncidents(ctx)),
  ...(await countOpenTasks(ctx)),
});

export const dispatchHandlers: Handlers<typeof dispatchRoutes> = {
  guards: { shared: listGuardsOnDuty },
  incidents: { shared: listUnclosedIncidents },
  getDutyDay: { shared: getDutyDay },
  async getTrack(ctx, { memberId, day }) {
    await memberById(ctx, memberId);
    return getTrackOfDay(ctx, memberId, day);
  },
  dashboard: { shared: countDashboard },
};
