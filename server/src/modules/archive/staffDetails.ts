import type { StaffRecord } from '@watchround/core/routes/members';
import type { Context } from '../../platform/context';
import { takeTurn } from '../../platform/database';

export const detailColumns = [
  'employeeNo',
  'jobTitle',
  'licenceNo',
  'licenceExpiresOn',
  'address',
  'emergencyContact',
] as const;

type StaffDetails = { id: string } & Partial<Pick<StaffRecord, (typeof detailColumns)[number]>>;

/** Serialises writes to the company's staff records until the transaction ends. */
export const lockStaffRecords = ({ db, company }: Context): Promise<void> =>
  takeTurn(db, `staff records of ${company.id}`);

/** Replaces every detail column of each member. A missing or blank value is stored as null. */
export async function saveStaffDetails(ctx: Context, records: StaffDetails[]): Promise<void> {
  await ctx.db
    .insertInto('staffDetails')
    .values(
      records.map((record) => ({
        memberId: record.id,
        ...Object.fromEntries(detailColumns.map((column) => [column, record[column] || null])),
      })),
    )
    .onConflict((row) =>
      row
        .columns(['companyId', 'memberId'])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(detailColumns.map((column) => [column, ref(`excluded.${column}`)])),
        ),
    )
    .execute();
  ctx.live.changed('members');
}
