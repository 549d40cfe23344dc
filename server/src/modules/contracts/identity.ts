import type { Parsed } from '@watchround/core/route';
import type { signingRoutes } from '@watchround/core/routes/signing';
import { pendingSignerStates } from '@watchround/core/rules/contract';
import { MINUTE, plus } from '@watchround/core/time';
import type { MemberContext } from '../../platform/context';
import type { Call } from '../../platform/handlers';
import { forbidden, invalid, notFound } from '../../platform/refusal';
import { audit } from '../audit';
import { checkFace } from '../faces';
import { matchesIdNumber } from '../idNumbers';
import { claimMedia } from '../media/attachments';
import {
  assertContractState,
  listVoucherIds,
  notifySigners,
  recordContractStep,
  updateSigner,
  type SignerRow,
} from './records';
import { notifyVouchers } from './reminders';
import { assertSignerState, lockOwnSigner, lockSigner, recordFailedAttempt } from './signerAccess';

type IdentityInput = Parsed<typeof signingRoutes.verifyIdentity>;
type FaceResult = NonNullable<SignerRow['faceResult']>;

const MAX_SELFIE_AGE_MS = 10 * MINUTE;
const verifiableStates = ['agreed', 'needs_vouch'] as const;

async function assertFreshSelfie({ db, me, now }: MemberContext, selfieId: string): Promise<void> {
  const selfie = await db
    .selectFrom('media')
    .select('id')
    .where('id', '=', selfieId)
    .where('kind', '=', 'photo')
    .where('uploaderId', '=', me.id)
    .where('claimed', '=', false)
    .where('storedAt', '>', plus(now, -MAX_SELFIE_AGE_MS))
    .executeTakeFirst();
  if (!selfie) throw invalid('selfieId', 'signing.staleSelfie');
}

async function checkSelfie(
  call: Call,
  { contractId, selfieId }: IdentityInput,
): Promise<FaceResult> {
  if (!selfieId) return 'declined';
  const { memberId } = await call.transact(async (ctx) => {
    const { signer } = await lockOwnSigner(ctx, contractId, verifiableStates);
    if (!signer.faceConsent) throw invalid('selfieId', 'signing.noFaceConsent');
    await assertFreshSelfie(ctx, selfieId);
    return signer;
  });
  const verdict = await checkFace(call, memberId, selfieId);
  if (verdict === 'no_face') throw invalid('selfieId', 'faces.retake.no_face');
  return verdict;
}

/** Returns whether the ID number matched, and does not throw, so that a failed attempt is committed. */
async function recordIdentityCheck(
  ctx: MemberContext,
  { contractId, idNumber, selfieId }: IdentityInput,
  faceResult: FaceResult,
): Promise<boolean> {
  const { contract, signer } = await lockOwnSigner(ctx, contractId, verifiableStates);
  if (!(await matchesIdNumber(ctx, signer.memberId, idNumber))) {
    await recordContractStep(ctx, contractId, { text: 'signing.step.wrongIdNumber' });
    await recordFailedAttempt(ctx, contract, signer);
    return false;
  }
  const isMatch = faceResult === 'match';
  const mediaIds = selfieId ? [selfieId] : [];
  await claimMedia(ctx, 'photo', mediaIds);
  await updateSigner(ctx, signer, {
    state: isMatch ? 'verified' : 'needs_vouch',
    checkedAt: ctx.now,
    idLastFour: idNumber.slice(-4),
    faceResult,
    selfieId,
    voucherId: null,
    vouchReason: null,
    verifiedAt: isMatch ? ctx.now : null,
  });
  await recordContractStep(ctx, contractId, {
    text: 'signing.step.checked',
    params: { result: `signing.face.${faceResult}` },
    mediaIds,
  });
  if (!isMatch) {
    await recordFailedAttempt(ctx, contract, signer);
    if (signer.state !== 'needs_vouch') await notifyVouchers(ctx, contract, signer);
  }
  return true;
}

export async function verifyIdentity(call: Call, input: IdentityInput): Promise<void> {
  const faceResult = await checkSelfie(call, input);
  const isIdNumberCorrect = await call.transact((ctx) =>
    recordIdentityCheck(ctx, input, faceResult),
  );
  if (!isIdNumberCorrect) throw invalid('idNumber', 'signing.wrongIdNumber');
}

export async function vouchForSigner(
  ctx: MemberContext,
  { contractId, memberId, isConfirmed, reason }: Parsed<typeof signingRoutes.vouch>,
): Promise<void> {
  if (!(await listVoucherIds(ctx, memberId)).includes(ctx.me.id))
    throw memberId === ctx.me.id ? forbidden('signing.cannotVouchForSelf') : notFound();
  const { contract, signer } = await lockSigner(ctx, contractId, memberId);
  assertContractState(contract, 'signing');
  assertSignerState(signer, ['needs_vouch']);
  await updateSigner(
    ctx,
    signer,
    isConfirmed
      ? {
          state: 'verified',
          voucherId: ctx.me.id,
          vouchReason: reason,
          verifiedAt: ctx.now,
          failedAttemptCount: 0,
        }
      : { state: 'agreed', voucherId: ctx.me.id },
  );
  const outcome = isConfirmed ? 'vouched' : 'notVouched';
  const params = { name: signer.name };
  await recordContractStep(ctx, contractId, {
    text: `signing.step.${outcome}`,
    params,
    note: reason,
  });
  await audit(ctx, `signing.step.${outcome}`, params);
  await notifySigners(ctx, [signer], contract, `contracts.notice.${outcome}`);
}

export async function resetAttempts(
  ctx: MemberContext,
  { contractId, memberId }: Parsed<typeof signingRoutes.resetAttempts>,
): Promise<void> {
  const { contract, signer } = await lockSigner(ctx, contractId, memberId);
  assertContractState(contract, 'signing');
  assertSignerState(signer, pendingSignerStates);
  await updateSigner(ctx, signer, { failedAttemptCount: 0 });
  const params = { name: signer.name };
  await recordContractStep(ctx, contractId, { text: 'signing.step.reset', params });
  await audit(ctx, 'signing.step.reset', params);
  await notifySigners(ctx, [signer], contract, 'contracts.notice.reset');
}
