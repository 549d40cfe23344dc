import { pendingSignerStates } from '@watchround/core/rules/contract';
import type { Context, MemberContext } from '../../platform/context';
import { audit } from '../audit';
import { memberById } from '../members/directory';
import { refreshCoverage } from './coverage';
import {
  listSigners,
  lockContract,
  lockContractInState,
  notifyAdmins,
  notifySigners,
  recordContractStep,
  updateContract,
  updateSigner,
  type ContractInput,
  type ContractRow,
} from './records';
import { enqueueSealing } from './sealing';

/** Invites the signers whose turn has come, or starts sealing once everyone has signed. */
export async function advanceSigning(ctx: Context, contract: ContractRow): Promise<void> {
  const signers = await listSigners(ctx, contract.id);
  if (signers.every(({ state }) => state === 'signed')) return enqueueSealing(ctx, contract.id);
  const queuedSigners = signers.filter(({ state }) => state === 'queued');
  const nextSigners = contract.mode === 'sequential' ? queuedSigners.slice(0, 1) : queuedSigners;
  for (const signer of nextSigners) await updateSigner(ctx, signer, { state: 'invited' });
  await notifySigners(ctx, nextSigners, contract, 'contracts.notice.invited');
}

export async function voidContract(
  ctx: MemberContext,
  { contractId, reason }: ContractInput & { reason: string },
): Promise<void> {
  const contract = await lockContractInState(ctx, contractId, 'signing', 'completed');
  await updateContract(ctx, contractId, {
    state: 'voided',
    sealingState: null,
    voiderId: ctx.me.id,
    voidReason: reason,
    voidedAt: ctx.now,
  });
  await refreshCoverage(ctx, contractId);
  await recordContractStep(ctx, contractId, { text: 'contracts.state.voided', note: reason });
  await audit(ctx, 'contracts.notice.voided', { title: contract.title });
  await notifySigners(ctx, await listSigners(ctx, contractId), contract, 'contracts.notice.voided');
}

/** Removes a leaver from drafts, and tells the admins of each sent contract that the leaver has not signed. */
export async function withdrawLeaverFromContracts(ctx: Context, leaverId: string): Promise<void> {
  const unsigned = ctx.db
    .selectFrom('contractSigners')
    .select('contractId')
    .where('memberId', '=', leaverId)
    .where('state', 'in', ['queued', ...pendingSignerStates])
    .orderBy('contractId');
  const params = { name: (await memberById(ctx, leaverId)).name };
  for (const { contractId } of await unsigned.execute()) {
    const contract = await lockContract(ctx, contractId);
    // Read again, since the leaver may have signed before the lock was granted.
    if (!(await unsigned.where('contractId', '=', contractId).executeTakeFirst())) continue;
    if (contract.state === 'draft')
      await ctx.db
        .deleteFrom('contractSigners')
        .where('contractId', '=', contractId)
        .where('memberId', '=', leaverId)
        .execute();
    if (contract.state !== 'signing') continue;
    await updateSigner(ctx, { contractId, memberId: leaverId }, { state: 'left' });
    await recordContractStep(ctx, contractId, { text: 'people.hasLeft', params });
    await notifyAdmins(ctx, contract, 'contracts.notice.left', params);
  }
}
