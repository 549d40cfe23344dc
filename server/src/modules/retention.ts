import type { retentionRoutes } from '@watchround/core/routes/retention';
import { DAY, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { enqueue, type Job } from '../platform/jobs';
import { found } from '../platform/refusal';
import { audit } from './audit';
import { eraseMedia } from './media/attachments';

const UNCLAIMED_UPLOAD_LIFETIME_MS = 7 * DAY;

const getRetention = ({ db }: Context) =>
  found(db.selectFrom('companies').select('trackRetentionDays'));

/**
 * Keeps an hour on either side of each incident that the member reported or that happened at a post
 * where they clocked in that day, and of each emergency that they were called to.
 */
async function deleteExpiredPoints(
  { db }: Context,
  memberId: string,
  cutoff: string,
): Promise<void> {
  await sql`
    delete from track_points where member_id = ${memberId} and at < ${cutoff} and not at <@ (
      select coalesce(range_agg(tstzrange(starts_at - interval '1 h', ends_at + interval '1 h')), '{}') from (
        select least(occurred_at, reported_at), reported_at from incidents where reporter_id = ${memberId}
        union all
        select least(occurred_at, reported_at), reported_at from attendance join incidents using (post_id)
        where member_id = ${memberId} and type = 'in' and reported_at between attendance.at and attendance.at + interval '1 day'
        union all
        select started_at, resolved_at from emergency_responders join emergencies on id = emergency_id
        where member_id = ${memberId}
      ) protected_periods (starts_at, ends_at))`.execute(db);
}

async function deleteUnclaimedUploads(ctx: Context): Promise<void> {
  const uploads = await ctx.db
    .selectFrom('media')
    .select('id')
    .where('claimed', '=', false)
    .where('createdAt', '<', plus(ctx.now, -UNCLAIMED_UPLOAD_LIFETIME_MS))
    .forUpdate()
    .execute();
  for (const { id } of uploads) await eraseMedia(ctx, id);
}

export const scheduleRetention = (ctx: Context): Promise<void> =>
  enqueue(ctx, retentionJob, {}, { at: plus(ctx.now, DAY), key: 'daily' });

export const retentionJob: Job<object> = {
  name: 'retention.apply',
  lane: 'heavy',
  async run({ transact }) {
    const { cutoff, members } = await transact(async (ctx) => {
      await scheduleRetention(ctx);
      await deleteUnclaimedUploads(ctx);
      const { trackRetentionDays } = await getRetention(ctx);
      return {
        cutoff: plus(ctx.now, -trackRetentionDays * DAY),
        members: await ctx.db.selectFrom('members').select('id').execute(),
      };
    });
    await transact(({ db }) => db.deleteFrom('lastFixes').where('at', '<', cutoff).execute());
    for (const { id } of members) await transact((ctx) => deleteExpiredPoints(ctx, id, cutoff));
  },
};

export const retentionHandlers: Handlers<typeof retentionRoutes> = {
  get: getRetention,
  async update(ctx, settings) {
    await ctx.db.updateTable('companies').set(settings).execute();
    await audit(ctx, 'company.auditRetention', { days: settings.trackRetentionDays });
  },
};
