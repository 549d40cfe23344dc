import type { Parsed } from '@watchround/core/route';
import type { signingRoutes } from '@watchround/core/routes/signing';
import { pendingSignerStates, type Stroke } from '@watchround/core/rules/contract';
import { translator } from '@watchround/core/translate';
import type { MemberContext } from '../../platform/context';
import type { Call } from '../../platform/handlers';
import { conflict, found, Refusal } from '../../platform/refusal';
import { sendCode, spendCode } from '../auth/codes';
import { reachableContacts, type Contact } from '../auth/contacts';
import { memberById } from '../members/directory';
import {
  assertContractState,
  notifyAdmins,
  recordContractStep,
  updateSigner,
  type ContractInput,
} from './records';
import { assertSignerState, lockOwnSigner, lockSigner, recordFailedAttempt } from './signerAccess';
import { advanceSigning } from './workflow';

const getCodePurpose = (contractId: string): string => `signing ${contractId}`;

const maskContact = ({ kind, value }: Contact): string =>
  kind === 'phone' ? `***${value.slice(-4)}` : `${value[0]}***${value.slice(value.indexOf('@'))}`;

/** The contact comes from the account, which only its owner can change. */
async function getCodeRecipient(
  ctx: MemberContext,
  contractId: string,
): Promise<{ title: string; contact: Contact }> {
  const { contract, signer } = await lockOwnSigner(ctx, contractId, ['verified']);
  const account = await found(
    ctx.db.selectFrom('accounts').select(['phone', 'email']).where('id', '=', signer.accountId),
  );
  const [contact] = reachableContacts(ctx.runtime, account);
  if (!contact) throw conflict('signing.noContact');
  return { title: contract.title, contact };
}

export async function agreeToSign(
  ctx: MemberContext,
  { contractId }: ContractInput,
): Promise<void> {
  const { signer } = await lockOwnSigner(ctx, contractId, pendingSignerStates);
  if (signer.state !== 'invited') return;
  await updateSigner(ctx, signer, { state: 'agreed', agreedAt: ctx.now });
  await recordContractStep(ctx, contractId, { text: 'contracts.step.agreed' });
}

export async function requestSigningCode(
  call: Call,
  { contractId }: ContractInput,
): Promise<{ contact: string }> {
  const { title, contact } = await call.transact((ctx) => getCodeRecipient(ctx, contractId));
  const t = translator(call.caller.language);
  await sendCode(call, getCodePurpose(contractId), contact, (code) => ({
    subject: t('signing.codeSubject'),
    text: t('signing.codeText', { code, title }),
  }));
  return { contact: maskContact(contact) };
}

async function recordWrongCode(ctx: MemberContext, contractId: string): Promise<void> {
  const { contract, signer } = await lockOwnSigner(ctx, contractId, ['verified']);
  await recordContractStep(ctx, contractId, { text: 'signing.step.wrongCode' });
  await recordFailedAttempt(ctx, contract, signer);
}

async function recordSignature(
  ctx: MemberContext,
  contractId: string,
  strokes: Stroke[],
  contact: Contact,
): Promise<void> {
  const { contract, signer } = await lockOwnSigner(ctx, contractId, ['verified']);
  const { name, voucherId, rejoinedAt } = signer;
  const voucherName = voucherId && (await memberById(ctx, voucherId)).name;
  await updateSigner(ctx, signer, {
    state: 'signed',
    signedAt: ctx.now,
    evidence: { name, strokes, contact: maskContact(contact), voucherName, rejoinedAt },
  });
  await recordContractStep(ctx, contractId, { text: 'signing.state.signed' });
  await advanceSigning(ctx, contract);
}

export async function signContract(
  call: Call,
  { contractId, strokes, code }: Parsed<typeof signingRoutes.sign>,
): Promise<void> {
  const { contact } = await call.transact((ctx) => getCodeRecipient(ctx, contractId));
  try {
    await spendCode(call, getCodePurpose(contractId), contact, code);
  } catch (error) {
    if (error instanceof Refusal && error.field === 'code')
      await call.transact((ctx) => recordWrongCode(ctx, contractId));
    throw error;
  }
  await call.transact((ctx) => recordSignature(ctx, contractId, strokes, contact));
}

export async function declineContract(
  ctx: MemberContext,
  { contractId, reason }: Parsed<typeof signingRoutes.decline>,
): Promise<void> {
  const { contract, signer } = await lockSigner(ctx, contractId, ctx.me.id);
  assertContractState(contract, 'signing');
  assertSignerState(signer, pendingSignerStates);
  await updateSigner(ctx, signer, { state: 'declined' });
  await recordContractStep(ctx, contractId, { text: 'signing.state.declined', note: reason });
  await notifyAdmins(ctx, contract, 'contracts.notice.declined', { name: signer.name });
}
