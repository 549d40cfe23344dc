import type { Page } from '@watchround/core/fields';
import type { ServiceBand, StaffFilters, StaffRecord } from '@watchround/core/routes/members';
import { EXPIRY_WARNING_DAYS, type LicenceStatus } from '@watchround/core/rules/licence';
import { plusDays } from '@watchround/core/time';
import { sql, type RawBuilder } from 'kysely';
import { getToday } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { contains } from '../../platform/database';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';

const SEARCH_COLUMNS = ['name', 'phone', 'email', 'employeeNo', 'jobTitle', 'licenceNo'];

export const selectMembersWithDetails = ({ db }: Context) =>
  db.selectFrom('members').leftJoin('staffDetails', 'staffDetails.memberId', 'members.id');

export const selectStaffRecords = (ctx: Context) =>
  selectMembersWithDetails(ctx)
    .leftJoin('idNumbers', 'idNumbers.memberId', 'members.id')
    .selectAll('members')
    .select([
      'employeeNo',
      'jobTitle',
      'licenceNo',
      'licenceExpiresOn',
      'address',
      'emergencyContact',
      'lastFour as idLastFour',
      sql<boolean>`account_id is not null`.as('hasAccount'),
    ]);

export const getStaffRecord = (ctx: Context, memberId: string): Promise<StaffRecord> =>
  found(selectStaffRecords(ctx).where('members.id', '=', memberId));

/** `getLicenceStatus` for today as SQL, for filtering and grouping. */
export function buildLicenceStatusSql(ctx: Context): RawBuilder<LicenceStatus> {
  const today = getToday(ctx);
  return sql`case when licence_no is null then 'none'
    when licence_expires_on < ${today} then 'expired'
    when licence_expires_on <= ${plusDays(today, EXPIRY_WARNING_DAYS)} then 'expiring'
    else 'valid' end`;
}

export function buildServiceBandSql(ctx: Context): RawBuilder<ServiceBand> {
  const today = getToday(ctx);
  return sql`case when hired_on > ${today}::date - interval '1 year' then 'under1'
    when hired_on > ${today}::date - interval '3 years' then 'from1'
    when hired_on > ${today}::date - interval '5 years' then 'from3'
    when hired_on > ${today}::date - interval '10 years' then 'from5'
    else 'from10' end`;
}

export function listStaffRecords(
  ctx: Context,
  filters: StaffFilters & { cursor?: string; size?: number },
): Promise<Page<StaffRecord>> {
  let query = selectStaffRecords(ctx)
    .where('status', '=', filters.status)
    .where(contains(SEARCH_COLUMNS, filters.search));
  if (filters.role) query = query.where('role', '=', filters.role);
  if (filters.licence) query = query.where(buildLicenceStatusSql(ctx), '=', filters.licence);
  if (filters.service) query = query.where(buildServiceBandSql(ctx), '=', filters.service);
  if (filters.hasPendingSubmission)
    query = query.where(
      'members.id',
      'in',
      ctx.db.selectFrom('staffSubmissions').select('memberId').where('state', '=', 'pending'),
    );
  return page(query, ['members.name', 'asc'], filters);
}
