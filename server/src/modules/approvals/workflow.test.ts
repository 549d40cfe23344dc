import { approvalRoutes } from '@watchround/core/routes/approvals';
import { inboxRoutes } from '@watchround/core/routes/inbox';
import { memberRoutes } from '@watchround/core/routes/members';
import { waitingRoutes } from '@watchround/core/routes/waiting';
import { adminStep, defaultStepRules } from '@watchround/core/rules/approvals';
import { DAY } from '@watchround/core/time';
import { expect } from 'vitest';
import { createCompany, inviteMember } from '../../../../dev/actions/accounts';
import { decideRequest, requestLeave, submitRequest } from '../../../../dev/actions/approvals';
import { test } from '../../../../test/support/serverTest';

const LEAVE_DAY = '2027-02-10';
const getApproval = (member, approvalId) => member.call(approvalRoutes.get, { approvalId });
const listIds = async (member, filter) =>
  (await member.call(approvalRoutes.list, filter)).items.map(({ id }) => id);
const setSteps = (admin, steps) =>
  admin.call(approvalRoutes.updateSettings, {
    currency: 'EUR',
    steps: { ...defaultStepRules, ...steps },
  });
const [supervisorStep] = defaultStepRules.leave;

test.for([
  ['2027-02-11', 'approved'],
  ['2027-02-12', 'approved'],
  ['2027-02-14', 'pending'],
])(
  'with an admin step above 3 days, leave from the 10th to %s is %s after one step',
  async ([to, expectedState], { company: { admin, supervisor, guard } }) => {
    await setSteps(admin, { leave: [supervisorStep, { ...adminStep, threshold: 3 }] });
    const approvalId = await requestLeave(guard, LEAVE_DAY, to);
    await decideRequest(supervisor, approvalId);
    expect((await getApproval(guard, approvalId)).state).toBe(expectedState);
  },
);

test('an expense above the threshold is approved only by its second step', async ({
  company: { admin, supervisor, guard },
}) => {
  await setSteps(admin, { expense: [supervisorStep, { ...adminStep, threshold: 100 }] });
  const approvalId = await submitRequest(guard, {
    kind: 'expense',
    lines: [{ description: 'Boots', amount: '100.01' }],
  });
  await decideRequest(supervisor, approvalId);
  await expect(decideRequest(supervisor, approvalId)).rejects.toThrow('403');
  await decideRequest(admin, approvalId);
  expect((await getApproval(guard, approvalId)).state).toBe('approved');
});

test('a threshold on the first step is refused', async ({ company: { admin } }) => {
  await expect(setSteps(admin, { leave: [{ ...adminStep, threshold: 3 }] })).rejects.toThrow(
    'The first step applies to every request',
  );
});

test('a supervisor cannot approve their own leave', async ({ company: { admin, supervisor } }) => {
  const approvalId = await requestLeave(supervisor, LEAVE_DAY);
  await expect(decideRequest(supervisor, approvalId)).rejects.toThrow('403');
  expect(await getApproval(supervisor, approvalId)).toMatchObject({
    state: 'pending',
    approverId: admin.id,
  });
});

test("the only admin's expense passes to a supervisor", async ({
  company: { admin, supervisor },
}) => {
  const approvalId = await submitRequest(admin, {
    kind: 'expense',
    lines: [{ description: 'Ink', amount: '9' }],
  });
  expect((await getApproval(admin, approvalId)).approverId).toBe(supervisor.id);
});

test('a sole admin decides their own request with a reason, and the record says so', async ({
  server,
}) => {
  const admin = await createCompany(server);
  const approvalId = await requestLeave(admin, LEAVE_DAY);
  await expect(decideRequest(admin, approvalId)).rejects.toThrow('approvals.commentRequired');
  await decideRequest(admin, approvalId, 'approved', 'I work alone');
  expect(await getApproval(admin, approvalId)).toMatchObject({
    state: 'approved',
    isSelfReviewed: true,
  });
});

test('a sole admin can no longer decide their own request once a supervisor has joined', async ({
  server,
}) => {
  const admin = await createCompany(server);
  const approvalId = await requestLeave(admin, LEAVE_DAY);
  await inviteMember(admin, 'supervisor', 'New Supervisor');
  await expect(decideRequest(admin, approvalId, 'approved', 'Mine')).rejects.toThrow('403');
});

test('a step passes on when its approver leaves the company', async ({
  company: { admin, supervisor, guard },
}) => {
  const approvalId = await requestLeave(guard, LEAVE_DAY);
  await admin.call(memberRoutes.remove, { memberId: supervisor.id });
  expect(await getApproval(guard, approvalId)).toMatchObject({
    state: 'pending',
    approverId: admin.id,
  });
});

test("a step passes on when its approver's leave begins", async ({
  server,
  company: { admin, supervisor, guard },
}) => {
  await decideRequest(admin, await requestLeave(supervisor, '2027-02-02'));
  const approvalId = await requestLeave(guard, LEAVE_DAY);
  expect((await getApproval(guard, approvalId)).approverId).toBe(supervisor.id);
  await server.advanceTime(DAY);
  expect((await getApproval(guard, approvalId)).approverId).toBe(admin.id);
});

test('a named approver gets the step', async ({ company: { admin, guard } }) => {
  const { id } = await inviteMember(admin, 'supervisor', 'Zoe Named');
  await setSteps(admin, { leave: [{ ...supervisorStep, approverId: id }] });
  expect((await getApproval(guard, await requestLeave(guard, LEAVE_DAY))).approverId).toBe(id);
});

test('a named admin who became a supervisor no longer gets the admin step', async ({
  company: { admin, guard },
}) => {
  const { id } = await inviteMember(admin, 'admin', 'Zoe Named');
  await setSteps(admin, { leave: [{ ...adminStep, approverId: id }] });
  await admin.call(memberRoutes.setRole, { memberId: id, role: 'supervisor' });
  expect((await getApproval(guard, await requestLeave(guard, LEAVE_DAY))).approverId).toBe(
    admin.id,
  );
});

test('of two simultaneous decisions the first stands', async ({
  company: { admin, supervisor, guard },
}) => {
  const approvalId = await requestLeave(guard, LEAVE_DAY);
  const input = { approvalId, version: 1, comment: 'Decided' };
  const [approval, rejection] = await Promise.all([
    supervisor.send(approvalRoutes.decide, { ...input, decision: 'approved' }),
    admin.send(approvalRoutes.decide, { ...input, decision: 'rejected' }),
  ]);
  expect([approval.statusCode, rejection.statusCode].sort()).toEqual([200, 409]);
  expect((await getApproval(guard, approvalId)).state).toBe(
    approval.statusCode === 200 ? 'approved' : 'rejected',
  );
});

test('a resubmitted request starts again at its first step', async ({
  company: { admin, supervisor, guard },
}) => {
  await setSteps(admin, { other: [supervisorStep, adminStep] });
  const approvalId = await submitRequest(guard, { kind: 'other', title: 'Boots' });
  await decideRequest(supervisor, approvalId);
  await decideRequest(admin, approvalId, 'returned', 'Which size?');
  await guard.call(approvalRoutes.resubmit, {
    approvalId,
    details: { kind: 'other', title: 'Boots, size 41' },
  });
  expect(await getApproval(guard, approvalId)).toMatchObject({
    state: 'pending',
    stepIndex: 0,
    approverId: supervisor.id,
  });
});

test('a withdrawn request cannot be decided', async ({ company: { supervisor, guard } }) => {
  const approvalId = await requestLeave(guard, LEAVE_DAY);
  await guard.call(approvalRoutes.withdraw, { approvalId });
  await expect(decideRequest(supervisor, approvalId)).rejects.toThrow('It is now: Withdrawn');
});

test('the approver is reminded once an hour', async ({ company: { supervisor, guard } }) => {
  const approvalId = await requestLeave(guard, LEAVE_DAY);
  await guard.call(approvalRoutes.remind, { approvalId });
  expect((await guard.send(approvalRoutes.remind, { approvalId })).statusCode).toBe(409);
  const { items } = await supervisor.call(inboxRoutes.list, {});
  expect(items.filter(({ text }) => text === 'approvals.notice.reminder')).toHaveLength(1);
});

test('a decision moves a request from "to decide" to "decided"', async ({
  company: { supervisor, guard },
}) => {
  const approvalId = await requestLeave(guard, LEAVE_DAY);
  expect(await listIds(supervisor, { view: 'toDecide' })).toEqual([approvalId]);
  await decideRequest(supervisor, approvalId);
  expect(await listIds(supervisor, { view: 'toDecide' })).toEqual([]);
  expect(await listIds(supervisor, { view: 'decided' })).toEqual([approvalId]);
});

test.for(['gia', 'WEDDING'])(
  'a search for "%s" finds the request',
  async (search, { company: { admin, guard, secondGuard } }) => {
    await requestLeave(secondGuard, LEAVE_DAY);
    const approvalId = await requestLeave(guard, LEAVE_DAY, LEAVE_DAY, 'A wedding');
    expect(await listIds(admin, { search })).toEqual([approvalId]);
  },
);

test('a returned request waits for its requester', async ({ company: { supervisor, guard } }) => {
  await decideRequest(supervisor, await requestLeave(guard, LEAVE_DAY), 'returned', 'Which day?');
  expect(await guard.call(waitingRoutes.list, {})).toMatchObject([
    { text: 'waiting.returnedApproval' },
  ]);
});

test("a guard cannot see a colleague's request", async ({ company: { guard, secondGuard } }) => {
  await expect(getApproval(secondGuard, await requestLeave(guard, LEAVE_DAY))).rejects.toThrow(
    '404',
  );
  expect(await listIds(secondGuard, { view: 'all' })).toEqual([]);
});

test('the CSV follows the filter and holds the exact total', async ({
  company: { admin, guard },
}) => {
  await requestLeave(guard, LEAVE_DAY);
  await submitRequest(guard, {
    kind: 'expense',
    lines: [
      { description: 'Bus', amount: '0.10' },
      { description: 'Tram', amount: '0,20' },
    ],
  });
  const rows = (await admin.send(approvalRoutes.exportCsv, { kind: 'expense' })).body
    .trim()
    .split('\r\n');
  expect(rows.slice(1)).toEqual([expect.stringContaining(',0.3,EUR,')]);
});
