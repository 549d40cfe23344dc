import { approvalRoutes } from '@watchround/core/routes/approvals';
import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { memberRoutes } from '@watchround/core/routes/members';
import { rosterRoutes } from '@watchround/core/routes/roster';
import { DAY, plus } from '@watchround/core/time';
import { expect } from 'vitest';
import { inviteMember } from '../../../../dev/actions/accounts';
import { requestLeave, submitRequest } from '../../../../dev/actions/approvals';
import { submitClocking } from '../../../../dev/actions/duty';
import { listSignerStates, test } from '../../../../test/support/contractFixtures';
import { createShift } from '../../../../test/support/testServer';

async function appointGuardAsEditor({ admin, guard }) {
  await admin.server.querySql('update companies set is_association = true');
  await admin.call(memberRoutes.setRole, { memberId: guard.id, role: 'editor' });
}

test("a demoted supervisor's pending approval passes to an admin", async ({
  company: { admin, supervisor, guard },
}) => {
  const approvalId = await requestLeave(guard, '2027-02-10');
  await admin.call(memberRoutes.setRole, { memberId: supervisor.id, role: 'guard' });
  expect(await guard.call(approvalRoutes.get, { approvalId })).toMatchObject({
    approverName: 'Anna Admin',
  });
});

test('an admin step passes on when its approver becomes a supervisor', async ({
  company: { admin, guard },
}) => {
  const approvalId = await submitRequest(guard, {
    kind: 'expense',
    lines: [{ description: 'Taxi', amount: '30' }],
  });
  const secondAdmin = await inviteMember(admin, 'admin', 'Ben Admin');
  await secondAdmin.call(memberRoutes.setRole, { memberId: admin.id, role: 'supervisor' });
  expect(await guard.call(approvalRoutes.get, { approvalId })).toMatchObject({
    approverName: 'Ben Admin',
  });
});

test('a leaver is withdrawn from an unsigned contract', async ({
  company: { admin, guard },
  contractId,
}) => {
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect((await listSignerStates(admin, contractId))[0]).toBe('left');
});

test('the coming shift of a guard who becomes an editor needs cover', async ({
  server,
  company,
}) => {
  const { id } = await createShift(company, { startsAt: plus(server.getTime(), DAY) });
  await appointGuardAsEditor(company);
  expect((await company.admin.call(rosterRoutes.listUncovered, {})).items).toMatchObject([{ id }]);
});

test('a guard who becomes an editor is no longer on duty', async ({ company }) => {
  await submitClocking(company.guard, 'in', company.post);
  await appointGuardAsEditor(company);
  expect(await company.admin.call(dispatchRoutes.guards, {})).toEqual([]);
});
