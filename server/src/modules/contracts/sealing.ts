import type { Context } from '../../platform/context';
import { enqueue, type Job, type JobRun } from '../../platform/jobs';
import { found } from '../../platform/refusal';
import type { SignatureBlock } from '../../ports/documentEngine';
import { bytesOf, eraseMedia, storedFile } from '../media/attachments';
import { claimGeneratedPdf, storeGeneratedPdf } from '../media/generated';
import { idsInRole } from '../members/directory';
import { ensureAuthority, ensureCredential, getKeyPassphrase } from './certificates';
import { refreshCoverage } from './coverage';
import { selectDocument } from './documents';
import { describeEvidence } from './evidence';
import {
  listSigners,
  lockContract,
  lockContractInState,
  notifyAdmins,
  notifyOfContract,
  recordContractStep,
  updateContract,
  type ContractInput,
} from './records';

/** Returns null if the contract was completed or voided meanwhile. */
async function loadSealingInput(ctx: Context, contractId: string) {
  const contract = await lockContract(ctx, contractId);
  if (!contract.sealingState) return null;
  const { pdfId, uploadHash, uploaderId } = await found(selectDocument(ctx, contract.documentId));
  return {
    uploaderId,
    file: await storedFile(ctx, pdfId!),
    evidence: describeEvidence(ctx, contract, await listSigners(ctx, contractId), uploadHash!),
    passphrase: getKeyPassphrase(ctx),
    sealedAt: ctx.now,
  };
}

async function completeContract(
  ctx: Context,
  contractId: string,
  finalPdf: { id: string; sha256: string },
): Promise<void> {
  const contract = await lockContract(ctx, contractId);
  if (!contract.sealingState) return eraseMedia(ctx, finalPdf.id);
  await claimGeneratedPdf(ctx, finalPdf.id);
  await updateContract(ctx, contractId, {
    state: 'completed',
    sealingState: null,
    finalPdfId: finalPdf.id,
    hash: finalPdf.sha256,
    completedAt: ctx.now,
  });
  await refreshCoverage(ctx, contractId);
  await recordContractStep(ctx, contractId, { text: 'contracts.step.sealed' });
  const signerIds = (await listSigners(ctx, contractId)).map(({ memberId }) => memberId);
  // A batch of separate contracts would fill the admins' inboxes.
  const adminIds = contract.mode === 'separate' ? [] : await idsInRole(ctx, 'admin');
  await notifyOfContract(ctx, [...signerIds, ...adminIds], contract, 'contracts.notice.completed');
}

async function sealContract(job: JobRun, contractId: string): Promise<void> {
  const input = await job.transact((ctx) => loadSealingInput(ctx, contractId));
  if (!input) return;
  const { uploaderId, file, evidence, passphrase, sealedAt } = input;
  const authority = await ensureAuthority(job);
  const blocks: SignatureBlock[] = [];
  for (const { holder, ...block } of evidence.blocks)
    blocks.push({
      ...block,
      credential: await ensureCredential(job, { holder, name: block.name }, authority),
    });
  const sealedPdf = await job.runtime.documentEngine.sealPdf({
    ...evidence,
    blocks,
    pdf: await bytesOf(file),
    authorityCertificate: authority.certificate,
    passphrase,
    sealedAt,
  });
  const finalPdf = await storeGeneratedPdf(job, sealedPdf, uploaderId);
  await job.transact((ctx) => completeContract(ctx, contractId, finalPdf));
}

async function recordSealingFailure(ctx: Context, contractId: string): Promise<void> {
  const contract = await lockContract(ctx, contractId);
  if (contract.sealingState !== 'pending') return;
  await updateContract(ctx, contractId, { sealingState: 'failed' });
  await recordContractStep(ctx, contractId, { text: 'contracts.status.sealingFailed' });
  await notifyAdmins(ctx, contract, 'contracts.notice.sealingFailed');
}

export const sealContractJob: Job<ContractInput> = {
  name: 'contracts.seal',
  lane: 'heavy',
  async run(job, { contractId }) {
    try {
      await sealContract(job, contractId);
    } catch (error) {
      await job.transact((ctx) => recordSealingFailure(ctx, contractId));
      throw error;
    }
  },
};

export async function enqueueSealing(ctx: Context, contractId: string): Promise<void> {
  await updateContract(ctx, contractId, { sealingState: 'pending' });
  await enqueue(ctx, sealContractJob, { contractId }, { key: contractId });
}

export async function retrySealing(ctx: Context, { contractId }: ContractInput): Promise<void> {
  const { sealingState } = await lockContractInState(ctx, contractId, 'signing');
  if (sealingState === 'failed') await enqueueSealing(ctx, contractId);
}
