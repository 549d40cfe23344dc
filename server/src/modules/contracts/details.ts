import type { Contract, Signer } from '@watchround/core/routes/contracts';
import { isPendingSigner } from '@watchround/core/rules/contract';
import type { MemberContext } from '../../platform/context';
import { found, notFound } from '../../platform/refusal';
import { listHistory } from '../history';
import { attachmentOf } from '../media/attachments';
import { selectDocument } from './documents';
import { listReadiness } from './queries';
import {
  listSigners,
  listVoucherIds,
  selectContract,
  type ContractInput,
  type ContractRow,
  type SignerRow,
} from './records';
import { isLockedOut } from './signerAccess';

// History entries of identity checks hold face photos, which only admins may see.
const IDENTITY_STEP_PREFIX = 'signing.step.';

async function getFaceCheck(ctx: MemberContext, signer: SignerRow): Promise<Signer['faceCheck']> {
  const canVouch =
    signer.state === 'needs_vouch' &&
    (await listVoucherIds(ctx, signer.memberId)).includes(ctx.me.id);
  return canVouch
    ? { result: signer.faceResult!, selfie: await attachmentOf(ctx, signer.selfieId) }
    : null;
}

async function describeSigners(
  ctx: MemberContext,
  contract: ContractRow,
  rows: SignerRow[],
): Promise<Signer[]> {
  const isOpen = contract.state === 'draft' || contract.state === 'signing';
  const readinessRows =
    isOpen && ctx.me.role === 'admin' ? await listReadiness(ctx, contract.id) : [];
  const signers: Signer[] = [];
  for (const row of rows) {
    const isUnfinished = isOpen && (row.state === 'queued' || isPendingSigner(row));
    signers.push({
      ...row,
      isLocked: isUnfinished && isLockedOut(row),
      readiness:
        (isUnfinished && readinessRows.find(({ memberId }) => memberId === row.memberId)) || null,
      faceCheck: isUnfinished ? await getFaceCheck(ctx, row) : null,
    });
  }
  return signers;
}

/** A supervisor who is asked to vouch sees the signers, but neither the document nor the history. */
export async function getContract(
  ctx: MemberContext,
  { contractId }: ContractInput,
): Promise<Contract> {
  const contract = await found(selectContract(ctx, contractId));
  const rows = await listSigners(ctx, contractId);
  const signers = await describeSigners(ctx, contract, rows);
  const isAdmin = ctx.me.role === 'admin';
  const isSigner =
    contract.state !== 'draft' && rows.some(({ memberId }) => memberId === ctx.me.id);
  const isVoucher =
    signers.some(({ faceCheck }) => faceCheck) ||
    rows.some(({ voucherId }) => voucherId === ctx.me.id);
  if (!isAdmin && !isSigner && !isVoucher) throw notFound();

  const document = await found(selectDocument(ctx, contract.documentId));
  if (!isAdmin && !isSigner)
    return { ...contract, document, signers, pdf: null, voidReason: null, history: [] };
  const history = await listHistory(ctx, contractId);
  return {
    ...contract,
    document,
    signers,
    pdf: await attachmentOf(ctx, contract.finalPdfId ?? document.pdfId),
    history: history.filter(({ text }) => isAdmin || !text.startsWith(IDENTITY_STEP_PREFIX)),
  };
}
