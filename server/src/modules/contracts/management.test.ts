import { contractRoutes } from '@watchround/core/routes/contracts';
import { DAY, HOUR } from '@watchround/core/time';
import { beforeEach, expect } from 'vitest';
import { createDraft, sendContract } from '../../../../dev/actions/contracts';
import {
  completeContract,
  countNotices,
  listSignerStates,
  signContract,
  test,
  verifySigner,
} from '../../../../test/support/contractFixtures';
import { reuseKeyPairs } from '../../../../test/support/keyPairCache';
import { interleaveTransactions } from '../../../../test/support/races';
import { inCompany } from '../../platform/context';
import { lockContract, updateSigner } from './records';
import { withdrawLeaverFromContracts } from './workflow';

const listTitles = async (member, filter) =>
  (await member.call(contractRoutes.list, filter)).items.map(({ title }) => title);

/** Runs the jobs of each of the next `dayCount` days at 09:00. */
async function advanceDays(server, dayCount) {
  await server.advanceTime(HOUR);
  for (let day = 0; day < dayCount; day++) await server.advanceTime(DAY);
}

beforeEach(reuseKeyPairs);

test('reminders go to those who have not signed, on days 3 and 6 and on the deadline', async ({
  server,
  company: { guard, secondGuard },
  contractId,
}) => {
  await signContract([guard], contractId);
  await advanceDays(server, 10);
  expect([
    await countNotices(guard, 'reminder'),
    await countNotices(secondGuard, 'reminder'),
  ]).toEqual([0, 3]);
});

test('an admin can send a reminder', async ({ company: { admin, guard }, contractId }) => {
  await admin.call(contractRoutes.remind, { contractId });
  expect(await countNotices(guard, 'reminder')).toBe(1);
});

test('a passed deadline stops signing until it is extended', async ({
  server,
  company: { admin, guard },
  contractId,
}) => {
  await advanceDays(server, 9);
  expect(await countNotices(admin, 'overdue')).toBe(1);
  await expect(verifySigner(guard, contractId)).rejects.toThrow('contracts.deadlinePassed');
  await admin.call(contractRoutes.extendDeadline, { contractId, deadlineOn: '2027-02-20' });
  await signContract([guard], contractId);
  expect(await listSignerStates(admin, contractId)).toEqual(['signed', 'invited']);
});

test('the list filters by state and by signer', async ({
  company: { admin },
  signers: [guard, secondGuard],
}) => {
  await createDraft(admin, [guard], { title: 'Unsent' });
  await sendContract(admin, [secondGuard], { title: 'Sent' });
  expect(await listTitles(admin, { view: 'draft' })).toEqual(['Unsent']);
  expect(await listTitles(admin, { memberId: secondGuard.id })).toEqual(['Sent']);
});

test("a guard cannot list a colleague's contracts", async ({
  company: { admin },
  signers: [guard, secondGuard],
}) => {
  await sendContract(admin, [secondGuard]);
  expect(await listTitles(guard, { memberId: secondGuard.id })).toEqual([]);
});

test('a contract is ending soon within 60 days of its end', async ({
  company: { admin },
  signers: [guard],
}) => {
  for (const endsOn of ['2027-04-02', '2027-04-03'])
    await completeContract([guard], await sendContract(admin, [guard], { title: endsOn, endsOn }));
  expect(await listTitles(admin, { view: 'ending' })).toEqual(['2027-04-02']);
});

test('staff are uncovered unless they have a completed contract that has not ended', async ({
  company: { admin },
  signers: [guard, secondGuard],
}) => {
  await completeContract([guard], await sendContract(admin, [guard]));
  await completeContract(
    [secondGuard],
    await sendContract(admin, [secondGuard], { startsOn: '2026-02-01', endsOn: '2027-01-31' }),
  );
  await sendContract(admin, [secondGuard]);
  expect((await admin.call(contractRoutes.listUncoveredMembers, {})).items).toMatchObject([
    { name: 'Anna Admin', isSigning: false },
    { name: 'Otto Other', isSigning: true },
    { name: 'Sam Supervisor', isSigning: false },
  ]);
});

test('a member stays covered until the last of their contracts is voided', async ({
  company: { admin },
  signers: [guard],
}) => {
  const contractIds = [await sendContract(admin, [guard]), await sendContract(admin, [guard])];
  for (const contractId of contractIds) await completeContract([guard], contractId);
  const uncoveredCounts = [];
  for (const contractId of contractIds) {
    await admin.call(contractRoutes.void, { contractId, reason: 'Wrong salary' });
    const { items } = await admin.call(contractRoutes.listUncoveredMembers, { search: 'Gia' });
    uncoveredCounts.push(items.length);
  }
  expect(uncoveredCounts).toEqual([0, 1]);
});

test("a leaver's unsigned contract is stopped, and the admin is told", async ({
  server,
  company: { admin, guard },
  contractId,
}) => {
  await inCompany(server.runtime, admin.companyId, (ctx) =>
    withdrawLeaverFromContracts(ctx, guard.id),
  );
  expect(await listSignerStates(admin, contractId)).toEqual(['left', 'invited']);
  expect(await countNotices(admin, 'left')).toBe(1);
});

test('a member who signs while being removed does not make the removal fail', async ({
  company: { admin, guard },
  contractId,
}) => {
  await interleaveTransactions(
    admin,
    async (ctx) => {
      await lockContract(ctx, contractId);
      await updateSigner(
        ctx,
        { contractId, memberId: guard.id },
        {
          state: 'signed',
          agreedAt: ctx.now,
          verifiedAt: ctx.now,
          signedAt: ctx.now,
          evidence: {},
        },
      );
    },
    (ctx) => withdrawLeaverFromContracts(ctx, guard.id),
  );
  expect(await listSignerStates(admin, contractId)).toEqual(['signed', 'invited']);
});

test('a leaver is removed from drafts', async ({ server, company: { admin, guard } }) => {
  const contractId = await createDraft(admin, [guard]);
  await inCompany(server.runtime, admin.companyId, (ctx) =>
    withdrawLeaverFromContracts(ctx, guard.id),
  );
  expect(await listSignerStates(admin, contractId)).toEqual([]);
});
