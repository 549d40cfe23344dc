import type { Role } from '@watchround/core/roles';
import { dayOf } from '@watchround/core/time';
import type { Insertable, Updateable } from 'kysely';
import type { Context } from '../../platform/context';
import { conflict, found, invalid } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';

type Members = Tables['members'];

export const memberById = ({ db }: Context, id: string) =>
  found(db.selectFrom('members').selectAll().where('id', '=', id));

/** For giving someone new work, which a leaver cannot take. */
export async function activeMember(ctx: Context, id: string) {
  const member = await memberById(ctx, id);
  if (member.status === 'left') throw conflict('people.hasLeft', { name: member.name });
  return member;
}

/** Excludes people who have not signed in: they cannot act on work or notifications. */
export async function idsInRole({ db }: Context, role: Role): Promise<string[]> {
  const rows = await db
    .selectFrom('members')
    .select('id')
    .where('role', '=', role)
    .where('status', '=', 'active')
    .where('accountId', 'is not', null)
    .execute();
  return rows.map((row) => row.id);
}

/** Who gets a supervisor's notifications: the admins, where there is no supervisor. */
export async function supervisorIds(ctx: Context): Promise<string[]> {
  const supervisors = await idsInRole(ctx, 'supervisor');
  return supervisors.length > 0 ? supervisors : idsInRole(ctx, 'admin');
}

/** What editors publish reaches every company, so only an association may have them. */
export async function assertRoleAllowed({ db }: Context, role: Role): Promise<void> {
  if (role !== 'editor') return;
  const company = await found(db.selectFrom('companies').select('isAssociation'));
  if (!company.isAssociation) throw invalid('role', 'people.editorsNeedAssociation');
}

export function addMember(
  { db, now, company }: Omit<Context, 'live'>,
  member: Omit<Insertable<Members>, 'hiredOn'> & { hiredOn?: string },
) {
  return db
    .insertInto('members')
    .values({ ...member, hiredOn: member.hiredOn ?? dayOf(now, company.timeZone) })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Inserts new members. Of an existing member, only `hiredOn` is updated. */
export async function upsertImportedMembers(
  { db }: Context,
  members: Insertable<Members>[],
): Promise<void> {
  await db
    .insertInto('members')
    .values(members)
    .onConflict((row) =>
      row
        .columns(['companyId', 'id'])
        .doUpdateSet(({ ref }) => ({ hiredOn: ref('excluded.hiredOn') })),
    )
    .execute();
}

export async function updateMember(ctx: Context, id: string, changes: Updateable<Members>) {
  await ctx.db.updateTable('members').set(changes).where('id', '=', id).execute();
  ctx.live.changed('members');
  ctx.live.involve(id);
}

/** Open sockets were admitted under the member's old role, status or account. */
export const dropSockets = (ctx: Context, memberId: string): void =>
  ctx.live.send({ memberIds: [memberId] }, { type: 'disconnect' });
