import type { ServiceRecord } from '@watchround/core/routes/profiles';
import { alarmCategoryKeys } from '@watchround/core/rules/incident';
import { getLicenceStatus, type LicenceStatus } from '@watchround/core/rules/licence';
import { sql } from 'kysely';
import { getToday } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { getCreditScore } from '../credit';
import { attachmentOf } from '../media/attachments';

type Totals = Pick<
  ServiceRecord,
  'dutyYears' | 'shiftCount' | 'patrolCount' | 'incidentCount' | 'rewardCount'
>;

/** The oldest photo in the member's face library. */
export async function findPortraitId({ db }: Context, memberId: string): Promise<string | null> {
  const template = await db
    .selectFrom('faceTemplates')
    .select('photoId')
    .where('memberId', '=', memberId)
    .orderBy('createdAt')
    .executeTakeFirst();
  return template?.photoId ?? null;
}

async function countTotals(ctx: Context, memberId: string): Promise<Totals> {
  const { rows } = await sql<Totals>`
    select greatest(0, extract(year from age(${getToday(ctx)}::date, hired_on))) as duty_years,
      (select count(distinct (day, shift_id)) from attendance
        where member_id = ${memberId} and type = 'in' and valid) as shift_count,
      (select count(*) from runs where member_id = ${memberId} and state = 'done') as patrol_count,
      (select count(*) from incidents where reporter_id = ${memberId} and category_id not in (
        select id from incident_categories where key = any(${alarmCategoryKeys}))) as incident_count,
      (select coalesce(sum(case when is_reversal then -1 else 1 end), 0) from credit_events
        where member_id = ${memberId} and kind = 'reward') as reward_count
    from members where id = ${memberId}`.execute(ctx.db);
  return rows[0]!;
}

async function loadLicenceStatus(ctx: Context, memberId: string): Promise<LicenceStatus> {
  const licence = await ctx.db
    .selectFrom('staffDetails')
    .select(['licenceNo', 'licenceExpiresOn'])
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return licence ? getLicenceStatus(licence, getToday(ctx)) : 'none';
}

export async function loadServiceRecord(ctx: Context, memberId: string): Promise<ServiceRecord> {
  return {
    ...(await countTotals(ctx, memberId)),
    licenceStatus: await loadLicenceStatus(ctx, memberId),
    score: await getCreditScore(ctx, memberId),
    photo: await attachmentOf(ctx, await findPortraitId(ctx, memberId)),
  };
}
