import { MAX_FAILED_ATTEMPTS, type SignerState } from '@watchround/core/rules/contract';
import type { Context, MemberContext } from '../../platform/context';
import { conflict, notFound } from '../../platform/refusal';
import {
  assertOpenForSigning,
  listSigners,
  lockContract,
  notifyAdmins,
  updateSigner,
  type ContractRow,
  type SignerRow,
} from './records';

export const isLockedOut = ({
  failedAttemptCount,
}: Pick<SignerRow, 'failedAttemptCount'>): boolean => failedAttemptCount >= MAX_FAILED_ATTEMPTS;

export function assertSignerState(
  { state }: SignerRow,
  expectedStates: readonly SignerState[],
): void {
  if (!expectedStates.includes(state))
    throw conflict('signing.wrongStep', { state: `signing.state.${state}` });
}

export async function lockSigner(ctx: Context, contractId: string, memberId: string) {
  const contract = await lockContract(ctx, contractId);
  const signers = await listSigners(ctx, contractId);
  const signer = signers.find((candidate) => candidate.memberId === memberId);
  if (!signer || contract.state === 'draft') throw notFound();
  return { contract, signers, signer };
}

/** Locks the contract, and checks that the caller may take a signing step from one of `expectedStates`. */
export async function lockOwnSigner(
  ctx: MemberContext,
  contractId: string,
  expectedStates: readonly SignerState[],
) {
  const { contract, signers, signer } = await lockSigner(ctx, contractId, ctx.me.id);
  assertOpenForSigning(ctx, contract, signers);
  assertSignerState(signer, expectedStates);
  if (isLockedOut(signer)) throw conflict('signing.locked');
  return { contract, signer };
}

export async function recordFailedAttempt(
  ctx: Context,
  contract: ContractRow,
  signer: SignerRow,
): Promise<void> {
  const changes = { failedAttemptCount: signer.failedAttemptCount + 1 };
  await updateSigner(ctx, signer, changes);
  if (isLockedOut(changes))
    await notifyAdmins(ctx, contract, 'contracts.notice.locked', { name: signer.name });
}
