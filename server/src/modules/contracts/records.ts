import { isBlockingSigner, isPendingSigner } from '@watchround/core/rules/contract';
import type { TextKey, TextParams } from '@watchround/core/translate';
import type { Selectable, Updateable } from 'kysely';
import { getToday } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import { conflict, found } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { addHistoryEntry, type NewHistoryEntry } from '../history';
import { notify } from '../inbox';
import { idsInRole } from '../members/directory';

export type ContractRow = Selectable<Tables['contracts']>;
export type SignerRow = Awaited<ReturnType<typeof listSigners>>[number];
export type ContractInput = { contractId: string };

export const selectContract = ({ db }: Context, contractId: string) =>
  db.selectFrom('contracts').selectAll().where('id', '=', contractId);

/** Every change to a contract or to its signers holds this lock. */
export const lockContract = (ctx: Context, contractId: string): Promise<ContractRow> =>
  found(selectContract(ctx, contractId).forUpdate());

export function assertContractState(
  { state }: ContractRow,
  ...expectedStates: ContractRow['state'][]
): void {
  if (!expectedStates.includes(state))
    throw conflict('office.stateChanged', { state: `contracts.state.${state}` });
}

export async function lockContractInState(
  ctx: Context,
  contractId: string,
  ...expectedStates: ContractRow['state'][]
): Promise<ContractRow> {
  const contract = await lockContract(ctx, contractId);
  assertContractState(contract, ...expectedStates);
  return contract;
}

export function assertOpenForSigning(
  ctx: Context,
  contract: ContractRow,
  signers: SignerRow[],
): void {
  assertContractState(contract, 'signing');
  if (signers.some(isBlockingSigner)) throw conflict('contracts.blocked');
  if (contract.deadlineOn < getToday(ctx)) throw conflict('contracts.deadlinePassed');
}

export async function updateContract(
  ctx: Context,
  contractId: string,
  changes: Updateable<Tables['contracts']>,
): Promise<void> {
  await ctx.db.updateTable('contracts').set(changes).where('id', '=', contractId).execute();
}

export async function updateSigner(
  ctx: Context,
  { contractId, memberId }: Pick<SignerRow, 'contractId' | 'memberId'>,
  changes: Updateable<Tables['contractSigners']>,
): Promise<void> {
  await ctx.db
    .updateTable('contractSigners')
    .set(changes)
    .where('contractId', '=', contractId)
    .where('memberId', '=', memberId)
    .execute();
}

/** A signer whose record joined another account after they agreed starts again as `invited`. */
export async function listSigners({ db }: Context, contractId: string) {
  const signers = await db
    .selectFrom('contractSigners')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('contractSigners')
    .select(['name', 'status', 'accountId', 'faceConsent', 'rejoinedAt'])
    .where('contractId', '=', contractId)
    .orderBy('seq')
    .execute();
  return signers.map((signer): typeof signer => {
    const { agreedAt, rejoinedAt } = signer;
    const hasRejoined = agreedAt && rejoinedAt && agreedAt < rejoinedAt;
    return hasRejoined && isPendingSigner(signer) ? { ...signer, state: 'invited' } : signer;
  });
}

/** Adds a history entry, and refreshes the open screens of admins and of the contract's signers. */
export async function recordContractStep(
  ctx: Context,
  contractId: string,
  entry: NewHistoryEntry,
): Promise<void> {
  await addHistoryEntry(ctx, contractId, entry);
  const signers = await ctx.db
    .selectFrom('contractSigners')
    .select('memberId')
    .where('contractId', '=', contractId)
    .execute();
  ctx.live.changed('contracts');
  ctx.live.involve(...signers.map(({ memberId }) => memberId));
}

export const notifyOfContract = (
  ctx: Context,
  memberIds: string[],
  { id, title }: ContractRow,
  text: TextKey,
  params?: TextParams,
): Promise<void> =>
  notify(ctx, memberIds, { text, params: { title, ...params }, link: `/contracts/${id}` });

export const notifySigners = (
  ctx: Context,
  signers: SignerRow[],
  contract: ContractRow,
  text: TextKey,
): Promise<void> =>
  notifyOfContract(
    ctx,
    signers.map(({ memberId }) => memberId),
    contract,
    text,
  );

export async function notifyAdmins(
  ctx: Context,
  contract: ContractRow,
  text: TextKey,
  params?: TextParams,
): Promise<void> {
  await notifyOfContract(ctx, await idsInRole(ctx, 'admin'), contract, text, params);
}

/** Who may vouch for `memberId`: other admins, else supervisors, else the sole admin themselves. */
export async function listVoucherIds(ctx: Context, memberId: string): Promise<string[]> {
  for (const role of ['admin', 'supervisor'] as const) {
    const otherIds = (await idsInRole(ctx, role)).filter((id) => id !== memberId);
    if (otherIds.length > 0) return otherIds;
  }
  return [memberId];
}
