import { roles, type Role } from '@watchround/core/roles';
import type { Parsed } from '@watchround/core/route';
import { serviceBands } from '@watchround/core/routes/members';
import type { staffRoutes } from '@watchround/core/routes/staff';
import { licenceStatuses } from '@watchround/core/rules/licence';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { found, invalid } from '../../platform/refusal';
import { audit } from '../audit';
import { parseContact, type Contact } from '../auth/contacts';
import { setIdNumber } from '../idNumbers';
import { addMember, assertRoleAllowed, updateMember } from '../members/directory';
import {
  buildLicenceStatusSql,
  buildServiceBandSql,
  selectMembersWithDetails,
} from '../members/records';
import { importStaffFile } from './import/importStaff';
import { lockStaffRecords, saveStaffDetails } from './staffDetails';
import { exportStaffCsv } from './staffExport';

type StaffInput = Parsed<typeof staffRoutes.update>;

function parseContacts({ runtime }: Context, input: Record<Contact['kind'], string>) {
  function parseField(kind: Contact['kind']): string | null {
    if (!input[kind]) return null;
    const contact = parseContact(runtime, input[kind]);
    if (contact?.kind !== kind) throw invalid(kind, `archive.invalid.${kind}`);
    return contact.value;
  }
  return { phone: parseField('phone'), email: parseField('email') };
}

async function saveEmploymentData(ctx: Context, { memberId, ...input }: StaffInput): Promise<void> {
  const owner = await selectMembersWithDetails(ctx)
    .select('name')
    .where(sql<boolean>`lower(employee_no) = lower(${input.employeeNo})`)
    .where('members.id', '!=', memberId)
    .executeTakeFirst();
  if (owner) throw invalid('employeeNo', 'archive.valueInUse', owner);
  await saveStaffDetails(ctx, [{ ...input, id: memberId }]);
  if (input.idNumber) await setIdNumber(ctx, memberId, input.idNumber);
}

async function countStaffBy<Value extends string>(
  ctx: Context,
  expression: RawBuilder<Value>,
  values: readonly Value[],
) {
  const rows = await selectMembersWithDetails(ctx)
    .select([expression.$castTo<string>().as('value'), ctx.db.fn.countAll<number>().as('count')])
    .where('status', '=', 'active')
    .groupBy('value')
    .execute();
  return values.map((value) => ({
    value,
    count: rows.find((row) => row.value === value)?.count ?? 0,
  }));
}

export const staffHandlers: Handlers<typeof staffRoutes> = {
  async create(ctx, input) {
    const { name, role, hiredOn } = input;
    await assertRoleAllowed(ctx, role);
    await lockStaffRecords(ctx);
    const member = await addMember(ctx, {
      name,
      role,
      hiredOn,
      language: ctx.caller.language,
      ...parseContacts(ctx, input),
    });
    await saveEmploymentData(ctx, { ...input, memberId: member.id });
    await audit(ctx, 'archive.auditAdded', { name });
    return member;
  },

  async update(ctx, input) {
    const { memberId, name, hiredOn } = input;
    await lockStaffRecords(ctx);
    const { accountId } = await found(
      ctx.db.selectFrom('members').select('accountId').where('id', '=', memberId).forNoKeyUpdate(),
    );
    // The contacts of an account change only by a one-time code.
    const contacts = accountId ? {} : parseContacts(ctx, input);
    await updateMember(ctx, memberId, { name, hiredOn, ...contacts });
    await saveEmploymentData(ctx, input);
    await audit(ctx, 'archive.auditEdited', { name });
    if (input.idNumber) await audit(ctx, 'idNumbers.auditSet', { name });
  },

  getStatistics: async (ctx) => ({
    byRole: await countStaffBy(ctx, sql.ref<Role>('role'), roles),
    byService: await countStaffBy(ctx, buildServiceBandSql(ctx), serviceBands),
    byLicence: await countStaffBy(ctx, buildLicenceStatusSql(ctx), licenceStatuses),
  }),

  exportCsv: { detached: exportStaffCsv },
  importFile: { detached: importStaffFile },
};
