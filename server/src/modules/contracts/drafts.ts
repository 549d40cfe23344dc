import type { ContractDraft } from '@watchround/core/routes/contracts';
import { DEFAULT_DEADLINE_DAYS, MAX_SEPARATE_CONTRACTS } from '@watchround/core/rules/contract';
import { plusDays } from '@watchround/core/time';
import { getToday } from '../../platform/companyTime';
import type { Context, MemberContext } from '../../platform/context';
import { conflict, found, notFound } from '../../platform/refusal';
import { addHistoryEntry } from '../history';
import { listUncoveredGuardIds } from './coverage';
import { createDocument, deleteUnusedDocument, selectDocument } from './documents';
import { listReadiness } from './queries';
import {
  listSigners,
  lockContract,
  lockContractInState,
  recordContractStep,
  updateContract,
  type ContractInput,
  type ContractRow,
  type SignerRow,
} from './records';
import { scheduleReminder } from './reminders';
import { advanceSigning } from './workflow';

type Terms = Pick<ContractRow, 'title' | 'mode' | 'deadlineOn' | 'startsOn' | 'endsOn'>;

const pickTerms = ({ title, mode, deadlineOn, startsOn, endsOn }: Terms): Terms => ({
  title,
  mode,
  deadlineOn,
  startsOn,
  endsOn,
});

async function replaceSigners(
  { db }: Context,
  contractId: string,
  memberIds: string[],
): Promise<void> {
  await db.deleteFrom('contractSigners').where('contractId', '=', contractId).execute();
  if (memberIds.length > 0)
    await db
      .insertInto('contractSigners')
      .values(memberIds.map((memberId, seq) => ({ contractId, memberId, seq })))
      .execute();
}

async function resolveSignerIds(ctx: Context, draft: ContractDraft): Promise<string[]> {
  const addedIds =
    draft.mode === 'separate' && draft.addUncoveredGuards ? await listUncoveredGuardIds(ctx) : [];
  const memberIds = [...new Set([...draft.signerIds, ...addedIds])].slice(
    0,
    MAX_SEPARATE_CONTRACTS,
  );
  if (memberIds.length === 0) return [];
  const members = await ctx.db
    .selectFrom('members')
    .select(['name', 'status'])
    .where('id', 'in', memberIds)
    .execute();
  if (members.length < memberIds.length) throw notFound();
  assertNoLeaver(members);
  return memberIds;
}

function assertNoLeaver(members: Pick<SignerRow, 'name' | 'status'>[]): void {
  const leaver = members.find(({ status }) => status === 'left');
  if (leaver) throw conflict('people.hasLeft', { name: leaver.name });
}

async function insertDraft(
  ctx: MemberContext,
  terms: Terms,
  documentId: string,
  signerIds: string[],
): Promise<ContractRow> {
  const contract = await found(
    ctx.db
      .insertInto('contracts')
      .values({
        ...pickTerms(terms),
        documentId,
        language: ctx.caller.language,
        createdAt: ctx.now,
      })
      .returningAll(),
  );
  await replaceSigners(ctx, contract.id, signerIds);
  await addHistoryEntry(ctx, contract.id, { text: 'contracts.step.created' });
  return contract;
}

export async function createDraft(ctx: MemberContext, draft: ContractDraft): Promise<ContractRow> {
  const signerIds = await resolveSignerIds(ctx, draft);
  return insertDraft(ctx, draft, await createDocument(ctx, draft.fileId), signerIds);
}

export async function updateDraft(
  ctx: MemberContext,
  draft: ContractDraft & ContractInput,
): Promise<void> {
  const contract = await lockContractInState(ctx, draft.contractId, 'draft');
  const { uploadId } = await found(selectDocument(ctx, contract.documentId));
  const documentId =
    draft.fileId === uploadId ? contract.documentId : await createDocument(ctx, draft.fileId);
  await updateContract(ctx, contract.id, { ...pickTerms(draft), documentId });
  await replaceSigners(ctx, contract.id, await resolveSignerIds(ctx, draft));
  await deleteUnusedDocument(ctx, contract.documentId);
}

export async function deleteDraft(
  ctx: MemberContext,
  { contractId }: ContractInput,
): Promise<void> {
  const { documentId } = await lockContractInState(ctx, contractId, 'draft');
  await replaceSigners(ctx, contractId, []);
  await ctx.db.deleteFrom('contracts').where('id', '=', contractId).execute();
  await deleteUnusedDocument(ctx, documentId);
}

export async function copyToDraft(
  ctx: MemberContext,
  { contractId }: ContractInput,
): Promise<ContractRow> {
  const contract = await lockContract(ctx, contractId);
  const activeSigners = (await listSigners(ctx, contractId)).filter(
    ({ status }) => status === 'active',
  );
  const deadlineOn = plusDays(getToday(ctx), DEFAULT_DEADLINE_DAYS);
  return insertDraft(
    ctx,
    { ...contract, deadlineOn },
    contract.documentId,
    activeSigners.map(({ memberId }) => memberId),
  );
}

async function assertReadyToSend(
  ctx: Context,
  draft: ContractRow,
  signers: SignerRow[],
): Promise<void> {
  const document = await found(selectDocument(ctx, draft.documentId));
  if (document.state !== 'ready') throw conflict('contracts.documentNotReady');
  if (signers.length === 0) throw conflict('contracts.noSigners');
  if (draft.deadlineOn < getToday(ctx)) throw conflict('contracts.deadlineInPast');
  assertNoLeaver(signers);
  const unreadySigner = (await listReadiness(ctx, draft.id)).find(
    ({ hasIdNumber }) => !hasIdNumber,
  );
  if (unreadySigner) throw conflict('contracts.idNumberNeeded', { name: unreadySigner.name });
}

/** Keeps the first signer in `draft`, and gives each other signer a copy. */
async function splitDraft(
  ctx: MemberContext,
  draft: ContractRow,
  [firstSigner, ...otherSigners]: SignerRow[],
): Promise<ContractRow[]> {
  await replaceSigners(ctx, draft.id, [firstSigner!.memberId]);
  const drafts = [draft];
  for (const { memberId } of otherSigners)
    drafts.push(await insertDraft(ctx, draft, draft.documentId, [memberId]));
  return drafts;
}

export async function sendDraft(
  ctx: MemberContext,
  { contractId }: ContractInput,
): Promise<{ contractIds: string[] }> {
  const draft = await lockContractInState(ctx, contractId, 'draft');
  const signers = await listSigners(ctx, contractId);
  await assertReadyToSend(ctx, draft, signers);
  const contracts = draft.mode === 'separate' ? await splitDraft(ctx, draft, signers) : [draft];
  for (const contract of contracts) {
    await updateContract(ctx, contract.id, { state: 'signing', language: ctx.caller.language });
    await recordContractStep(ctx, contract.id, { text: 'contracts.step.sent' });
    await advanceSigning(ctx, contract);
    await scheduleReminder(ctx, contract);
  }
  return { contractIds: contracts.map(({ id }) => id) };
}
