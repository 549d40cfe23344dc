import { MINUTE, plus, timeOf } from '@watchround/core/time';
import type { Context } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { notify } from '../inbox';
import { supervisorIds } from '../members/directory';

const ABSENCE_CHECK_DELAY_MS = 15 * MINUTE;

/** Reports the shifts that began at `startsAt` and have no clock-in, in one notice per recipient. */
async function reportAbsences(ctx: Context, startsAt: string): Promise<void> {
  const shifts = await ctx.db
    .selectFrom('shifts')
    .select('memberId')
    .where('startsAt', '=', startsAt)
    .where('endsAt', '>', ctx.now)
    .where('cancelledAt', 'is', null)
    .where('leaveId', 'is', null)
    .where('clockedInAt', 'is', null)
    .execute();
  if (shifts.length === 0) return;
  const absenteeIds = shifts.map(({ memberId }) => memberId);
  const time = timeOf(startsAt, ctx.company.timeZone);
  await notify(ctx, absenteeIds, {
    text: 'shifts.clockInReminder',
    params: { time },
    link: '/duty',
  });
  await notify(ctx, await supervisorIds(ctx), {
    text: 'shifts.absenceNotice',
    params: { time, count: shifts.length },
    link: '/shifts/late',
  });
}

export const absenceJob: Job<{ startsAt: string }> = {
  name: 'roster.checkAbsences',
  run: ({ transact }, { startsAt }) => transact((ctx) => reportAbsences(ctx, startsAt)),
};

/** Shifts with the same `startsAt` share one job. A shift planned after its check time gets none. */
export async function scheduleAbsenceCheck(ctx: Context, startsAt: string): Promise<void> {
  const checkAt = plus(startsAt, ABSENCE_CHECK_DELAY_MS);
  if (checkAt > ctx.now)
    await enqueue(ctx, absenceJob, { startsAt }, { at: checkAt, key: checkAt });
}
