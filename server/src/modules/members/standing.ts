import { fieldStaff, hasRole, overseers, type Role } from '@watchround/core/roles';
import type { Context, MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { conflict } from '../../platform/refusal';
import { reassignApprovals } from '../approvals/assignment';
import { clockOutLeaver } from '../attendance/clocking';
import { audit } from '../audit';
import { endAllSessions } from '../auth/sessions';
import { unbindCardOfMember } from '../cards/binding';
import { withdrawLeaverFromContracts } from '../contracts/workflow';
import { reassignEmergencies } from '../emergencies/command';
import { notify } from '../inbox';
import { revokeInvitesOfMember } from '../invites';
import { reassignInspections } from '../inspections/planning';
import { reassignMeetings } from '../meetings/leavers';
import { reassignOfficeWork, reassignReviews } from '../office/leavers';
import { cancelComingShifts } from '../shifts';
import { reassignOpenTasks } from '../tasks';
import { endAllDuty } from '../tracks/duty';
import {
  activeMember,
  assertRoleAllowed,
  dropSockets,
  idsInRole,
  supervisorIds,
  updateMember,
} from './directory';

interface MemberReference {
  id: string;
  name: string;
}

async function assertAnotherAdmin(ctx: Context, memberId: string): Promise<void> {
  // Two admins removing each other at the same moment must not both succeed.
  await takeTurn(ctx.db, `admins of ${ctx.company.id}`);
  const adminIds = await idsInRole(ctx, 'admin');
  if (adminIds.every((id) => id === memberId)) throw conflict('people.lastAdmin');
}

/** Frees the member's card, ends their duty, passes on their inspections and vacates their coming shifts. */
async function endFieldWork(ctx: MemberContext, { id, name }: MemberReference): Promise<void> {
  await unbindCardOfMember(ctx, id);
  await clockOutLeaver(ctx, id);
  await endAllDuty(ctx, id);
  await reassignInspections(ctx, id);
  const count = await cancelComingShifts(ctx, id);
  if (count === 0) return;
  ctx.live.changed('shifts');
  await notify(ctx, await supervisorIds(ctx), {
    text: 'shifts.leaverNotice',
    params: { name, count },
    link: '/shifts/uncovered',
  });
}

export async function changeRole(ctx: MemberContext, memberId: string, role: Role): Promise<void> {
  const member = await activeMember(ctx, memberId);
  if (member.role === role) return;
  await assertRoleAllowed(ctx, role);
  await assertAnotherAdmin(ctx, memberId);
  await updateMember(ctx, memberId, { role });
  if (!hasRole({ role }, fieldStaff)) await endFieldWork(ctx, member);
  await reassignEmergencies(ctx, memberId);
  if (!hasRole({ role }, overseers)) await reassignReviews(ctx, memberId);
  else if (member.role === 'admin') await reassignApprovals(ctx, memberId);
  await audit(ctx, 'audit.roleChanged', { name: member.name, role: `people.role.${role}` });
  dropSockets(ctx, memberId);
}

/** Every module that assigns work reassigns or cancels the leaver's here. */
async function reassignOpenWork(ctx: MemberContext, leaver: MemberReference): Promise<void> {
  await endFieldWork(ctx, leaver);
  await reassignEmergencies(ctx, leaver.id);
  await reassignOpenTasks(ctx, leaver.id);
  await reassignOfficeWork(ctx, leaver.id);
  await reassignMeetings(ctx, leaver.id);
  await withdrawLeaverFromContracts(ctx, leaver.id);
}

export async function markAsLeft(ctx: MemberContext, memberId: string): Promise<void> {
  await revokeInvitesOfMember(ctx, memberId);
  const member = await activeMember(ctx, memberId);
  await assertAnotherAdmin(ctx, memberId);
  await updateMember(ctx, memberId, { status: 'left' });
  if (member.accountId) await endAllSessions(ctx, member.accountId);
  await reassignOpenWork(ctx, member);
  await audit(ctx, 'audit.markedLeft', { name: member.name });
  dropSockets(ctx, memberId);
}
