import { approvalRoutes } from '@watchround/core/routes/approvals';
import { memberRoutes } from '@watchround/core/routes/members';
import { expect } from 'vitest';
import { requestLeave } from '../../../../dev/actions/approvals';
import { listSignerStates, test } from '../../../../test/support/contractFixtures';

test("a demoted supervisor's pending approval passes to an admin", async ({
  company: { admin, supervisor, guard },
}) => {
  const approvalId = await requestLeave(guard, '2027-02-10');
  await admin.call(memberRoutes.setRole, { memberId: supervisor.id, role: 'guard' });
  expect(await guard.call(approvalRoutes.get, { approvalId })).toMatchObject({
    approverName: 'Anna Admin',
  });
});

test('a leaver is withdrawn from an unsigned contract', async ({
  company: { admin, guard },
  contractId,
}) => {
  await admin.call(memberRoutes.remove, { memberId: guard.id });
  expect((await listSignerStates(admin, contractId))[0]).toBe('left');
});
