import { hasRole, overseers, type Role } from '@watchround/core/roles';
import type { Context, MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { conflict } from '../../platform/refusal';
import { clockOutLeaver } from '../attendance/clocking';
import { audit } from '../audit';
import { endAllSessions } from '../auth/sessions';
import { unbindCardOfMember } from '../cards/binding';
import { withdrawLeaverFromContracts } from '../contracts/workflow';
import { reassignEmergencies } from '../emergencies/command';
import { notify } from '../inbox';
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

async function assertAnotherAdmin(ctx: Context, memberId: string): Promise<void> {
  // Two admins removing each other at the same moment must not both succeed.
  await takeTurn(ctx.db, `admins of ${ctx.company.id}`);
  const adminIds = await idsInRole(ctx, 'admin');
  if (adminIds.every((id) => id === memberId)) throw conflict('people.lastAdmin');
}

export async function changeRole(ctx: MemberContext, memberId: string, role: Role): Promise<void> {
  const member = await activeMember(ctx, memberId);
  if (member.role === role) return;
  await assertRoleAllowed(ctx, role);
  await assertAnotherAdmin(ctx, memberId);
  await updateMember(ctx, memberId, { role });
  await reassignEmergencies(ctx, memberId);
  if (!hasRole({ role }, overseers)) await reassignReviews(ctx, memberId);
  await audit(ctx, 'audit.roleChanged', { name: member.name, role: `people.role.${role}` });
  dropSockets(ctx, memberId);
}

/** Every module that assigns work reassigns or cancels the leaver's here. */
async function reassignOpenWork(
  ctx: MemberContext,
  leaver: { id: string; name: string },
): Promise<void> {
  await unbindCardOfMember(ctx, leaver.id);
  await clockOutLeaver(ctx, leaver.id);
  await endAllDuty(ctx, leaver.id);
  await reassignEmergencies(ctx, leaver.id);
  await reassignOpenTasks(ctx, leaver.id);
  await reassignOfficeWork(ctx, leaver.id);
  await reassignMeetings(ctx, leaver.id);
  await withdrawLeaverFromContracts(ctx, leaver.id);
  const count = await cancelComingShifts(ctx, leaver.id);
  if (count > 0) {
    const params = { name: leaver.name, count };
    await notify(ctx, await supervisorIds(ctx), {
      text: 'shifts.leaverNotice',
      params,
      link: '/shifts/uncovered',
    });
  }
}

export async function markAsLeft(ctx: MemberContext, memberId: string): Promise<void> {
  const member = await activeMember(ctx, memberId);
  await assertAnotherAdmin(ctx, memberId);
  await updateMember(ctx, memberId, { status: 'left' });
  if (member.accountId) await endAllSessions(ctx, member.accountId);
  await reassignOpenWork(ctx, member);
  await audit(ctx, 'audit.markedLeft', { name: member.name });
  dropSockets(ctx, memberId);
}
